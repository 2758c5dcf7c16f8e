import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '../theme/colors';
import { typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone | 'onFill';
  centered?: boolean;
}

export function Text({ variant = 'body', tone, centered, style, ...rest }: Props) {
  const theme = useTheme();
  const shade = tone ?? (variant === 'caption' || variant === 'label' ? 'neutral' : undefined);
  const color = shade ? theme[shade].text : theme.text;
  return <NativeText {...rest} style={[styles[variant], { color }, centered && styles.centered, style]} />;
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });

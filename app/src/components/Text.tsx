import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { tones, type Tone } from '../theme/colors';
import { typography } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone | 'onFill';
  centered?: boolean;
}

export function Text({ variant = 'body', tone, centered, style, ...rest }: Props) {
  const color = useColors()[tone ?? (variant === 'caption' || variant === 'label' ? 'neutral' : 'text')];
  return <NativeText {...rest} style={[styles[variant], color, centered && styles.centered, style]} />;
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });

// In a browser a sheet's color is a class, while an inline one is parsed for each text.
const useColors = themedStyles<Record<string, { color: string }>>((theme) => ({
  text: { color: theme.text },
  ...Object.fromEntries([...tones, 'onFill' as const].map((tone) => [tone, { color: theme[tone].text }])),
}));

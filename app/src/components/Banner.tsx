import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const icons = {
  success: 'check-circle',
  info: 'info-circle',
  warning: 'exclamation-triangle',
  danger: 'exclamation-circle',
};

interface Props extends Pick<ViewProps, 'style' | 'role'> {
  tone: keyof typeof icons;
  message: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Banner({ tone, message, trailing, children, style, role }: Props) {
  const backgroundColor = useTheme()[tone].tint;
  return (
    <View role={tone === 'info' ? role : 'alert'} style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icons[tone]} tone={tone} />
      <View style={styles.words}>
        <Text tone={tone}>{message}</Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.md,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
});

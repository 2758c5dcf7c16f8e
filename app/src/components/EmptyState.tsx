import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { IconSquare } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: string;
  title: string;
  /** What happens next, or whom to ask. */
  hint?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconSquare name={icon} tone={tone} size={56} />
      <Text variant="heading" centered>
        {title}
      </Text>
      {!!hint && (
        <Text tone="neutral" centered style={styles.hint}>
          {hint}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl, paddingHorizontal: spacing.xl },
  hint: { maxWidth: 380 },
});

import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: string;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  return (
    <View style={[styles.chip, { backgroundColor: useTheme()[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={10} />}
      <Text variant="small" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});

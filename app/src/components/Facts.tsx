import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

export const NO_VALUE = '—';

/** Labelled values, in as many columns as fit. */
export function Facts({
  facts,
}: {
  facts: [label: string, value: string | null | undefined, note?: string][];
}) {
  return (
    <View style={styles.grid}>
      {facts.map(([label, value, note]) => (
        <View key={label} style={[styles.fact, (value?.length ?? 0) > 18 && styles.long]}>
          <Text variant="label">{label}</Text>
          <Text selectable>{value || NO_VALUE}</Text>
          {!!note && <Text variant="caption">{note}</Text>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  fact: { width: '50%', gap: 2, paddingRight: spacing.sm },
  long: { minWidth: 240 },
});

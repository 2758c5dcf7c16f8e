import { NO_VALUE } from '@talaan/core/common/formats';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

/** A longer label wraps, so that only a long value takes a whole line. */
const LABEL_SHARE = 0.37;

/** Labelled values in two columns. A value too long for its column gets a line of its own. */
export function Facts({
  facts,
}: {
  facts: [label: string, value: string | null | undefined, note?: string][];
}) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {facts.map(([label, value, note]) => (
        <View key={label} style={styles.fact}>
          <Text variant="label" style={{ maxWidth: LABEL_SHARE * width * fontScale }}>
            {label}
          </Text>
          <Text selectable>{value || NO_VALUE}</Text>
          {!!note && <Text variant="caption">{note}</Text>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  fact: { minWidth: '50%', maxWidth: '100%', gap: 2, paddingRight: spacing.sm },
});

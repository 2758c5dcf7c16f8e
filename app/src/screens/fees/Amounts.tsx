import { formatPesos } from '@talaan/core/fees/words';
import { StyleSheet, View } from 'react-native';

import { Chip, type ChipProps } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Words } from '../../components/Words';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

/** The figure that a card leads with. */
export function LeadFigure({ label, figure, tone }: { label: string; figure: string; tone?: Tone }) {
  return (
    <View accessible>
      <Text variant="label">{label}</Text>
      <Text variant="display" tone={tone} maxFontSizeMultiplier={1.2}>
        {figure}
      </Text>
    </View>
  );
}

interface LineProps {
  label: string;
  amount: number;
  tone?: Tone;
  strong?: boolean;
}

export function AmountLine({ label, amount, tone, strong }: LineProps) {
  return (
    <Row accessible align="end" style={styles.line}>
      <Words room={100}>
        <Text variant={strong ? 'strong' : 'caption'} tone={tone}>
          {label}
        </Text>
      </Words>
      <Text variant={strong ? 'strong' : 'body'} tone={tone} style={styles.digits}>
        {formatPesos(amount)}
      </Text>
    </Row>
  );
}

/** The end of a list's row. */
export function RowAmount({ amount, chip }: { amount: number; chip?: ChipProps }) {
  return (
    <View style={styles.end}>
      <Text variant="strong" style={styles.digits}>
        {formatPesos(amount)}
      </Text>
      {chip && <Chip {...chip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  digits: { fontVariant: ['tabular-nums'] },
  end: { alignItems: 'flex-end', gap: spacing.xs, marginLeft: 'auto' },
});

import { NO_VALUE } from '@talaan/core/common/formats';
import { formatShort } from '@talaan/core/common/numbers';
import type { SubjectResult } from '@talaan/core/grades/api';
import { formatFinal, PASSING } from '@talaan/core/grades/rules';
import type { GradingScheme } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

/** A score below passing is red, and marked for those who can't see red. */
export function Score({ score }: { score: number | null | undefined }) {
  const { t } = useTranslation();
  if (typeof score !== 'number') return <Text tone="neutral">{NO_VALUE}</Text>;
  if (score >= PASSING) return <Text variant="strong">{formatShort(score)}</Text>;
  return (
    <View style={styles.failing}>
      <Text variant="strong" tone="danger">
        {formatShort(score)}
      </Text>
      <View accessible role="img" aria-label={t('grades.belowPassing')}>
        <Icon name="caret-down" tone="danger" size={13} />
      </View>
    </View>
  );
}

const remarkTones = { passed: 'success', failed: 'danger', incomplete: 'neutral' } as const;

export function FinalGrade({
  final,
  remark,
  scheme,
}: Pick<SubjectResult, 'final' | 'remark'> & { scheme: GradingScheme }) {
  const { t } = useTranslation();
  return (
    <Row align="end">
      {final !== null && <Text variant="strong">{formatFinal(final, scheme)}</Text>}
      <Chip label={t(`grades.${remark}`)} tone={remarkTones[remark]} />
    </Row>
  );
}

const styles = StyleSheet.create({ failing: { flexDirection: 'row', alignItems: 'center', gap: 3 } });

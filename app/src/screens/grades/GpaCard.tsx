import { NO_VALUE } from '@talaan/core/common/formats';
import { formatDecimal } from '@talaan/core/common/numbers';
import type { GradeReport } from '@talaan/core/grades/api';
import { formatFinal, PASSING, quarterName } from '@talaan/core/grades/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { LineChart } from '../../components/LineChart';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

export function GpaCard({ report }: { report: GradeReport }) {
  const { t } = useTranslation();
  const points = report.quarterAverages.map((value, index) => ({
    label: quarterName(index + 1, report),
    value,
  }));
  const [first, ...later] = points.flatMap(({ label, value }) => (value === null ? [] : { label, value }));
  const change = first ? (later.at(-1) ?? first).value - first.value : 0;

  return (
    <Card>
      <Row align="spread">
        <View accessible>
          <Text variant="label">{t(report.complete ? 'grades.gpa' : 'grades.gpaSoFar')}</Text>
          <Text variant="display" testID="gpa">
            {report.gpa === null ? NO_VALUE : formatFinal(report.gpa, report)}
          </Text>
        </View>
        {change !== 0 && (
          <Chip
            tone={change > 0 ? 'success' : 'warning'}
            label={t('grades.since', {
              change: (change > 0 ? '↑ ' : '↓ ') + formatDecimal(Math.abs(change)),
              quarter: first?.label,
            })}
          />
        )}
      </Row>
      <LineChart
        title={t('grades.chart')}
        points={points}
        format={formatDecimal}
        guide={{ label: t('grades.passing'), value: PASSING }}
      />
    </Card>
  );
}

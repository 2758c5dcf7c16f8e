import { formatShort } from '@talaan/core/common/numbers';
import type { HealthRecord } from '@talaan/core/health/api';
import { measureNames } from '@talaan/core/health/bmi';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { LineChart } from '../../components/LineChart';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export function GrowthCharts({ growth }: Pick<HealthRecord, 'growth'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const charted = measureNames.filter((name) => growth.filter((measure) => measure[name]).length > 1);
  if (charted.length === 0) return null;
  return (
    <Section title={t('health.growth')}>
      {charted.map((name) => (
        <Card key={name}>
          <Text variant="label">{t(`health.field_${name}`)}</Text>
          <LineChart
            title={t(`health.field_${name}`)}
            points={growth.map(({ date, [name]: value }) => ({
              label: `${format.day(date)}\n${date.slice(0, 4)}`,
              value,
            }))}
            format={formatShort}
          />
        </Card>
      ))}
    </Section>
  );
}

import type { Visit } from '@talaan/core/health/api';
import { latestWith } from '@talaan/core/health/rules';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { signs, signText } from './words';

export function LatestVitals({ visits }: { visits: Visit[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('health.vitals')}>
      <Card>
        <Facts
          facts={signs.map((sign) => {
            const visit = latestWith(visits, sign);
            const label = t(sign === 'bpSystolic' ? 'health.pressure' : `health.${sign}`);
            return [label, visit && signText(visit, sign), visit && format.date(visit.date)];
          })}
        />
      </Card>
    </Section>
  );
}

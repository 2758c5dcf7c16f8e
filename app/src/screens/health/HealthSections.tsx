import type { HealthRecord } from '@talaan/core/health/api';
import { latestWith } from '@talaan/core/health/rules';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { RecordList } from '../../components/editor/RecordList';
import { IconSquare } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { dotted, useFormat } from '../../hooks/useFormat';
import { BmiCard } from './BmiCard';
import { GrowthCharts } from './GrowthCharts';
import { LatestVitals } from './LatestVitals';
import { bloodTypeName, doseChip, doseName, signs, signText } from './words';

interface Props {
  record: HealthRecord;
  /** Gives the function that opens a form. Left out for the student. */
  editIn?: (form: 'VisitForm' | 'BloodTypeForm' | 'ImmunizationForm') => (id?: string) => void;
}

export function HealthSections({ record: { profile, visits, growth, immunizations }, editIn }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const weighed = latestWith(visits, 'bmi');

  return (
    <>
      {weighed?.bmi && <BmiCard bmi={weighed.bmi} date={weighed.date} />}
      {visits.length > 0 && <LatestVitals visits={visits} />}
      <ListCard>
        <ListRow
          leading={<IconSquare name="tint" tone="danger" />}
          title={t('health.bloodType')}
          trailing={<Text variant="heading">{bloodTypeName(profile?.bloodType ?? 'unknown')}</Text>}
          onPress={editIn && (() => editIn('BloodTypeForm')(profile?.id))}
        />
      </ListCard>
      <RecordList
        title={t('health.visits')}
        records={visits}
        emptyText={t('health.noVisits')}
        onEdit={editIn?.('VisitForm')}
        rowOf={(visit) => ({
          title: format.date(visit.date),
          body: visit.findings,
          detail: dotted(...signs.map((sign) => signText(visit, sign))),
        })}
      />
      <RecordList
        title={t('health.immunizations')}
        records={immunizations}
        emptyText={t('health.noImmunizations')}
        onEdit={editIn?.('ImmunizationForm')}
        rowOf={(dose) => ({
          title: doseName(dose),
          detail:
            dose.date &&
            t(dose.status === 'due' ? 'health.dueOn' : 'health.givenOn', { date: format.date(dose.date) }),
          trailing: <Chip {...doseChip(dose)} />,
        })}
      />
      <GrowthCharts growth={growth} />
    </>
  );
}

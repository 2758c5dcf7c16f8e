import { useNavigation } from '@react-navigation/native';
import type { SectionMember } from '@talaan/core/health/api';
import { dosesDue } from '@talaan/core/health/rules';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { RecordList } from '../../../components/editor/RecordList';
import { doseName } from '../words';

/** Each dose opens its sheet, for the catch-up. */
export function DueList({ sectionId, students }: { sectionId: string; students: SectionMember[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordList
      title={t('health.stillDue')}
      records={dosesDue(students)}
      emptyText={t('health.nobodyDue')}
      rowOf={({ dose, waiting }) => ({
        title: doseName(dose),
        body: waiting.map(listName).join('\n'),
        trailing: <Chip tone="warning" label={t('health.dueCount', { due: waiting.length })} />,
        onPress: () =>
          navigation.navigate('VaccineSheet', { sectionId, vaccine: dose.vaccine, dose: String(dose.dose) }),
      })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StudentScreen } from '../../components/editor/StudentScreen';
import { HealthSections } from './HealthSections';
import { useHealthRecord } from './useHealthRecord';

export function StudentHealthScreen({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addVisit = {
    icon: 'plus',
    label: t('health.addVisit'),
    onPress: () => navigation.navigate('VisitForm', { studentId }),
  };
  return (
    <StudentScreen studentId={studentId} mainAction={addVisit} yearPicker read={useHealthRecord(studentId)}>
      {(record) => (
        <HealthSections
          record={record}
          editIn={(form) => (id) => navigation.navigate(form, { studentId, id })}
        />
      )}
    </StudentScreen>
  );
}

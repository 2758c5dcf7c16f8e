import { useNavigation } from '@react-navigation/native';

import { StudentScreen } from '../../components/editor/StudentScreen';
import { HealthSections } from './HealthSections';
import { useHealthRecord } from './useHealthRecord';

export function StudentHealthScreen({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  return (
    <StudentScreen studentId={studentId} yearPicker read={useHealthRecord(studentId)}>
      {(record) => (
        <HealthSections
          record={record}
          editIn={(form) => (id) => navigation.navigate(form, { studentId, id })}
        />
      )}
    </StudentScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StudentScreen } from '../../components/editor/StudentScreen';
import { useMay } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';
import { AttendanceYear } from './calendar/AttendanceYear';
import { useAttendanceYear } from './calendar/useAttendanceYear';

export function StudentAttendanceScreen({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { yearId } = useYear();
  const edit = useMay('attendance.write')
    ? (date?: string) => navigation.navigate('AttendanceForm', { studentId, date })
    : undefined;
  const add = edit && { icon: 'plus', label: t('attendance.markDay'), onPress: () => edit() };
  return (
    <StudentScreen studentId={studentId} mainAction={add} {...useAttendanceYear(studentId)}>
      {(packed) => <AttendanceYear key={yearId} packed={packed} onEdit={edit} />}
    </StudentScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { reachOf } from '@talaan/core/accounts/permissions';
import { useTranslation } from 'react-i18next';

import { StudentScreen, useStudentIdentity } from '../../components/editor/StudentScreen';
import { NoYearNotice } from '../../components/frame/NoYearNotice';
import { useCoveredSection } from '../../hooks/useCoveredSections';
import { useMe } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';
import { AttendanceYear } from './calendar/AttendanceYear';
import { useAttendanceYear } from './calendar/useAttendanceYear';

export function StudentAttendanceScreen({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { yearId } = useYear();
  const marksAll = reachOf(useMe().roles, 'attendance.write') === 'school';
  const ownSection = useCoveredSection('attendance.write', useStudentIdentity(studentId)?.placement);
  const edit =
    marksAll || ownSection
      ? (date?: string) => navigation.navigate('AttendanceForm', { studentId, date })
      : undefined;
  const add = edit && { icon: 'plus', label: t('attendance.markDay'), onPress: () => edit() };
  return (
    <StudentScreen
      studentId={studentId}
      top={<NoYearNotice />}
      mainAction={!!yearId && add}
      {...useAttendanceYear(studentId)}
    >
      {(packed) => <AttendanceYear key={yearId} packed={packed} onEdit={edit} />}
    </StudentScreen>
  );
}

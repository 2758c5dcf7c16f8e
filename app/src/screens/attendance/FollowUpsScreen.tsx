import { useNavigation } from '@react-navigation/native';
import { attendanceApi } from '@talaan/core/attendance/api';
import { formatTime } from '@talaan/core/common/formats';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { RecordList } from '../../components/editor/RecordList';
import { Screen } from '../../components/frame/Screen';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMay } from '../../hooks/useSession';

export function FollowUpsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const mayMark = useMay('attendance.write');
  const openStudent = (studentId: string) => navigation.navigate('StudentAttendance', { studentId });
  return (
    <Screen
      title={t('attendance.followUps')}
      subtitle={t('attendance.title')}
      read={useRead(attendanceApi.followUps, {})}
    >
      {({ longAbsences, scannedWhileAbsent }) => (
        <>
          <RecordList
            title={t('attendance.longAbsences')}
            emptyText={t('attendance.noLongAbsences')}
            records={longAbsences.map((run) => ({ ...run, id: run.studentId }))}
            rowOf={(run) => ({
              title: listName(run),
              detail: dotted(format.placement(run), t('attendance.since', { date: format.day(run.since) })),
              trailing: <Chip tone="danger" label={t('attendance.days', { count: run.days })} />,
              onPress: () => openStudent(run.studentId),
            })}
          />
          <RecordList
            title={t('attendance.scannedWhileAbsent')}
            emptyText={t('attendance.noScannedWhileAbsent')}
            records={scannedWhileAbsent.map((scan) => ({ ...scan, id: scan.studentId + scan.date }))}
            rowOf={({ studentId, date, ...scan }) => ({
              title: listName(scan),
              detail: dotted(format.placement(scan), format.day(date), formatTime(scan.time)),
              onPress: () =>
                mayMark ? navigation.navigate('AttendanceForm', { studentId, date }) : openStudent(studentId),
            })}
          />
        </>
      )}
    </Screen>
  );
}

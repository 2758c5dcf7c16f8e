import { useNavigation } from '@react-navigation/native';
import { reachOf } from '@talaan/core/accounts/permissions';
import { attendanceApi } from '@talaan/core/attendance/api';
import { isWaiting, rollStateOf } from '@talaan/core/attendance/marks';
import { isWeekend } from '@talaan/core/common/calendar';
import { formatTime } from '@talaan/core/common/formats';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMay, useMe } from '../../hooks/useSession';
import type { Todo } from '../../navigation/area';
import { rollChip } from './looks';

/** An adviser is asked for their own section, another teacher for those they teach in, and the office sees one line. */
function useRollTodos(): Todo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const me = useMe();
  const isOffice = useMay('school.write');
  const { date, inSession, sections = [] } = useRead(attendanceApi.progress, {}).data ?? {};
  if (!date || !inSession) return [];

  const seesOnlyOwn = reachOf(me.roles, 'attendance.readSections') === 'sections';
  const advises = sections.some(({ adviserId }) => adviserId === me.id);
  const waiting = sections.filter(isWaiting);
  // A weekend may have make-up classes, which nothing shows until someone calls a roll.
  const dueToday = !isWeekend(date) || sections.some((section) => rollStateOf(section) === 'taken');

  const todos: Todo[] = waiting
    .filter(({ adviserId }) => adviserId === me.id || (seesOnlyOwn && !(advises && adviserId)))
    .map((section) => ({
      key: `roll ${section.sectionId}`,
      title: t('attendance.rollCallOf', { section: format.placement(section) }),
      detail: t('students.count', { count: section.expected }),
      chip: dueToday ? rollChip(section) : { label: t('attendance.weekend') },
      dueToday,
      onPress: () => navigation.navigate('RollCall', { sectionId: section.sectionId }),
    }));
  if (isOffice && dueToday && waiting.length > 0) {
    todos.push({
      key: 'rolls',
      title: t('attendance.rollCall'),
      detail: t('attendance.sectionsWaiting', { waiting: waiting.length, total: sections.length }),
      dueToday,
      onPress: () => navigation.navigate('RollCallList'),
    });
  }
  return todos;
}

function useFollowUpTodos(): Todo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const me = useMe();
  const mayMark = useMay('attendance.write');
  const { longAbsences = [], scannedWhileAbsent = [] } = useRead(attendanceApi.followUps, {}).data ?? {};

  const todos: Todo[] = scannedWhileAbsent
    .filter(({ adviserId }) => mayMark && (adviserId ?? me.id) === me.id)
    .map(({ studentId, date, ...scan }) => ({
      key: `scan ${studentId} ${date}`,
      title: listName(scan),
      detail: dotted(t('attendance.scannedWhileAbsent'), format.day(date), formatTime(scan.time)),
      chip: { tone: 'danger', label: t('attendance.check') },
      dueToday: true,
      onPress: () => navigation.navigate('AttendanceForm', { studentId, date }),
    }));
  if (longAbsences.length > 0) {
    todos.push({
      key: 'long absences',
      title: t('attendance.longAbsences'),
      detail: t('students.count', { count: longAbsences.length }),
      onPress: () => navigation.navigate('FollowUps'),
    });
  }
  return todos;
}

export const useAttendanceTodos = () => [...useRollTodos(), ...useFollowUpTodos()];

import { attendanceApi, type PackedAttendance } from '@talaan/core/attendance/api';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../../hooks/useRead';
import { useYear } from '../../../hooks/useYear';

/** The frame's part of a screen about one student's year. */
export function useAttendanceYear(studentId?: string) {
  const { t } = useTranslation();
  return {
    yearPicker: true,
    read: useRead(attendanceApi.ofStudent, { yearId: useYear().yearId, studentId }),
    empty: {
      when: ({ days }: PackedAttendance) => !days,
      icon: 'calendar-check',
      title: t('attendance.empty'),
      hint: t('attendance.emptyHint'),
    },
  };
}

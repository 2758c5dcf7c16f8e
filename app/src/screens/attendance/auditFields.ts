import type { Status } from '@talaan/core/attendance/api';
import { formatTime } from '@talaan/core/common/formats';
import { t } from 'i18next';

import type { AuditFields } from '../audit/auditFields';

export const attendanceAuditFields: AuditFields = {
  attendance_days: {
    date: 'common.date',
    status: ['common.status', (status: Status) => t(`attendance.${status}`)],
    lateMinutes: 'attendance.lateMinutes',
    timeIn: ['attendance.timeIn', formatTime],
    timeOut: ['attendance.timeOut', formatTime],
    firstScan: ['attendance.firstScan', formatTime],
    lastScan: ['attendance.lastScan', formatTime],
  },
  no_class_days: {
    date: 'common.date',
    reason: 'common.reason',
    lastDate: 'attendance.lastDate',
    gradeLevels: [
      'school.gradeLevel',
      (levels: string[]) => levels.join(', ') || t('attendance.wholeSchool'),
    ],
  },
};

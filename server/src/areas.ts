import { accountsArea } from './accounts/routes';
import { announcementsArea } from './announcements/routes';
import { attendanceArea } from './attendance/routes';
import { auditArea } from './audit/routes';
import { dashboardArea } from './dashboard/routes';
import { feesArea } from './fees/routes';
import { gradesArea } from './grades/routes';
import { guidanceArea } from './guidance/routes';
import { healthArea } from './health/routes';
import type { Area } from './http/route';
import { importsArea } from './imports/routes';
import { libraryArea } from './library/routes';
import { notificationsArea } from './notifications/routes';
import { nextYearArea } from './nextYear/routes';
import { printingArea } from './printing/routes';
import { schoolArea } from './school/routes';
import { studentsArea } from './students/routes';

export const areas: Record<string, Area> = {
  accounts: accountsArea,
  announcements: announcementsArea,
  attendance: attendanceArea,
  audit: auditArea,
  dashboard: dashboardArea,
  fees: feesArea,
  grades: gradesArea,
  guidance: guidanceArea,
  health: healthArea,
  library: libraryArea,
  notifications: notificationsArea,
  nextYear: nextYearArea,
  imports: importsArea,
  printing: printingArea,
  school: schoolArea,
  students: studentsArea,
};

import { accountsArea } from '../screens/accounts/area';
import { announcementsArea } from '../screens/announcements/area';
import { attendanceArea } from '../screens/attendance/area';
import { feesArea } from '../screens/fees/area';
import { gradesArea } from '../screens/grades/area';
import { guidanceArea } from '../screens/guidance/area';
import { healthArea } from '../screens/health/area';
import { importsArea } from '../screens/imports/area';
import { libraryArea } from '../screens/library/area';
import { schoolArea } from '../screens/school/area';
import { studentsArea } from '../screens/students/area';
import type { AppArea, ScreenEntry, StaffOnly } from './area';

/** In the order of the side bar. */
export const areas: (Omit<AppArea<object>, 'screens'> & {
  screens: Record<string, ScreenEntry & StaffOnly>;
})[] = [
  studentsArea,
  gradesArea,
  attendanceArea,
  feesArea,
  healthArea,
  libraryArea,
  guidanceArea,
  announcementsArea,
  schoolArea,
  accountsArea,
  importsArea,
];

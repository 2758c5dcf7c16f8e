import type { Db } from '@talaan/server/db/tables';

import { seedAnnouncements } from './announcements';
import { seedAttendance } from './attendance';
import { seedFees } from './fees';
import { seedGrades } from './grades';
import { seedGuidance } from './guidance';
import { seedHealth } from './health';
import { seedLibrary } from './library';
import type { Random } from './random';
import type { DemoSchool } from './school';

export type RecordSeeder = (db: Db, school: DemoSchool, random: Random) => Promise<void>;

/** Each area's records, and who the audit log says entered them. */
export const recordSeeders: [keyof DemoSchool['staffIds'], RecordSeeder][] = [
  ['registrar', seedGrades],
  ['registrar', seedAttendance],
  ['cashier', seedFees],
  ['nurse', seedHealth],
  ['librarian', seedLibrary],
  ['counselor', seedGuidance],
  ['admin', seedAnnouncements],
];

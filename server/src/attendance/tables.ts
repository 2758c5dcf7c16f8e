import type { AttendanceDay, NoClassDay } from '@talaan/core/attendance/api';
import type { Generated } from 'kysely';

import type { RecordTable } from '../db/tables';

export interface AttendanceTables {
  attendanceDays: RecordTable<
    Omit<AttendanceDay, 'lateMinutes'> & {
      studentId: string;
      lateMinutes: Generated<number>;
      seenScan: string | null;
    }
  >;
  noClassDays: RecordTable<NoClassDay>;
}

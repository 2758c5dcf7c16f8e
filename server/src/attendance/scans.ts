import type { SavedScan } from '@talaan/core/attendance/api';
import { timesOf } from '@talaan/core/attendance/marks';
import { wallClock } from '@talaan/core/common/dates';
import { sql } from 'kysely';

import { loginKeyOf } from '../accounts/queries';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { nameColumns } from '../students/queries';

/** For a query on `students`. Between two years, a place in either will do. */
const isEnrolledOn = (date: string) => sql<boolean>`exists (
  select from section_stays
  where student_id = students.id and ${date} between first_day and last_day
    and year_id in (
      (select year_id from year_spans where ${date} between first_day and last_day),
      (select id from school_years where ends_on >= ${date} order by starts_on limit 1)))`;

export async function recordScan(
  { db, caller, now }: Call,
  { code, secondsAgo }: { code: string; secondsAgo: number },
): Promise<SavedScan> {
  // The gate's own clock may be wrong, so it says only how long ago the scan was.
  const { date, time: withSeconds } = wallClock(new Date(now.getTime() - 1000 * secondsAgo), caller.timeZone);
  const time = withSeconds.slice(0, 5);

  const student = await db
    .selectFrom('students')
    .select(['id', ...nameColumns, isEnrolledOn(date).as('enrolled')])
    .where(
      'id',
      '=',
      sql<string>`coalesce(
        (select id from students where lrn = ${code}), (select student_id from users where login_key = ${loginKeyOf(code)}))`,
    )
    .executeTakeFirst();
  if (!student) throw Refusal.at('code', 'noSuchStudent');

  const day = await db
    .insertInto('attendanceDays')
    .values({ studentId: student.id, date, firstScan: time, lastScan: time })
    .onConflict((conflict) =>
      conflict.columns(['schoolId', 'studentId', 'date']).doUpdateSet({
        firstScan: sql`least(attendance_days.first_scan, excluded.first_scan)`,
        lastScan: sql`greatest(attendance_days.last_scan, excluded.last_scan)`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    ...student,
    time,
    direction: timesOf({ ...day, timeOut: null, lastScan: time }).timeOut ? 'out' : 'in',
  };
}

/** No screen deletes a scan, so a day that has nothing else must not keep a student from being deleted. */
export async function dropBareScans(db: Db, studentId: string): Promise<void> {
  await db
    .deleteFrom('attendanceDays')
    .where('studentId', '=', studentId)
    .where('status', 'is', null)
    .execute();
}

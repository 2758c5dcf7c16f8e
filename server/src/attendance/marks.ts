import type { MarkAndScans, MarkChange } from '@talaan/core/attendance/api';
import { arrivalAt, isSameMark, markFor, noMark } from '@talaan/core/attendance/marks';
import type { ProblemCode } from '@talaan/core/problems';
import { sql } from 'kysely';

import { insertMany } from '../db/bulk';
import { takeTurn } from '../db/records';
import type { Db } from '../db/tables';

/** For a query that left-joins attendance_days as `day`. */
export const dayColumns = [
  'day.status',
  sql<number>`coalesce(day.late_minutes, 0)`.as('lateMinutes'),
  'day.timeIn',
  'day.timeOut',
  'day.firstScan',
  'day.lastScan',
] as const;

export const startTimeOfSection = sql<string>`coalesce(
  sections.start_time, (select start_time from schools where id = current_school()))`.as('startTime');

/** Those who mark one date take turns. Scans don't wait, since they write other columns. */
export const holdDate = (db: Db, date: string) => takeTurn(db, `attendance ${date}`);

/** Summer days belong to the year before them, but a mistyped year must not pass for one. */
export function isMarkable(date: string, year: { startsOn: string; endsOn: string }, today: string): boolean {
  return date >= year.startsOn && (date <= year.endsOn || date <= today);
}

/** What a change would store, and why it can't, if so. */
export function judge(
  change: MarkChange,
  stored: MarkAndScans,
  { date, today, startTime }: { date: string; today: string; startTime: string },
) {
  const proposed = change.seenScan && stored.firstScan ? arrivalAt(stored.firstScan, startTime) : noMark;
  const mark = markFor({ ...change, lateMinutes: change.lateMinutes ?? proposed.lateMinutes }, startTime);
  let problem: ProblemCode | undefined;
  if (date > today && mark.status && mark.status !== 'excused') problem = 'onlyExcusedAhead';
  // A save that is sent twice finds its own mark there.
  else if (!isSameMark(stored, change.was ?? noMark) && !isSameMark(stored, mark)) problem = 'changedByOther';
  return {
    problem,
    row: { ...mark, studentId: change.studentId, seenScan: stored.lastScan && change.seenScan },
  };
}

export async function clearMarks(db: Db, date: string, studentIds: string[]): Promise<void> {
  const chosen = sql<boolean>`date = ${date} and student_id = any (${studentIds})`;
  await db.deleteFrom('attendanceDays').where(chosen).where('firstScan', 'is', null).execute();
  await db
    .updateTable('attendanceDays')
    .set({ ...noMark, seenScan: null })
    .where(chosen)
    .execute();
}

export async function writeMarks(
  db: Db,
  date: string,
  rows: ReturnType<typeof judge>['row'][],
): Promise<void> {
  const cleared = rows.filter(({ status }) => !status).map(({ studentId }) => studentId);
  if (cleared.length > 0) await clearMarks(db, date, cleared);

  const marked = rows.filter(({ status }) => status).map((row) => ({ ...row, date }));
  await insertMany(db, 'attendanceDays', marked)
    .onConflict((conflict) =>
      conflict.columns(['schoolId', 'studentId', 'date']).doUpdateSet(({ ref }) => ({
        status: ref('excluded.status'),
        lateMinutes: ref('excluded.lateMinutes'),
        timeIn: ref('excluded.timeIn'),
        timeOut: ref('excluded.timeOut'),
        seenScan: ref('excluded.seenScan'),
      })),
    )
    .execute();
}

import type { MarkChange } from '@talaan/core/attendance/api';
import { sql } from 'kysely';

import { studentInReach } from '../http/reach';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { clearMarks, dayColumns, holdDate, isMarkable, judge, startTimeOfSection, writeMarks } from './marks';
import { findYearOf } from './overview';

/** A teacher's reach goes by the year of the date, whichever year is active. */
async function holdDay(call: Call, studentId: string, date: string) {
  const [year] = await findYearOf(call.db, { date });
  await studentInReach({ ...call, yearId: year?.id ?? null }, studentId);
  await holdDate(call.db, date);
  return year;
}

export async function markDay(call: Call, { date, ...change }: MarkChange & { date: string }) {
  const { db, today } = call;
  const year = await holdDay(call, change.studentId, date);
  if (!year || !isMarkable(date, year, today)) throw Refusal.at('date', 'dayOutsideYear');

  const { startTime, ...stored } = await db
    .selectFrom('students')
    .leftJoin('attendanceDays as day', (join) =>
      join.onRef('day.studentId', '=', 'students.id').on('day.date', '=', date),
    )
    .leftJoin('sectionStays as stay', (join) =>
      join
        .onRef('stay.studentId', '=', 'students.id')
        .on('stay.yearId', '=', year.id)
        .on(sql<boolean>`${date} between stay.first_day and stay.last_day`),
    )
    .leftJoin('sections', 'sections.id', 'stay.sectionId')
    .select([...dayColumns, startTimeOfSection])
    .where('students.id', '=', change.studentId)
    .executeTakeFirstOrThrow();

  const { problem, row } = judge(change, stored, { date, today, startTime });
  if (problem === 'onlyExcusedAhead') throw Refusal.at('date', problem);
  if (problem) throw new Refusal(409, change.was ? problem : 'alreadySaved', { current: stored });
  await writeMarks(db, date, [row]);
  return { ...stored, ...row };
}

export async function unmarkDay(call: Call, { studentId, date }: { studentId: string; date: string }) {
  await holdDay(call, studentId, date);
  await clearMarks(call.db, date, [studentId]);
}

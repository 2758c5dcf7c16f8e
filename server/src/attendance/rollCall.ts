import { reachOf } from '@talaan/core/accounts/permissions';
import type { MarkChange, RollCall } from '@talaan/core/attendance/api';
import type { ProblemCode } from '@talaan/core/problems';
import { sql } from 'kysely';

import { prepared } from '../db/prepared';
import { coversSection } from '../http/reach';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { nameColumns, rosterOrder } from '../students/queries';
import { dayColumns, holdDate, isMarkable, judge, startTimeOfSection, writeMarks } from './marks';
import { findYearOf, sectionsOn, studentsOn } from './overview';

const findRows = prepared<{ sectionId: string; date: string }>()((db, arg) =>
  studentsOn(db, sql`${arg('date')}::date`)
    .innerJoin('students', 'students.id', 'stay.studentId')
    .select(['stay.studentId', ...nameColumns, ...dayColumns])
    .where('stay.sectionId', '=', arg('sectionId'))
    .orderBy(rosterOrder),
);

export async function readRollCall(call: Call, sectionId: string, date: string): Promise<RollCall> {
  const writeReach = reachOf(call.caller.roles, 'attendance.write') ?? 'own';
  const [section, [year], rows] = await Promise.all([
    sectionsOn(call.db, date)
      .select((eb) => [
        'yearId',
        startTimeOfSection,
        coversSection(call, eb.ref('sections.id')).as('covered'),
        coversSection({ ...call, reach: writeReach }, eb.ref('sections.id')).as('mayMark'),
      ])
      .where('sections.id', '=', sectionId)
      .executeTakeFirst(),
    findYearOf(call.db, { date }),
    findRows(call.db, { sectionId, date }),
  ]);
  if (!section) throw new Refusal(404, 'notFound');
  if (!section.covered) throw new Refusal(403, 'forbidden');
  if (year?.id !== section.yearId || !isMarkable(date, year, call.today))
    throw new Refusal(404, 'dayOutsideYear');
  return { ...section, date, ahead: date > call.today, rows };
}

export async function saveRollCall(call: Call, sectionId: string, date: string, changes: MarkChange[]) {
  await holdDate(call.db, date);
  const roll = await readRollCall(call, sectionId, date);
  const rows = new Map(roll.rows.map((row) => [row.studentId, row]));
  const fields: Record<string, ProblemCode> = {};
  const accepted = [];

  for (const [index, change] of changes.entries()) {
    const field = `marks.${index}.status`;
    const stored = rows.get(change.studentId);
    if (!stored) {
      fields[field] = 'notInSectionThatDay';
      continue;
    }
    const { problem, row } = judge(change, stored, { date, today: call.today, startTime: roll.startTime });
    if (problem) fields[field] = problem;
    accepted.push(row);
    rows.set(change.studentId, { ...stored, ...row });
  }
  const [problem] = Object.values(fields);
  if (problem)
    throw new Refusal(problem === 'onlyExcusedAhead' ? 400 : 409, problem, { fields, current: roll });

  await writeMarks(call.db, date, accepted);
  return { ...roll, rows: [...rows.values()] };
}

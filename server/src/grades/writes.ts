import type { ScoreChange } from '@talaan/core/grades/api';
import type { ProblemCode } from '@talaan/core/problems';
import { sql } from 'kysely';

import { prepared } from '../db/prepared';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { notify } from '../notifications/news';
import { readSheet } from './sheets';

type Sheet = Awaited<ReturnType<typeof readSheet>>;

const holdClass = prepared<{ classId: string }>()((db, arg) =>
  db
    .selectFrom('classes')
    .innerJoin('sections', 'sections.id', 'classes.sectionId')
    .innerJoin('schoolYears as year', 'year.id', 'sections.yearId')
    .select('sections.yearId')
    .where('classes.id', '=', arg('classId'))
    .forShare('year')
    .forNoKeyUpdate('classes'),
);

/** Writers of one class take turns, and its year's settings can't change under them. */
async function holdSheet(call: Call, classId: string) {
  const [[held], sheet] = await Promise.all([holdClass(call.db, { classId }), readSheet(call, classId)]);
  if (call.reach !== 'school' && !sheet.mayWrite) throw new Refusal(403, 'forbidden');
  return { ...sheet, ...held };
}

const writeScores = prepared<{ subjectId: string; changes: string }>()(
  (_db, arg) => sql`
    with changes as (
      select * from json_to_recordset(${arg('changes')}) as change ("enrollmentId" uuid, "studentId" uuid, quarter smallint, score smallint)
    ), deleted as (
      delete from grades using changes
      where changes.score is null and not locked and enrollment_id = "enrollmentId"
        and subject_id = ${arg('subjectId')} and grades.quarter = changes.quarter
    )
    insert into grades (enrollment_id, student_id, subject_id, quarter, score)
    select "enrollmentId", "studentId", ${arg('subjectId')}, quarter, score from changes where score is not null
    on conflict (school_id, enrollment_id, subject_id, quarter) do update set score = excluded.score where not grades.locked`,
);

export async function saveScores(call: Call, classId: string, changes: ScoreChange[]): Promise<Sheet> {
  const sheet = await holdSheet(call, classId);
  const rows = new Map(sheet.rows.map((row) => [row.studentId, row]));
  const fields: Record<string, ProblemCode> = {};
  const accepted = [];

  for (const [index, change] of changes.entries()) {
    const field = `changes.${index}.score`;
    const row = rows.get(change.studentId);
    const stored = row?.grades.find(({ quarter }) => quarter === change.quarter);
    if (!row) fields[field] = 'notInClass';
    else if (!sheet.quarters.includes(change.quarter)) fields[field] = 'quarterNotRun';
    else if (stored?.locked) fields[field] = 'gradeLocked';
    // A save that is sent twice finds its own score there.
    else if (![change.was, change.score].includes(stored?.score ?? null)) fields[field] = 'changedByOther';
    else accepted.push({ ...change, enrollmentId: row.enrollmentId });
  }
  const [problem] = Object.values(fields);
  if (problem) throw new Refusal(409, problem, { fields, current: sheet });

  const [, saved] = await Promise.all([
    writeScores(call.db, { subjectId: sheet.subjectId, changes: JSON.stringify(accepted) }),
    readSheet(call, classId),
  ]);
  return saved;
}

export async function setLocked(
  call: Call,
  locked: boolean,
  { classId, quarter, studentId }: { classId: string; quarter: number; studentId?: string },
): Promise<Sheet> {
  const sheet = await holdSheet(call, classId);
  if (locked && !sheet.quarters.includes(quarter))
    throw new Refusal(409, 'quarterNotRun', { current: sheet });
  const rows = sheet.rows.filter((row) => !studentId || row.studentId === studentId);
  const changed = await call.db
    .updateTable('grades')
    .set({
      locked,
      lockedBy: locked ? call.caller.id : null,
      lockedAt: locked ? call.now.toISOString() : null,
    })
    .where(sql<boolean>`enrollment_id = any (${rows.map((row) => row.enrollmentId)})`)
    .where('subjectId', '=', sheet.subjectId)
    .where('quarter', '=', quarter)
    .where('locked', '=', !locked)
    .returning('studentId')
    .execute();
  if (changed.length === 0)
    throw new Refusal(409, locked ? 'nothingToLock' : 'nothingToUnlock', { current: sheet });
  if (locked) {
    const { yearId } = sheet;
    await notify(
      call.db,
      changed.map((grade) => ({ kind: 'grades', yearId, studentId: grade.studentId })),
    );
  }
  return readSheet(call, classId);
}

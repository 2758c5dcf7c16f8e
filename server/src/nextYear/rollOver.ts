import { randomUUID } from 'node:crypto';

import type { Decisions } from '@talaan/core/nextYear/api';
import { carriedQuarters } from '@talaan/core/nextYear/rules';
import { sql } from 'kysely';

import { insertMany } from '../db/bulk';
import { lockRecord, updateRecord } from '../db/records';
import type { Db, Row } from '../db/tables';
import { Refusal } from '../http/refusal';
import { listTeachers } from '../school/teachers';
import { enrollStudents } from '../students/enrollments';
import { joinSectionClasses } from '../students/studentClasses';
import { readBothYears, type BothYears } from './queries';

/** Gives how many were added, and next year's section for each id that a move may name. */
async function copySections(
  db: Db,
  { year, sections, nextSections, classes }: BothYears,
  nextYear: Row<'schoolYears'>,
  { copies, useSubjectUnits }: Decisions,
) {
  const [teachers, taught] = await Promise.all([
    listTeachers(db),
    db.selectFrom('classes').select('sectionId').distinct().execute(),
  ]);
  const ifStillHere = (userId: string | null) =>
    teachers.some(({ id, active }) => active && id === userId) ? userId : null;

  const added = sections.flatMap((section) =>
    !section.twinId && copies.includes(section.id) ? { ...section, twinId: randomUUID() } : [],
  );
  await insertMany(
    db,
    'sections',
    added.map(({ twinId, gradeLevel, sectionName, adviserId, startTime }) => ({
      id: twinId,
      yearId: nextYear.id,
      gradeLevel,
      name: sectionName,
      adviserId: ifStillHere(adviserId),
      startTime,
    })),
  ).execute();

  // A section that was made ahead of time, by an import of new students say, gets its classes on the first run.
  const bare = sections.filter(
    ({ twinId }) => !nextYear.rolledOver && !taught.some(({ sectionId }) => sectionId === twinId),
  );
  const twinOf = new Map([...bare, ...added].map(({ id, twinId }) => [id, twinId]));
  const addedClasses = classes.flatMap(
    ({ sectionId: source, subjectId, teacherId, quarters, units, subjectUnits }) => {
      const sectionId = twinOf.get(source);
      if (!sectionId) return [];
      return {
        id: randomUUID(),
        sectionId,
        subjectId,
        teacherId: ifStillHere(teacherId),
        units: useSubjectUnits ? subjectUnits : units,
        quarters: carriedQuarters(quarters, year, nextYear),
      };
    },
  );
  await insertMany(db, 'classes', addedClasses).execute();
  await joinSectionClasses(
    db,
    'classes',
    addedClasses.map(({ id }) => id),
  );

  return {
    counts: { sections: added.length, classes: addedClasses.length },
    sectionFor: new Map([
      ...nextSections.map(({ id }) => [id, id] as const),
      ...[...sections, ...added].map(({ id, twinId }) => [id, twinId] as const),
    ]),
  };
}

/** What is stored already is skipped, so the same decisions again add nothing. */
export async function rollOver(db: Db, yearId: string, decisions: Decisions) {
  const { nextYearId, moves, completers } = decisions;
  const nextYear = await lockRecord(db, 'schoolYears', nextYearId);
  // A class or a student that is added to one of them meanwhile would miss the other.
  await db.selectFrom('sections').select('id').where('yearId', '=', nextYearId).forNoKeyUpdate().execute();
  const years = await readBothYears(db, yearId);
  const placedIn = new Map(years.students.map((student) => [student.studentId, student.placedIn]));
  const outdated = new Refusal(409, 'changedByOther');
  if (years.nextYear?.id !== nextYearId || completers.some((id) => placedIn.get(id) !== null)) throw outdated;

  const { counts, sectionFor } = await copySections(db, years, nextYear, decisions);
  const placements = moves.flatMap((move) => {
    const sectionId = sectionFor.get(move.sectionId);
    const waiting = move.studentIds.filter((id) => placedIn.get(id) !== sectionId);
    if (!sectionId || waiting.some((id) => placedIn.get(id) !== null)) throw outdated;
    return waiting.map((studentId) => ({ studentId, sectionId, yearId: nextYearId, enteredOn: null }));
  });
  await enrollStudents(db, placements);

  const goingOn = db.selectFrom('enrollments').select('studentId').where('yearId', '=', nextYearId);
  await db
    .updateTable('enrollments')
    .set({ status: 'completed' })
    .where('yearId', '=', yearId)
    .where('status', '=', 'enrolled')
    .where(sql<boolean>`(student_id = any (${completers}) or student_id in ${goingOn})`)
    .execute();
  await updateRecord(db, 'schoolYears', nextYearId, { rolledOver: true });
  return { ...counts, enrollments: placements.length };
}

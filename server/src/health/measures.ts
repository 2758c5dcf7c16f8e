import type { Received } from '@talaan/core/api/endpoint';
import { recordsAnything, type healthApi } from '@talaan/core/health/api';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { insertMany } from '../db/bulk';
import { deleteRecord, revisionOf, takeTurn, updateRecord } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { visitsOfStudent } from './record';
import { pupilsOf, readPlacement } from './sections';

export async function readMeasures(db: Db, sectionId: string, date: string) {
  // Of several visits in a day, the sheet stands for the last one with a measure.
  const visitOfDay = visitsOfStudent(db)
    .selectAll()
    .where('date', '=', date)
    .where(sql<boolean>`coalesce(height, weight) is not null`)
    .limit(1);
  const [section, students] = await Promise.all([
    readPlacement(db, sectionId),
    pupilsOf(db, sectionId).select(jsonObjectFrom(visitOfDay).as('visit')).execute(),
  ]);
  return {
    ...section,
    students,
    revision: revisionOf(students.flatMap(({ visit }) => visit ?? [])),
    measures: Object.fromEntries(
      students.map(({ studentId, visit }) => [
        studentId,
        { height: visit?.height ?? null, weight: visit?.weight ?? null },
      ]),
    ),
  };
}

export async function saveMeasures(
  db: Db,
  { sectionId, date, revision, measures }: Received<typeof healthApi.saveMeasures>,
) {
  await takeTurn(db, `measures of ${sectionId}`);
  await db
    .selectFrom('healthVisits')
    .select('id')
    .where('date', '=', date)
    .where(sql<boolean>`student_id = any (${Object.keys(measures)})`)
    .forNoKeyUpdate()
    .execute();
  const current = await readMeasures(db, sectionId, date);

  const changes = Object.entries(measures).flatMap(([studentId, measure]) => {
    const stored = current.measures[studentId];
    if (!stored && (measure.height ?? measure.weight)) throw new Refusal(409, 'sectionChanged', { current });
    if (!stored || (stored.height === measure.height && stored.weight === measure.weight)) return [];
    return { studentId, measure, visit: current.students.find((one) => one.studentId === studentId)?.visit };
  });
  // A save that is sent twice finds nothing left to change.
  if (changes.length === 0) return current;
  if (revision !== current.revision) throw new Refusal(409, 'changedByOther', { current });

  const added = changes.flatMap(({ studentId, measure, visit }) =>
    visit ? [] : { studentId, date, ...measure },
  );
  await insertMany(db, 'healthVisits', added).execute();
  for (const { measure, visit } of changes) {
    if (!visit) continue;
    if (recordsAnything({ ...visit, ...measure })) await updateRecord(db, 'healthVisits', visit.id, measure);
    else await deleteRecord(db, 'healthVisits', visit.id);
  }
  return readMeasures(db, sectionId, date);
}

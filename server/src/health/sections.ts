import { bmiOf } from '@talaan/core/health/bmi';
import { sql, type Expression } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Db } from '../db/tables';
import { inYear } from '../school/inYear';
import { nameColumns, rosterOrder } from '../students/queries';
import { dosesOfStudent, visitsOfStudent } from './record';

export function readPlacement(db: Db, sectionId: string) {
  return db
    .selectFrom('sections')
    .select(['gradeLevel', 'name as sectionName'])
    .where('id', '=', sectionId)
    .executeTakeFirstOrThrow();
}

/** A section's students, without those who have left. */
export function pupilsOf(db: Db, sectionId: string) {
  return db
    .selectFrom('enrollments')
    .innerJoin('students', 'students.id', 'enrollments.studentId')
    .select(['studentId', 'studentNo', 'lrn', 'birthDate', 'sex', ...nameColumns])
    .where('sectionId', '=', sectionId)
    .where('leftOn', 'is', null)
    .orderBy(rosterOrder);
}

const measuresWithBmi = (db: Db, yearId: Expression<string> | string | null) =>
  visitsOfStudent(db)
    .select(['date', 'height', 'weight'])
    .where(sql<boolean>`(height, weight) is not null`)
    .where(inYear('date', yearId));

export async function readSectionHealth(db: Db, sectionId: string) {
  const yearId = sql<string>`(select year_id from sections where id = ${sectionId})`;
  const [section, pupils] = await Promise.all([
    readPlacement(db, sectionId),
    pupilsOf(db, sectionId)
      .select([
        jsonObjectFrom(measuresWithBmi(db, yearId).limit(1)).as('measure'),
        jsonArrayFrom(dosesOfStudent(db)).as('doses'),
      ])
      .execute(),
  ]);
  return {
    ...section,
    students: pupils.map((pupil) => ({ ...pupil, bmi: pupil.measure && bmiOf(pupil.measure, pupil) })),
  };
}

export function countSections(db: Db, yearId: string | null) {
  return db
    .selectFrom('sections')
    .innerJoin('enrollments', 'enrollments.sectionId', 'sections.id')
    .innerJoin('students', 'students.id', 'enrollments.studentId')
    .select(({ fn, exists }) => [
      'sections.id',
      'gradeLevel',
      'sections.name as sectionName',
      fn.countAll<number>().as('students'),
      fn
        .countAll<number>()
        .filterWhere(exists(measuresWithBmi(db, yearId)))
        .as('measured'),
      fn
        .countAll<number>()
        .filterWhere(exists(dosesOfStudent(db).where('status', '=', 'due')))
        .as('due'),
    ])
    .where('sections.yearId', '=', yearId)
    .where('leftOn', 'is', null)
    .groupBy(['sections.schoolId', 'sections.id'])
    .orderBy('gradeLevel')
    .orderBy('sections.name')
    .execute();
}

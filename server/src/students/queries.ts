import { sql, type Expression } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

export const nameColumns = ['firstName', 'middleName', 'lastName', 'suffix'] as const;

/** Boys, then girls, each by surname: the order of DepEd's forms and of teachers' class records. */
export const rosterOrder = sql`students.sex desc nulls last, students.search_text`;

function placementIn(db: Db, yearId: Expression<string> | string | null) {
  return jsonObjectFrom(
    db
      .selectFrom('enrollments')
      .innerJoin('sections', 'sections.id', 'enrollments.sectionId')
      .select(['gradeLevel', 'sections.name as sectionName'])
      .select(sql<boolean>`left_on is not null`.as('hasLeft'))
      .where('enrollments.studentId', '=', sql.ref<string>('students.id'))
      .where('enrollments.yearId', '=', yearId),
  ).as('placement');
}

/** What every desk may see of students, with their sections in that year. */
export function selectIdentities(db: Db, yearId: Expression<string> | string | null) {
  return db
    .selectFrom('students')
    .select(['id', 'studentNo', 'lrn', ...nameColumns, placementIn(db, yearId)]);
}

export function readIdentity(db: Db, id: string, yearId: string | null) {
  return selectIdentities(db, yearId).where('id', '=', id).executeTakeFirstOrThrow();
}

/** The student that a column names, for a desk's list of many students' records. */
export function identityOf(db: Db, idColumn: string, yearId: Expression<string> | string | null) {
  return jsonObjectFrom(selectIdentities(db, yearId).where('id', '=', sql.ref<string>(idColumn)))
    .$notNull()
    .as('student');
}

export const findProfile = prepared<{ studentId: string }>()((db, arg) =>
  db
    .selectFrom('students')
    .selectAll()
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('guardians')
          .selectAll('guardians')
          .whereRef('studentId', '=', 'students.id')
          .orderBy('isPrimary', 'desc')
          .orderBy('name'),
      ).as('guardians'),
      jsonArrayFrom(
        eb
          .selectFrom('enrollments')
          .innerJoin('sections', 'sections.id', 'enrollments.sectionId')
          .innerJoin('schoolYears', 'schoolYears.id', 'enrollments.yearId')
          .selectAll('enrollments')
          .select(['gradeLevel', 'sections.name as sectionName', 'label as yearLabel'])
          .whereRef('studentId', '=', 'students.id')
          .orderBy('startsOn', 'desc'),
      ).as('enrollments'),
    ])
    .where('id', '=', arg('studentId')),
);

import { observations, type HealthRecord } from '@talaan/core/health/api';
import { visitsOfYear } from '@talaan/core/health/rules';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { inYear } from '../school/inYear';

const ofStudent = sql<boolean>`student_id = students.id`;
const keys = ['id', 'version', 'studentId'] as const;

/** For a query on `students`. Newest first. */
export const visitsOfStudent = (db: Db) =>
  db.selectFrom('healthVisits').where(ofStudent).orderBy('date', 'desc').orderBy('enteredAt', 'desc');

/** For a query on `students`. */
export const dosesOfStudent = (db: Db) =>
  db
    .selectFrom('immunizations')
    .select(['vaccine', 'dose', 'date', 'status'])
    .where(ofStudent)
    .orderBy('vaccine')
    .orderBy('dose');

const findRecord = prepared<{ studentId: string; yearId: string | null }>()((db, arg) =>
  db
    .selectFrom('students')
    .select([
      'birthDate',
      'sex',
      jsonObjectFrom(
        db
          .selectFrom('healthProfiles')
          .select([...keys, 'bloodType'])
          .where(ofStudent),
      ).as('profile'),
      jsonArrayFrom(dosesOfStudent(db).select(keys)).as('immunizations'),
      jsonArrayFrom(
        visitsOfStudent(db).select([
          ...keys,
          'date',
          ...observations,
          inYear('date', arg('yearId')).as('inYear'),
        ]),
      ).as('visits'),
    ])
    .where('id', '=', arg('studentId')),
);

export async function readHealthRecord(
  db: Db,
  studentId: string,
  yearId: string | null,
): Promise<HealthRecord> {
  const [student] = await findRecord(db, { studentId, yearId });
  if (!student) throw new Refusal(404, 'notFound');
  return { ...student, ...visitsOfYear(student.visits, student) };
}

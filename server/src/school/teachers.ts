import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';

/** Former teachers are listed too, as inactive, while a class or section still names them. */
export function listTeachers(db: Db) {
  const teaches = sql<boolean>`'teacher' = any (roles)`;
  return db
    .selectFrom('users')
    .select(['id', 'name', sql<boolean>`active and ${teaches}`.as('active')])
    .where('studentId', 'is', null)
    .where(
      sql<boolean>`(${teaches} or id in (select teacher_id from classes union select adviser_id from sections))`,
    )
    .orderBy('name')
    .execute();
}

/** Gives a check that a newly chosen teacher is an active one. */
export async function teacherCheck(db: Db) {
  const teachers = await listTeachers(db);
  return (field: string, chosen: string | null, before: string | null | undefined) => {
    if (!chosen || chosen === before) return;
    if (!teachers.some(({ id, active }) => id === chosen && active)) throw Refusal.at(field, 'notATeacher');
  };
}

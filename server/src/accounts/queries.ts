import type { Me, Notice } from '@talaan/core/accounts/api';
import { passwordState } from '@talaan/core/accounts/rules';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { insertMany } from '../db/bulk';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';

/** Who changed an account. Null is the operator. */
export type Actor = { id: string; name: string } | null;

export const loginKeyOf = (login: string) => login.toLowerCase();

export function findSchool(database: Database, code: string) {
  return database.read(null, (db) =>
    db
      .selectFrom('schools')
      .select(['id', 'partner'])
      .where('code', '=', code.toUpperCase())
      .executeTakeFirst(),
  );
}

export function findAccount(db: Db, login: string) {
  return db
    .selectFrom('users')
    .leftJoin('credentials', 'credentials.userId', 'users.id')
    .select(['id', 'roles', 'active', 'passwordHash', 'issuedAt', 'firstUsedAt'])
    .where('loginKey', '=', loginKeyOf(login))
    .executeTakeFirst();
}

export async function leaveNotices(
  db: Db,
  userIds: string[],
  kind: Notice['kind'],
  by: Actor,
): Promise<void> {
  const others = userIds.filter((userId) => userId !== by?.id);
  await insertMany(
    db,
    'accountNotices',
    others.map((userId) => ({ userId, kind, byName: by?.name ?? null })),
  ).execute();
}

/** Whoever held the old password may have dismissed them unseen by the account's owner. */
export async function restoreNotices(db: Db, userId: string): Promise<void> {
  await db.updateTable('accountNotices').set({ dismissedAt: null }).where('userId', '=', userId).execute();
}

export async function dropResetCodes(db: Db, userIds: string[]): Promise<void> {
  await sql`delete from reset_codes where user_id = any (${userIds})`.execute(db);
}

/** A code that went to the old address stops working, and the user is told. */
export async function afterEmailChange(db: Db, userIds: string[], by: Actor): Promise<void> {
  if (userIds.length === 0) return;
  await Promise.all([dropResetCodes(db, userIds), leaveNotices(db, userIds, 'emailChanged', by)]);
}

const findMe = prepared<{ userId: string }>()((db, arg) =>
  db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select(['id', 'name', 'login', 'roles', 'issuedAt', 'firstUsedAt'])
    .select((eb) => [
      jsonObjectFrom(eb.selectFrom('schools').selectAll().whereRef('schools.id', '=', 'users.schoolId'))
        .$notNull()
        .as('school'),
      jsonArrayFrom(eb.selectFrom('schoolYears').selectAll().orderBy('startsOn', 'desc')).as('years'),
      jsonArrayFrom(
        eb
          .selectFrom('accountNotices')
          .selectAll()
          .whereRef('accountNotices.userId', '=', 'users.id')
          .where('dismissedAt', 'is', null)
          .orderBy('at', 'desc'),
      ).as('notices'),
      jsonObjectFrom(
        eb
          .selectFrom('students')
          .select((student) => [
            'students.id',
            'firstName',
            jsonArrayFrom(
              student
                .selectFrom('enrollments')
                .innerJoin('sections', 'sections.id', 'enrollments.sectionId')
                .select(['enrollments.yearId', 'gradeLevel', 'sections.name as sectionName'])
                .whereRef('enrollments.studentId', '=', 'students.id'),
            ).as('placements'),
          ])
          .whereRef('students.id', '=', 'users.studentId'),
      ).as('student'),
    ])
    .where('id', '=', arg('userId')),
);

export async function readMe(db: Db, userId: string, now: Date): Promise<Me> {
  const [me] = await findMe(db, { userId });
  if (!me) throw new Refusal(401, 'signedOut');
  return { ...me, passwordState: passwordState(me, now) };
}

import { accountsApi } from '@talaan/core/accounts/api';
import { gainsPrivateRole, passwordState } from '@talaan/core/accounts/rules';
import { sql } from 'kysely';

import { findRepeat, insertRecord, lockRecord, takeTurn, updateRecord } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { issuePassword } from './passwords';
import { afterEmailChange, loginKeyOf } from './queries';

async function requireAnAdmin(db: Db, field: string): Promise<void> {
  await takeTurn(db, 'admins');
  await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`student_id is null and active and 'admin' = any (roles)`)
    .limit(1)
    .executeTakeFirstOrThrow(() => Refusal.at(field, 'lastAdmin'));
}

function accountOfStudent(db: Db, studentId: string) {
  return db
    .selectFrom('users')
    .leftJoin('credentials', 'credentials.userId', 'users.id')
    .select(['id', 'active', 'userId as credentialsOf', 'issuedAt', 'firstUsedAt'])
    .where('studentId', '=', studentId)
    .executeTakeFirstOrThrow();
}

export const managementRoutes = [
  route(accountsApi.list, ({ db }) =>
    db
      .selectFrom('users')
      .selectAll()
      .where('studentId', 'is', null)
      .orderBy('active', 'desc')
      .orderBy('name')
      .execute(),
  ),

  route(accountsApi.create, async ({ db, caller, now }, fields) => {
    const repeat = await findRepeat(db, 'users', fields);
    if (repeat) return { ...repeat, issued: null };
    const account = await insertRecord(db, 'users', { ...fields, loginKey: loginKeyOf(fields.login) });
    return { ...account, issued: await issuePassword(db, account.id, caller, now) };
  }),

  route(accountsApi.update, async ({ db, caller }, { id, version, ...fields }) => {
    const current = await lockRecord(db, 'users', id, version);
    if (current.studentId) throw new Refusal(404, 'notFound');
    if (id === caller.id && gainsPrivateRole(current.roles, fields.roles))
      throw Refusal.at('roles', 'ownPrivateRole');
    const account = await updateRecord(db, 'users', id, { ...fields, loginKey: loginKeyOf(fields.login) });
    await requireAnAdmin(db, 'roles');
    if (account.email !== current.email) await afterEmailChange(db, [id], caller);
    return account;
  }),

  route(accountsApi.setActive, async ({ db }, { id, active }) => {
    await updateRecord(db, 'users', id, { active });
    await requireAnAdmin(db, 'active');
    // Restoring access later must not revive an old token.
    if (!active) await db.deleteFrom('sessions').where('userId', '=', id).execute();
  }),

  route(accountsApi.resetPassword, async ({ db, caller, now }, { id }) => {
    if (id === caller.id) throw new Refusal(400, 'ownPasswordReset');
    return issuePassword(db, id, caller, now);
  }),

  route(accountsApi.ofStudent, async ({ db, now }, { studentId }) => {
    const account = await accountOfStudent(db, studentId);
    return { ...account, passwordState: account.credentialsOf ? passwordState(account, now) : null };
  }),

  route(accountsApi.issueForStudent, async ({ db, caller, now }, { studentId }) =>
    issuePassword(db, (await accountOfStudent(db, studentId)).id, caller, now),
  ),
];

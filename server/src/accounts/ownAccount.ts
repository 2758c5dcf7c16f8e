import { authApi } from '@talaan/core/accounts/api';

import { lockRecord } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { route, type Route } from '../http/route';
import { slowRoute } from '../http/slowRoute';
import { setPassword } from './passwords';
import { readMe } from './queries';
import { hashPassword, passwordMatches } from './secrets';
import { wrongPasswords } from './throttles';

async function passwordHashOf(db: Db, userId: string): Promise<string> {
  const credentials = db.selectFrom('credentials').select('passwordHash').where('userId', '=', userId);
  return (await credentials.executeTakeFirstOrThrow()).passwordHash;
}

const changePassword = slowRoute(authApi.changePassword, async ({ caller, now, transaction }, form) => {
  const oldHash = await transaction(async ({ db }) => {
    if (!(await wrongPasswords.hit(db, caller.id, now))) throw new Refusal(429, 'tooManyTries');
    return passwordHashOf(db, caller.id);
  });
  const wrongPassword = Refusal.at('currentPassword', 'wrongPassword');
  if (!(await passwordMatches(oldHash, form.currentPassword))) throw wrongPassword;
  const passwordHash = await hashPassword(form.password);

  await transaction(async ({ db }) => {
    // A reset made meanwhile stands.
    await lockRecord(db, 'users', caller.id);
    if ((await passwordHashOf(db, caller.id)) !== oldHash) throw wrongPassword;
    await wrongPasswords.clear(db, [caller.id]);
    await setPassword(db, {
      userId: caller.id,
      passwordHash,
      action: 'passwordChange',
      actorId: caller.id,
      keptTokenHash: caller.tokenHash,
    });
  });
  return {};
});

export const ownAccountRoutes: Route[] = [
  route(authApi.me, ({ db, caller, now }) => readMe(db, caller.id, now)),

  route(authApi.signOut, async ({ db, caller }) => {
    await db.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute();
  }),

  route(authApi.dismissNotice, async ({ db, caller, now }, { id }) => {
    await db
      .updateTable('accountNotices')
      .set({ dismissedAt: now.toISOString() })
      .where('id', '=', id)
      .where('userId', '=', caller.id)
      .execute();
  }),

  changePassword,
];

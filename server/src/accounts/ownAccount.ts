import { authApi } from '@talaan/core/accounts/api';

import { lockRecord } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { checkedRoute, route, type Route } from '../http/route';
import { setPassword } from './passwords';
import { readMe } from './queries';
import { hashPassword, passwordMatches } from './secrets';
import { wrongPasswords } from './throttles';

async function passwordHashOf(db: Db, userId: string): Promise<string> {
  const credentials = db.selectFrom('credentials').select('passwordHash').where('userId', '=', userId);
  return (await credentials.executeTakeFirstOrThrow()).passwordHash;
}

const countedTry = checkedRoute(authApi.changePassword, async ({ db, caller, now }, form) => {
  if (!(await wrongPasswords.hit(db, caller.id, now))) throw new Refusal(429, 'tooManyTries');
  return { caller, form, oldHash: await passwordHashOf(db, caller.id) };
});

// A whole class changes its passwords at once, so no connection is held while they are hashed.
const changePassword: Route = {
  ...countedTry,
  async answer(request, services, reply) {
    const { caller, form, oldHash } = await countedTry.answer(request, services, reply);
    const wrongPassword = Refusal.at('currentPassword', 'wrongPassword');
    if (!(await passwordMatches(oldHash, form.currentPassword))) throw wrongPassword;
    const passwordHash = await hashPassword(form.password);

    await services.database.write(caller.schoolId, caller.id, async (db) => {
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
  },
};

export const ownAccountRoutes: Route[] = [
  route(authApi.me, ({ db, caller, now }) => readMe(db, caller.id, now)),

  route(authApi.signOut, async ({ db, caller }) => {
    await db.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute();
  }),

  route(authApi.dismissNotice, async ({ db, caller }, { id }) => {
    await db.deleteFrom('accountNotices').where('id', '=', id).where('userId', '=', caller.id).execute();
  }),

  changePassword,
];

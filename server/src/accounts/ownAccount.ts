import { authApi } from '@talaan/core/accounts/api';

import { Refusal } from '../http/refusal';
import { route, type Route } from '../http/route';
import { setPassword } from './passwords';
import { readMe } from './queries';
import { passwordMatches } from './secrets';
import type { Caller } from './sessions';
import { wrongPasswords } from './throttles';

const changePassword = route(
  authApi.changePassword,
  async ({ db, caller }, { currentPassword, password }) => {
    const { passwordHash } = await db
      .selectFrom('credentials')
      .select('passwordHash')
      .where('userId', '=', caller.id)
      .executeTakeFirstOrThrow();
    if (!(await passwordMatches(passwordHash, currentPassword)))
      throw Refusal.at('currentPassword', 'wrongPassword');
    await wrongPasswords.clear(db, [caller.id]);
    await setPassword(db, {
      userId: caller.id,
      password,
      action: 'passwordChange',
      actorId: caller.id,
      keptTokenHash: caller.tokenHash,
    });
  },
);

export const ownAccountRoutes: Route[] = [
  route(authApi.me, ({ db, caller, now }) => readMe(db, caller.id, now)),

  route(authApi.signOut, async ({ db, caller }) => {
    await db.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute();
  }),

  route(authApi.dismissNotice, async ({ db, caller }, { id }) => {
    await db.deleteFrom('accountNotices').where('id', '=', id).where('userId', '=', caller.id).execute();
  }),

  {
    ...changePassword,
    // A try is counted before the transaction, which a wrong password rolls back.
    async admit(request, services) {
      await changePassword.admit?.(request, services);
      const { id, schoolId } = request.getDecorator<Caller>('caller');
      const counted = await services.database.read(schoolId, (db) =>
        wrongPasswords.hit(db, id, services.clock()),
      );
      if (!counted) throw new Refusal(429, 'tooManyTries');
    },
  },
];

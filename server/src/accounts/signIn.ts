import { authApi } from '@talaan/core/accounts/api';
import { idleSecondsAllowed, passwordState } from '@talaan/core/accounts/rules';
import { sql } from 'kysely';

import { Refusal } from '../http/refusal';
import { publicRoute } from '../http/route';
import { findAccount, findSchool, loginKeyOf, readMe } from './queries';
import { passwordMatches } from './secrets';
import { startSession } from './sessions';
import { accountSubject, wrongPasswords } from './throttles';

// It holds no connection while the password is hashed, which is most of its time.
export const signInRoute = publicRoute(authApi.signIn, async ({ database, clock }, form) => {
  const now = clock();
  const school = await findSchool(database, form.schoolCode);
  if (!school?.partner) throw new Refusal(403, 'notPartner');

  const subject = accountSubject({ schoolId: school.id, loginKey: loginKeyOf(form.login) });
  const [account, throttled] = await database.read(school.id, (db) =>
    Promise.all([findAccount(db, form.login), wrongPasswords.isSpent(db, subject, now)]),
  );
  if (throttled) throw new Refusal(429, 'tooManyTries');

  const matches = await passwordMatches(account?.passwordHash, form.password);
  if (!matches || !account?.active || passwordState(account, now) === 'lapsed') {
    const counted = await database.read(school.id, (db) => wrongPasswords.hit(db, subject, now));
    throw counted ? new Refusal(401, 'wrongSignIn') : new Refusal(429, 'tooManyTries');
  }

  return database.write(school.id, account.id, async (db) => {
    // Asked again, since guesses sent all at once each passed the first check.
    if (await wrongPasswords.isSpent(db, subject, now)) throw new Refusal(429, 'tooManyTries');
    await db
      .updateTable('credentials')
      .set({ firstUsedAt: sql`coalesce(first_used_at, ${now})` })
      .where('userId', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .returning('userId')
      .executeTakeFirstOrThrow(() => new Refusal(401, 'wrongSignIn'));
    const [token, user] = await Promise.all([
      startSession(db, account.id, idleSecondsAllowed(account.roles, form), now),
      readMe(db, account.id, now),
    ]);
    return { token, role: user.roles[0]!, user };
  });
});

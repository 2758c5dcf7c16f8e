import { authApi } from '@talaan/core/accounts/api';
import { normalizeResetCode, RESET_CODE_MINUTES } from '@talaan/core/accounts/rules';
import { languages, say, type Phrase } from '@talaan/core/common/phrases';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { publicRoute } from '../http/route';
import type { Services } from '../services';
import { setPassword } from './passwords';
import { findAccount, findSchool, loginKeyOf } from './queries';
import { digest, hashPassword, newResetCode } from './secrets';
import { accountSubject, dailyResetCodes, hourlyResetCodes, wrongResetCodes } from './throttles';

const letter: Phrase = [
  'Your code to reset the Talaan password of {{login}} at {{school}} is:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. If you didn’t ask for it, ignore this message.',
  'Ito ang code para i-reset ang password sa Talaan ni {{login}} sa {{school}}:\n\n{{code}}\n\nIsang beses lang ito magagamit, sa loob ng {{minutes}} minuto. Kung hindi mo ito hiningi, huwag itong pansinin.',
];

const hashOf = (code: string) => digest(normalizeResetCode(code));

function findResettable(db: Db, userId: string) {
  return db
    .selectFrom('users')
    .innerJoin('schools', 'schools.id', 'users.schoolId')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select(['login', 'email', 'schools.name as school'])
    .where('users.id', '=', userId)
    .where(sql<boolean>`active and partner`)
    .forNoKeyUpdate('users')
    .executeTakeFirst();
}

/** The code is made here, as it is sent, so that the job queue never holds one. */
export async function sendResetCode(
  { database, mailer, clock }: Services,
  { schoolId, userId }: { schoolId: string; userId: string },
): Promise<void> {
  const code = newResetCode();
  const mail = await database.write(schoolId, null, async (db) => {
    const account = await findResettable(db, userId);
    if (!account?.email) return undefined;
    const expiresAt = addMinutes(clock(), RESET_CODE_MINUTES).toISOString();
    await db
      .insertInto('resetCodes')
      .values({ userId, codeHash: hashOf(code), expiresAt })
      .execute();
    const values = { login: account.login, school: account.school, code, minutes: RESET_CODE_MINUTES };
    const text = languages.map((language) => say(letter, language, values)).join('\n\n---\n\n');
    return { to: account.email, subject: 'Your Talaan reset code', text };
  });
  if (mail) await mailer.send(mail);
}

export const resetRoutes = [
  publicRoute(authApi.requestReset, async ({ database, jobs, clock }, { schoolCode, login }) => {
    const school = await findSchool(database, schoolCode);
    if (!school?.partner) return {};
    const subject = accountSubject({ schoolId: school.id, loginKey: loginKeyOf(login) });
    const account = await database.write(school.id, null, async (db) => {
      const now = clock();
      const allowed =
        (await hourlyResetCodes.hit(db, subject, now)) && (await dailyResetCodes.hit(db, subject, now));
      return allowed ? findAccount(db, login) : undefined;
    });
    if (account) await jobs.add('sendResetCode', { schoolId: school.id, userId: account.id });
    return {};
  }),

  publicRoute(authApi.confirmReset, async ({ database, clock }, { code, password }, { ip }) => {
    const now = clock();
    const codeHash = hashOf(code);
    const holder = await database.write(null, null, async (db) => {
      if (await wrongResetCodes.isSpent(db, ip, now)) throw new Refusal(429, 'tooManyTries');
      await sql`select set_config('app.reset_code', ${codeHash}, true)`.execute(db);
      const found = await db
        .selectFrom('resetCodes')
        .select(['schoolId', 'userId'])
        .where('codeHash', '=', codeHash)
        .where('expiresAt', '>', now.toISOString())
        .executeTakeFirst();
      if (!found) await wrongResetCodes.hit(db, ip, now);
      return found;
    });
    if (!holder) throw Refusal.at('code', 'wrongResetCode');

    const { schoolId, userId } = holder;
    const passwordHash = await hashPassword(password);
    await database.write(schoolId, userId, async (db) => {
      const account = await findResettable(db, userId);
      const spent = await db.deleteFrom('resetCodes').where('codeHash', '=', codeHash).executeTakeFirst();
      if (!account || !spent.numDeletedRows) throw Refusal.at('code', 'wrongResetCode');
      await setPassword(db, { userId, passwordHash, action: 'passwordReset', actorId: userId });
    });
    return {};
  }),
];

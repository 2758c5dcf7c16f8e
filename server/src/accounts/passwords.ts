import type { IssuedLogin } from '@talaan/core/accounts/api';
import type { AuditAction } from '@talaan/core/audit/api';

import { logEvents } from '../audit/log';
import { lockRecord } from '../db/records';
import type { Db } from '../db/tables';
import { dropResetCodes, leaveNotices, restoreNotices, type Actor } from './queries';
import { hashPassword, newPassword } from './secrets';
import { accountSubject, wrongPasswords } from './throttles';

interface PasswordChange {
  userId: string;
  passwordHash: string;
  action: AuditAction;
  actorId: string | null;
  /** Set when the school chose the password. */
  issuedAt?: Date;
  /** The one session that stays signed in. */
  keptTokenHash?: string;
}

export async function setPassword(db: Db, change: PasswordChange) {
  const { userId, action, actorId, keptTokenHash = '' } = change;
  const credentials = {
    passwordHash: change.passwordHash,
    issuedAt: change.issuedAt?.toISOString() ?? null,
    firstUsedAt: null,
  };
  const user = await lockRecord(db, 'users', userId);
  // First, so that a sign-in with the old password either finishes before the sessions go, or fails.
  await db
    .insertInto('credentials')
    .values({ userId, ...credentials })
    .onConflict((conflict) => conflict.columns(['schoolId', 'userId']).doUpdateSet(credentials))
    .execute();
  await Promise.all([
    db.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '<>', keptTokenHash).execute(),
    dropResetCodes(db, [userId]),
    restoreNotices(db, userId),
    wrongPasswords.clear(db, [accountSubject(user)]),
    logEvents(db, [
      {
        actorId,
        action,
        kind: 'users',
        recordId: userId,
        studentId: user.studentId,
        newValues: { login: user.login },
      },
    ]),
  ]);
  return user;
}

export async function newHashedPassword() {
  const password = newPassword();
  return { password, passwordHash: await hashPassword(password) };
}

/** Gives an account a random password. If it had one before, its user is told who replaced it. */
export async function issuePassword(
  db: Db,
  userId: string,
  by: Actor,
  now: Date,
  prepared?: Awaited<ReturnType<typeof newHashedPassword>>,
): Promise<IssuedLogin> {
  const hadOne = await db
    .selectFrom('credentials')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const { password, passwordHash } = prepared ?? (await newHashedPassword());
  const action = hadOne ? 'passwordReset' : 'passwordIssue';
  const { name, login } = await setPassword(db, {
    userId,
    passwordHash,
    action,
    actorId: by?.id ?? null,
    issuedAt: now,
  });
  if (hadOne) await leaveNotices(db, [userId], 'passwordReset', by);
  return { name, login, password };
}

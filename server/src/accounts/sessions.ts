import { randomBytes } from 'node:crypto';

import type { Role } from '@talaan/core/accounts/permissions';
import { passwordState, type PasswordState } from '@talaan/core/accounts/rules';
import { sql } from 'kysely';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { digest } from './secrets';

export interface Caller {
  id: string;
  name: string;
  roles: Role[];
  studentId: string | null;
  passwordState: PasswordState;
  tokenHash: string;
  schoolId: string;
  timeZone: string;
  activeYearId: string | null;
}

export interface Token {
  schoolId: string;
  tokenHash: string;
}

// A token starts with its school's id, so that it is looked up under that school's row-level security.
const bearer = /^Bearer ([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.([\w-]{43})$/;

export function readToken(authorization = ''): Token {
  const [, schoolId, secret] = bearer.exec(authorization) ?? [];
  if (!schoolId || !secret) throw new Refusal(401, 'signedOut');
  return { schoolId, tokenHash: digest(secret) };
}

export async function startSession(db: Db, userId: string, idleSeconds: number, now: Date): Promise<string> {
  const secret = randomBytes(32).toString('base64url');
  const { schoolId } = await db
    .insertInto('sessions')
    .values({ tokenHash: digest(secret), userId, idleSeconds, lastSeenAt: now.toISOString() })
    .returning('schoolId')
    .executeTakeFirstOrThrow();
  return `${schoolId}.${secret}`;
}

export const sessionEnd = sql<string>`last_seen_at + idle_seconds * interval '1 second'`;

const noteActivity = prepared<{ tokenHash: string; now: string }>()((db, arg) =>
  db
    .updateTable('sessions')
    .set({ lastSeenAt: arg('now') })
    .where('tokenHash', '=', arg('tokenHash'))
    // The request needn't wait for this note to reach the disk.
    .returning(sql`set_config('synchronous_commit', 'off', true)`.as('unhurried')),
);

const findCaller = prepared<{ tokenHash: string; now: string }>()((db, arg) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .innerJoin('schools', 'schools.id', 'sessions.schoolId')
    .select(['users.id', 'users.name', 'roles', 'studentId', 'issuedAt', 'firstUsedAt', 'timeZone'])
    .select(sql<boolean>`last_seen_at + interval '1 minute' < ${arg('now')}`.as('wasAway'))
    .select((eb) =>
      eb
        .selectFrom('schoolYears')
        .select('schoolYears.id')
        .where(sql<boolean>`school_years.active`)
        .as('activeYearId'),
    )
    .where('tokenHash', '=', arg('tokenHash'))
    .where(sessionEnd, '>', arg('now'))
    .where(sql<boolean>`users.active and schools.partner`),
);

/** Runs `work` for the token's owner. Their activity is noted once a minute, in the round trip of its first query. */
export async function withCaller<Result>(
  db: Db,
  token: Token,
  { now, attended = true }: { now: Date; attended?: boolean },
  work: (caller: Caller) => Promise<Result>,
): Promise<Result> {
  const session = { tokenHash: token.tokenHash, now: now.toISOString() };
  const [found] = await findCaller(db, session);
  if (!found) throw new Refusal(401, 'signedOut');
  const caller = Object.assign(found, token, { passwordState: passwordState(found, now) });
  const [, result] = await Promise.all([
    attended && found.wasAway && noteActivity(db, session),
    work(caller),
  ]);
  return result;
}

import { RESET_CODES_PER_DAY, RESET_CODES_PER_HOUR } from '@talaan/core/accounts/rules';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { digest } from './secrets';

/** Allows each subject `limit` hits in any `minutes`, counted across every server process. */
function throttle(name: string, limit: number, minutes: number) {
  // What people type as a login is sometimes their password.
  const keyOf = (subject: string) => digest(`${name} ${subject}`);
  const recentHits = (now: Date) =>
    sql`array(select hit from unnest(throttles.hits) as hit where hit > ${addMinutes(now, -minutes)})`;

  return {
    /** Counts a hit. False if the subject had none left. */
    async hit(db: Db, subject: string, now: Date): Promise<boolean> {
      const { numAffectedRows } = await sql`
        insert into throttles values (${keyOf(subject)}, array[${now}::timestamptz], ${addMinutes(now, minutes)})
        on conflict (key) do update set hits = ${recentHits(now)} || excluded.hits, expires_at = excluded.expires_at
        where cardinality(${recentHits(now)}) < ${limit}`.execute(db);
      return numAffectedRows === 1n;
    },
    async isSpent(db: Db, subject: string, now: Date): Promise<boolean> {
      const { rows } = await sql`
        select from throttles where key = ${keyOf(subject)} and cardinality(${recentHits(now)}) >= ${limit}`.execute(
        db,
      );
      return rows.length > 0;
    },
    async clear(db: Db, subjects: string[]): Promise<void> {
      await sql`delete from throttles where key = any (${subjects.map(keyOf)})`.execute(db);
    },
  };
}

export const accountSubject = (account: { schoolId: string; loginKey: string }) =>
  `${account.schoolId} ${account.loginKey}`;

export const wrongPasswords = throttle('wrong passwords', 10, 15);
export const hourlyResetCodes = throttle('hourly reset codes', RESET_CODES_PER_HOUR, 60);
export const dailyResetCodes = throttle('daily reset codes', RESET_CODES_PER_DAY, 24 * 60);
/** By address, which a whole campus shares. */
export const wrongResetCodes = throttle('wrong reset codes', 50, 15);

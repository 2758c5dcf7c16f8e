import { availableParallelism } from 'node:os';

import { may } from '@talaan/core/accounts/permissions';
import { passwordState } from '@talaan/core/accounts/rules';
import { slipsApi, type WaitingGroup } from '@talaan/core/imports/api';
import { importWordsIn } from '@talaan/core/imports/words';
import { sql } from 'kysely';
import PQueue from 'p-queue';

import { issuePassword, newHashedPassword } from '../accounts/passwords';
import { fileRoute } from '../http/fileRoute';
import { route, type Call } from '../http/route';
import { slowRoute } from '../http/slowRoute';
import { rosterOrder } from '../students/queries';
import { inWorker } from '../workers';

// Hashes share Node's four background threads with sign-ins, which always keep half of them and of the cores.
const hashing = new PQueue({ concurrency: availableParallelism() < 4 ? 1 : 2 });

/** The active accounts in the caller's care that nobody has signed in to since their last password was issued. */
function unusedAccounts({ db, caller }: Call) {
  return db
    .selectFrom('users')
    .leftJoin('credentials', 'credentials.userId', 'users.id')
    .select('users.id')
    .where(
      sql<boolean>`users.active and (user_id is null or (issued_at is not null and first_used_at is null))`,
    )
    .$if(!may(caller.roles, 'accounts.write'), (query) => query.where('users.studentId', 'is not', null));
}

async function readWaiting(call: Call): Promise<WaitingGroup[]> {
  const accounts = await unusedAccounts(call)
    .leftJoin('students', 'students.id', 'users.studentId')
    .leftJoin('enrollments', (join) =>
      join.onRef('enrollments.studentId', '=', 'users.studentId').on('enrollments.yearId', '=', call.yearId),
    )
    .leftJoin('sections', 'sections.id', 'enrollments.sectionId')
    .select(['issuedAt', 'users.studentId', 'sectionId', 'gradeLevel', 'sections.name as sectionName'])
    // Those who left, or belong to other years, get no slip.
    .where(
      sql<boolean>`(enrollments.status = 'enrolled'
        or not exists (select from enrollments ever where ever.student_id = users.student_id))`,
    )
    .orderBy('gradeLevel')
    .orderBy('sections.name')
    .orderBy(rosterOrder)
    .orderBy('users.name')
    .execute();

  const groups = new Map<string, WaitingGroup>();
  for (const { id, issuedAt, studentId, sectionId, gradeLevel, sectionName } of accounts) {
    const key = sectionId ?? (studentId ? 'unplaced' : 'staff');
    const placement = gradeLevel && sectionName ? { gradeLevel, sectionName } : null;
    const group = groups.get(key) ?? { key, placement, withoutPassword: [], withUnusedPassword: [] };
    const hasOne = passwordState({ issuedAt, firstUsedAt: null }, call.now) === 'issued';
    group[hasOne ? 'withUnusedPassword' : 'withoutPassword'].push(id);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export const slipRoutes = [
  route(slipsApi.waiting, readWaiting),

  slowRoute(slipsApi.issue, async ({ transaction }, { accountIds }) => {
    const ids = [...new Set(accountIds)];
    const passwords = await hashing.addAll(ids.map(() => newHashedPassword));
    return transaction(async (call) => {
      const { db, caller, now } = call;
      // Held first, so that a first sign-in at this moment is either seen or refused.
      await db
        .selectFrom('users')
        .select('id')
        .where('id', 'in', ids)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      await db
        .selectFrom('credentials')
        .select('userId')
        .where('userId', 'in', ids)
        .forNoKeyUpdate()
        .execute();
      const unused = await unusedAccounts(call).where('users.id', 'in', ids).execute();

      const issued = [];
      for (const [index, id] of ids.entries()) {
        if (unused.some((account) => account.id === id))
          issued.push(await issuePassword(db, id, caller, now, passwords[index]));
      }
      return issued;
    });
  }),

  fileRoute(slipsApi.print, async ({ db, caller, language }, { address, slips }) => {
    const school = await db
      .selectFrom('schools')
      .select(['name', 'code'])
      .where('id', '=', caller.schoolId)
      .executeTakeFirstOrThrow();
    const groups = new Set(slips.map(({ group }) => group));
    return {
      name: [importWordsIn(language)('slips'), groups.size === 1 ? slips[0]!.group : school.code].join(' - '),
      write: () => inWorker('writeSlips', { school, address, slips, language }),
    };
  }),
];

import { libraryGlanceOf, withDaysOverdue } from '@talaan/core/library/rules';
import { sql, type Expression } from 'kysely';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { inYear } from '../school/inYear';
import { identityOf } from '../students/queries';

const findLoans = prepared<{ studentId: string; yearId: string | null }>()((db, arg) =>
  db
    .selectFrom('loans')
    .select(['id', 'version', 'studentId', 'accessionNo', 'bookTitle', 'borrowedAt', 'dueAt', 'returnedAt'])
    .where('studentId', '=', arg('studentId'))
    .where(sql<boolean>`(returned_at is null or ${inYear('borrowedAt', arg('yearId'))})`)
    .orderBy(sql`returned_at desc nulls first, due_at, accession_no`),
);

export async function readLoans({ db, yearId, today }: Call, studentId: string) {
  return withDaysOverdue(await findLoans(db, { studentId, yearId }), today);
}

const findOpenLoans = prepared<{ studentId: string }>()((db, arg) =>
  db
    .selectFrom('loans')
    .select(['dueAt', 'returnedAt'])
    .where('studentId', '=', arg('studentId'))
    .where('returnedAt', 'is', null),
);

export async function readLibraryGlance({ db, today }: Call, studentId: string) {
  return libraryGlanceOf(await findOpenLoans(db, { studentId }), today);
}

export async function readLoansWithStudents({ db, yearId, today }: Call, which: Expression<boolean>) {
  const loans = await db
    .selectFrom('loans')
    .selectAll()
    .select(identityOf(db, 'loans.studentId', yearId))
    .where(which)
    .orderBy('dueAt')
    .orderBy('accessionNo')
    .execute();
  return withDaysOverdue(loans, today);
}

export function findLastTitle(db: Db, accessionNo: string) {
  return db
    .selectFrom('loans')
    .select('bookTitle')
    .where('accessionNo', '=', accessionNo)
    .orderBy(sql`borrowed_at desc, returned_at desc nulls first`)
    .limit(1)
    .executeTakeFirst();
}

export function lockOpenLoan(db: Db, accessionNo: string) {
  return db
    .selectFrom('loans')
    .select(['id', 'dueAt'])
    .where('accessionNo', '=', accessionNo)
    .where('returnedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => Refusal.at('accessionNo', 'notOnLoan'));
}

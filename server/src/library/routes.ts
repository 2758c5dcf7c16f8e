import { libraryApi, loansApi, type LoanFields } from '@talaan/core/library/api';
import { sql } from 'kysely';

import { updateRecord } from '../db/records';
import { refuseFuture, refusePast } from '../http/days';
import { studentInReach } from '../http/reach';
import { recordRoutes } from '../http/recordRoutes';
import { Refusal } from '../http/refusal';
import { route, type Area, type Call } from '../http/route';
import { findLastTitle, lockOpenLoan, readLoans, readLoansWithStudents } from './queries';

async function changeLoan(call: Call, id: string, change: Partial<LoanFields>) {
  await updateRecord(call.db, 'loans', id, change);
  const [loan] = await readLoansWithStudents(call, sql`id = ${id}`);
  return loan!;
}

export const libraryArea: Area = {
  routes: [
    route(libraryApi.loans, async (call, { studentId }) =>
      readLoans(call, await studentInReach(call, studentId)),
    ),

    route(libraryApi.overdue, (call) =>
      readLoansWithStudents(call, sql`returned_at is null and due_at < ${call.today}`),
    ),

    route(
      libraryApi.title,
      async ({ db }, { accessionNo }) => (await findLastTitle(db, accessionNo)) ?? { bookTitle: null },
    ),

    route(libraryApi.renew, async (call, { accessionNo, dueAt }) => {
      refusePast(call, { dueAt }, 'dueAt');
      const loan = await lockOpenLoan(call.db, accessionNo);
      if (dueAt < loan.dueAt) throw Refusal.at('dueAt', 'dueLater');
      return changeLoan(call, loan.id, { dueAt });
    }),

    route(libraryApi.takeBack, async (call, { accessionNo }) => {
      const loan = await lockOpenLoan(call.db, accessionNo);
      return changeLoan(call, loan.id, { returnedAt: call.today });
    }),

    route(loansApi.read, ({ db }, { id }) =>
      db.selectFrom('loans').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
    ),

    ...recordRoutes(loansApi, 'loans', {
      async prepare(call, loan) {
        refuseFuture(call, loan, 'borrowedAt');
        refuseFuture(call, loan, 'returnedAt');
        return loan;
      },
    }),
  ],
  unique: { loans_open_key: ['accessionNo', 'alreadyOnLoan'] },
};

import { say } from '@talaan/core/common/phrases';
import { feeWords } from '@talaan/core/fees/words';
import { sql } from 'kysely';

import { insertMany } from '../db/bulk';
import { deleteRecord, updateRecord } from '../db/records';
import type { Db } from '../db/tables';
import type { Call } from '../http/route';
import { issueInvoices } from './invoices';
import { holdBooks, keepMovesFunded } from './ledgers';

interface OpeningBalance {
  studentId: string;
  /** In centavos: above zero if owed, below zero for a credit. */
  amount: number;
}

/** The opening balances that these students have in a year. */
export async function readOpeningBalances(db: Db, yearId: string, studentIds: string[]) {
  const { rows } = await sql<OpeningBalance & { id: string; dueDate: string }>`
    select id, student_id, amount::int, installments[1] ->> 'dueDate' as due_date
    from invoices where year_id = ${yearId} and is_opening and student_id = any (${studentIds})
    union all
    select id, student_id, -amount, moved_on::text
    from credit_moves where to_year_id = ${yearId} and from_year_id is null and student_id = any (${studentIds})`.execute(
    db,
  );
  return new Map(rows.map((row) => [row.studentId, row]));
}

/**
 * Sets what students owed, or had in credit, when the school came to Talaan. A student has one in a year, so a new
 * amount replaces the old, and zero removes it. A debt is an invoice that is due today. A credit is no collection.
 */
export async function saveOpeningBalances(
  { db, today, language }: Pick<Call, 'db' | 'today' | 'language'>,
  yearId: string,
  balances: OpeningBalance[],
): Promise<void> {
  await holdBooks(db);
  const stored = await readOpeningBalances(
    db,
    yearId,
    balances.map(({ studentId }) => studentId),
  );
  const invoice = {
    yearId,
    description: say(feeWords.openingBalance, language),
    issuedOn: today,
    isOpening: true,
  };
  const debts = [];
  const credits = [];
  const replaced = [];

  for (const [studentId, amount] of new Map(balances.map((one) => [one.studentId, one.amount]))) {
    const old = stored.get(studentId);
    if (old?.amount === amount) continue;
    if (old) replaced.push(old);
    if (old && old.amount > 0 && amount > 0) {
      // The invoice stays, since payments may name it.
      await updateRecord(db, 'invoices', old.id, {
        amount,
        installments: [{ dueDate: old.dueDate, amount }],
      });
      continue;
    }
    if (old) await deleteRecord(db, old.amount > 0 ? 'invoices' : 'creditMoves', old.id);
    if (amount > 0) debts.push({ ...invoice, studentId, amount, installments: [{ dueDate: today, amount }] });
    if (amount < 0) credits.push({ studentId, toYearId: yearId, amount: -amount, movedOn: today });
  }
  await issueInvoices(db, debts);
  await insertMany(db, 'creditMoves', credits).execute();
  for (const old of replaced) await keepMovesFunded({ db }, old);
}

import type { FeesGlance } from '@talaan/core/fees/api';
import type { Installment } from '@talaan/core/fees/records';
import { fundsOf, settle, type Ledger } from '@talaan/core/fees/rules';
import { sql } from 'kysely';

import { prepared } from '../db/prepared';
import { takeTurn } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';

export type LedgerEntry =
  | [kind: 'invoices', id: string, amount: number, installments: Installment[]]
  | [kind: Exclude<keyof Ledger, 'invoices'>, invoiceId: string | null, amount: number, none: null];

export function ledgerOf(entries: LedgerEntry[] = []): Ledger {
  const ledger: Ledger = { invoices: [], payments: [], adjustments: [], moved: 0 };
  for (const [kind, invoiceId, amount, installments] of entries) {
    if (kind === 'invoices') ledger.invoices.push({ id: invoiceId, amount, installments });
    else if (kind === 'moved') ledger.moved += amount;
    else ledger[kind].push({ invoiceId, amount });
  }
  return ledger;
}

const findYears = prepared<{ studentId: string; yearId: string | null }>()((db, arg) =>
  db
    .selectFrom('yearLedgers')
    .select(['yearId', 'balance'])
    .select(sql<LedgerEntry[]>`case year_id when ${arg('yearId')} then entries else '[]' end`.as('entries'))
    .where('studentId', '=', arg('studentId')),
);

export async function readFeesGlance(
  db: Db,
  studentId: string,
  yearId: string | null,
  today: string,
): Promise<FeesGlance> {
  const years = await findYears(db, { studentId, yearId });
  const chosen = years.find((year) => year.yearId === yearId);
  const { balance, invoiced, overdue, nextDue } = settle(ledgerOf(chosen?.entries), today);
  const otherYears = years
    .filter((year) => year !== chosen && year.balance !== 0)
    .map((year) => ({ yearId: year.yearId, balance: year.balance }));
  return { balance, invoiced, overdue, nextDue, otherYears };
}

/** A student's balance in every year of the school, oldest first. */
export const readYearBalances = prepared<{ studentId: string }>()((db, arg) =>
  db
    .selectFrom('schoolYears')
    .leftJoin('yearLedgers', (join) => join.onRef('yearId', '=', 'id').on('studentId', '=', arg('studentId')))
    .select(['id as yearId', sql<number>`coalesce(balance, 0)`.as('balance')])
    .orderBy('startsOn'),
);

/** A school's cashiers take turns, so the numbers and balances that one has read stay true until it commits. */
export const holdBooks = (db: Db) => takeTurn(db, 'fees');

/** Refuses a change that took away money which had already gone to another year as a credit. */
export async function keepMovesFunded(
  { db }: { db: Db },
  { studentId }: { studentId: string },
): Promise<void> {
  await holdBooks(db);
  const years = await db
    .selectFrom('yearLedgers')
    .select('entries')
    .where('studentId', '=', studentId)
    .execute();
  if (years.some(({ entries }) => fundsOf(ledgerOf(entries)) < 0)) throw new Refusal(409, 'creditWasMoved');
}

import type { FeesGlance } from '@talaan/core/fees/api';
import type { Installment } from '@talaan/core/fees/records';
import { fundsOf, settle, type Ledger } from '@talaan/core/fees/rules';
import { sql } from 'kysely';

import { prepared } from '../db/prepared';
import { takeTurn } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';

type Entry =
  | [yearId: string, kind: 'invoices', id: string, amount: number, installments: Installment[]]
  | [
      yearId: string,
      kind: Exclude<keyof Ledger, 'invoices'>,
      invoiceId: string | null,
      amount: number,
      none: null,
    ];

const packedEntries = sql`coalesce(json_agg(json_build_array(year_id, kind, invoice_id, amount, installments)), '[]')`;
const emptyLedger = (): Ledger => ({ invoices: [], payments: [], adjustments: [], moved: 0 });

function ledgersByYear(entries: Entry[]): Map<string, Ledger> {
  const ledgers = new Map<string, Ledger>();
  for (const [yearId, kind, invoiceId, amount, installments] of entries) {
    const ledger = ledgers.get(yearId) ?? emptyLedger();
    ledgers.set(yearId, ledger);
    if (kind === 'invoices') ledger.invoices.push({ id: invoiceId, amount, installments });
    else if (kind === 'moved') ledger.moved += amount;
    else ledger[kind].push({ invoiceId, amount });
  }
  return ledgers;
}

const findEntries = prepared<{ studentId: string }>()(
  (_db, arg) => sql<{ entries: Entry[] }>`
    select ${packedEntries} as entries from fee_entries where student_id = ${arg('studentId')}`,
);

async function readLedgers(db: Db, studentId: string): Promise<Map<string, Ledger>> {
  const [found] = await findEntries(db, { studentId });
  return ledgersByYear(found!.entries);
}

/** The ledgers of every student who has any, by student and then by year. */
export async function readAllLedgers(db: Db): Promise<Map<string, Map<string, Ledger>>> {
  const { rows } = await sql<{ studentId: string; entries: Entry[] }>`
    select student_id, ${packedEntries} as entries from fee_entries group by student_id`.execute(db);
  return new Map(rows.map(({ studentId, entries }) => [studentId, ledgersByYear(entries)]));
}

export async function readFeesGlance(
  db: Db,
  studentId: string,
  yearId: string | null,
  today: string,
): Promise<FeesGlance> {
  const ledgers = await readLedgers(db, studentId);
  const { balance, invoiced, overdue, nextDue } = settle(ledgers.get(yearId ?? '') ?? emptyLedger(), today);
  const otherYears = [...ledgers]
    .filter(([id]) => id !== yearId)
    .map(([id, ledger]) => ({ yearId: id, balance: settle(ledger, today).balance }))
    .filter((other) => other.balance !== 0);
  return { balance, invoiced, overdue, nextDue, otherYears };
}

/** A student's balance in every year of the school, oldest first. */
export const readYearBalances = prepared<{ studentId: string }>()((db, arg) =>
  db
    .selectFrom('schoolYears')
    .leftJoin('yearBalances', (join) =>
      join.onRef('yearId', '=', 'id').on('studentId', '=', arg('studentId')),
    )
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
  const ledgers = [...(await readLedgers(db, studentId)).values()];
  if (ledgers.some((ledger) => fundsOf(ledger) < 0)) throw new Refusal(409, 'creditWasMoved');
}

import type { FeeAccount } from '@talaan/core/fees/api';
import { accountOf } from '@talaan/core/fees/rules';
import { sql, type Expression } from 'kysely';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

const list = (rows: Expression<unknown>) => sql`(select coalesce(json_agg(one), '[]') from (${rows}) as one)`;

/** `FeeRecords` as JSON text, which no plugin walks through. One statement sees one state of the books. */
function recordsOf(studentId: Expression<string>, yearId: Expression<string | null>) {
  const inYear = sql`student_id = ${studentId} and year_id = ${yearId}`;
  return sql<string>`(select row_to_json(records)::text from (select
    ${list(sql`
      select id, version, number, description, amount, issued_on as "issuedOn", installments
      from invoices where ${inYear} order by issued_on, number`)} as invoices,
    ${list(sql`
      select p.id, receipt_no as "receiptNo", paid_on as "paidOn", method,
        s.invoice_id as "invoiceId", s.amount, p.amount as "receiptTotal"
      from payment_shares s join payments p on p.id = s.payment_id
      where s.student_id = ${studentId} and s.year_id = ${yearId}
      order by paid_on desc, recorded_at desc, receipt_no desc`)} as payments,
    ${list(sql`
      select id, version, kind, label, amount, invoice_id as "invoiceId"
      from adjustments where ${inYear} order by label, id`)} as adjustments,
    ${list(sql`
      select id, version, amount, from_year_id as "fromYearId", to_year_id as "toYearId", moved_on as "movedOn"
      from credit_moves where student_id = ${studentId} and ${yearId} in (from_year_id, to_year_id)
      order by moved_on desc, id`)} as "creditMoves",
    ${list(sql`
      select id, version, amount, promised_date as "promisedDate", reason, status
      from promissory_notes where ${inYear} order by promised_date desc, id`)} as notes,
    ${list(sql`
      select year_id as "yearId", balance from year_ledgers
      where student_id = ${studentId} and year_id <> ${yearId} and balance <> 0`)} as "otherYears"
  ) as records)`;
}

const findRecords = prepared<{ studentId: string; yearId: string | null }>()(
  (_db, arg) => sql<{ records: string }>`select ${recordsOf(arg('studentId'), arg('yearId'))} as records`,
);

export async function readFeeAccount(
  db: Db,
  studentId: string,
  yearId: string | null,
  today: string,
): Promise<FeeAccount> {
  const [found] = await findRecords(db, { studentId, yearId });
  return accountOf(JSON.parse(found!.records), yearId, today);
}

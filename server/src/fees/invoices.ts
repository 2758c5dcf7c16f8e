import type { Insertable } from 'kysely';

import { insertMany } from '../db/bulk';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../http/refusal';
import { issueNumbers } from './serialNumbers';

/** Numbers and stores any number of invoices. The caller holds the books. */
export async function issueInvoices(db: Db, invoices: Omit<Insertable<Tables['invoices']>, 'number'>[]) {
  const numbers = await issueNumbers(db, 'invoices', invoices.length);
  const numbered = invoices.map((invoice, index) => ({ ...invoice, number: numbers[index]! }));
  await insertMany(db, 'invoices', numbered).execute();
}

/** Refuses an invoice that isn't this student's. */
export async function yearOfInvoice(db: Db, studentId: string, invoiceId: string): Promise<string> {
  const { yearId } = await db
    .selectFrom('invoices')
    .select('yearId')
    .where('id', '=', invoiceId)
    .where('studentId', '=', studentId)
    .executeTakeFirstOrThrow(() => Refusal.at('invoiceId', 'notTheirInvoice'));
  return yearId;
}

import * as z from 'zod';

import { endpoint, noInput } from '../api/endpoint';
import { date, studentYearFilter, yearFilter } from '../common/fields';
import { placement } from '../school/api';
import { studentIdentity } from '../students/api';
import { adjustmentKinds, noteStatuses, paymentMethods, receipt } from './records';

const centavos = z.int();
const stored = z.object({ id: z.string(), version: z.int(), amount: centavos });
const dueStatus = z.enum(['pending', 'paid', 'overdue']);

export const feesGlance = z.object({
  balance: centavos.describe('In centavos, as every amount is. Negative for a credit.'),
  invoiced: centavos,
  overdue: centavos,
  nextDue: z.object({ dueDate: z.string(), amount: centavos }).nullable().describe('Today or later'),
  otherYears: z
    .array(z.object({ yearId: z.string(), balance: centavos }))
    .describe('The other years that are left owing or in credit'),
});
export type FeesGlance = z.infer<typeof feesGlance>;

const installmentStanding = z.object({
  seq: z.int(),
  dueDate: z.string(),
  amount: centavos,
  due: centavos.describe('The amount less the adjustments tied to the invoice'),
  left: centavos,
  status: dueStatus,
});
export type InstallmentStanding = z.infer<typeof installmentStanding>;

const invoice = stored.extend({
  number: z.string(),
  description: z.string(),
  issuedOn: z.string(),
  dueDate: z.string().describe('That of the last installment'),
  left: centavos,
  status: dueStatus,
  installments: z.array(installmentStanding),
});
export type Invoice = z.infer<typeof invoice>;

const note = stored.extend({ promisedDate: z.string(), reason: z.string(), status: z.enum(noteStatuses) });

const feeAccount = feesGlance.extend({
  paid: centavos,
  adjusted: centavos,
  moved: centavos.describe('Credit moved into the year, less credit moved out'),
  invoices: z.array(invoice),
  payments: z.array(
    z.object({
      id: z.string(),
      receiptNo: z.string(),
      paidOn: z.string(),
      method: z.enum(paymentMethods),
      invoiceId: z.string().nullable(),
      amount: centavos.describe('This year’s share of the receipt'),
      receiptTotal: centavos,
    }),
  ),
  adjustments: z.array(
    stored.extend({ kind: z.enum(adjustmentKinds), label: z.string(), invoiceId: z.string().nullable() }),
  ),
  creditMoves: z.array(
    stored.extend({ fromYearId: z.string().nullable(), toYearId: z.string(), movedOn: z.string() }),
  ),
  notes: z.array(note),
});
export type FeeAccount = z.infer<typeof feeAccount>;

const takings = z.object({
  total: centavos,
  count: z.int(),
  byMethod: z.record(z.enum(paymentMethods), centavos),
});
export type Takings = z.infer<typeof takings>;

const collections = takings.extend({
  date: z.string(),
  cashiers: z.array(takings.extend({ id: z.string(), name: z.string() })),
  receipts: z
    .array(receipt.omit({ shares: true }).extend({ student: studentIdentity }))
    .describe('In the order taken. Voided ones are listed, and count in no total.'),
});
export type Collections = z.infer<typeof collections>;

const owed = z.object({
  overdue: centavos,
  earlier: centavos.describe('What earlier years leave overdue'),
});

const arrears = owed.extend({
  sections: z.array(
    owed.extend({
      placement: placement.nullable().describe('Null for students with no section in the year'),
      students: z.array(
        owed.extend({ student: studentIdentity, overdueSince: z.string().nullable(), balance: centavos }),
      ),
    }),
  ),
});
export type Arrears = z.infer<typeof arrears>;

const openNote = note.extend({
  yearId: z.string(),
  student: studentIdentity,
  balance: centavos.describe('The student’s, in the note’s year'),
  timing: z.enum(['past', 'today', 'soon', 'later']).describe('Soon is within 7 days'),
});
export type OpenNote = z.infer<typeof openNote>;

export const feesApi = {
  account: endpoint('GET', '/fees', {
    summary: 'A student’s balance, invoices, installments, payments, adjustments and promissory notes',
    needs: 'fees.read',
    input: studentYearFilter,
    reply: feeAccount,
  }),
  collections: endpoint('GET', '/fees/collections', {
    summary: 'A day’s collections by cashier and method',
    needs: 'fees.readReports',
    input: z.object({ date: date.optional().describe('Today by default') }),
    reply: collections,
  }),
  arrears: endpoint('GET', '/fees/arrears', {
    summary: 'What is overdue, by section and student',
    needs: 'fees.readReports',
    input: yearFilter,
    reply: arrears,
  }),
  openNotes: endpoint('GET', '/promissory-notes', {
    summary: 'Pending and approved promissory notes of every year, earliest promise first',
    needs: 'fees.readReports',
    input: noInput,
    reply: z.array(openNote),
  }),
};

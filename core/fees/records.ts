import * as z from 'zod';

import { endpoint, noInput } from '../api/endpoint';
import { recordEndpoints, saved } from '../api/records';
import { date, failsWith, id, instant, optional, reason, text, version, wholeNumber } from '../common/fields';
import { sumOf } from '../common/numbers';

export const MOST_CENTAVOS = 1_000_000_000;
export const MOST_INSTALLMENTS = 36;

export const paymentMethods = ['cash', 'bank', 'online'] as const;
export const adjustmentKinds = ['subsidy', 'discount'] as const;
export const noteStatuses = ['pending', 'approved', 'settled', 'defaulted'] as const;

const needs = 'fees.write';
const amount = wholeNumber(1, MOST_CENTAVOS, 'badAmount').describe('In centavos: 125050 is ₱1,250.50');
const serialNumber = optional(text(40).toUpperCase()).describe('The next free one by default');

const installment = z.object({ dueDate: date, amount });
export type Installment = z.infer<typeof installment>;

/** What an invoice charges, and when. One that is due at once has a single installment. */
export const charge = z
  .object({
    description: text(120),
    amount,
    installments: z.array(installment).min(1).max(MOST_INSTALLMENTS),
  })
  .refine(
    (sent) => sumOf(sent.installments, (one) => one.amount) === sent.amount,
    failsWith('installmentsDiffer', 'amount'),
  )
  .superRefine(({ installments }, context) => {
    const early = installments.findIndex(
      (one, index) => one.dueDate < (installments[index - 1]?.dueDate ?? ''),
    );
    if (early < 0) return;
    const { error: message } = failsWith('installmentTooEarly');
    context.addIssue({ code: 'custom', message, path: ['installments', early, 'dueDate'] });
  });

const invoiceFields = charge.safeExtend({
  studentId: id,
  yearId: id,
  number: serialNumber,
  issuedOn: optional(date).describe('Today by default'),
});
export type InvoiceFields = z.infer<typeof invoiceFields>;
export const invoicesApi = recordEndpoints('/invoices', { noun: 'an invoice', needs, fields: invoiceFields });

export const adjustmentFields = z.object({
  studentId: id,
  yearId: id,
  kind: z.enum(adjustmentKinds),
  label: text(120),
  amount,
  invoiceId: optional(id).describe('Lowers this invoice’s installments in proportion'),
});
export type AdjustmentFields = z.infer<typeof adjustmentFields>;
export const adjustmentsApi = recordEndpoints('/adjustments', {
  noun: 'a subsidy or discount',
  needs,
  fields: adjustmentFields,
});

const noteFields = z.object({
  studentId: id,
  yearId: id,
  amount,
  promisedDate: date,
  reason: text(1000),
  status: z.enum(noteStatuses).default('pending'),
});
export type NoteFields = z.infer<typeof noteFields>;
export const promissoryNotesApi = recordEndpoints('/promissory-notes', {
  noun: 'a promissory note',
  needs,
  fields: noteFields,
});

const creditMoveFields = z
  .object({
    studentId: id,
    fromYearId: id.nullable().describe('Null only in a credit that was imported as an opening balance'),
    toYearId: id,
    amount,
  })
  .refine((move) => move.fromYearId !== move.toYearId, failsWith('sameYear', 'toYearId'));
export type CreditMoveFields = z.infer<typeof creditMoveFields>;
export const creditMovesApi = recordEndpoints('/credit-moves', {
  noun: 'a move of credit to another year',
  needs,
  fields: creditMoveFields,
});

const paymentFields = z.object({
  studentId: id,
  amount,
  method: z.enum(paymentMethods).default('cash'),
  paidOn: optional(date).describe('Today by default'),
  receiptNo: serialNumber,
  reference: optional(text(60)).describe('The number of a cheque, deposit slip or transfer'),
  yearId: optional(id).describe('Without a year or an invoice, the oldest debt is paid first'),
  invoiceId: optional(id).describe('The payment takes this invoice’s year, and pays it first'),
});
export type PaymentFields = z.infer<typeof paymentFields>;

export const receipt = saved(paymentFields).extend({
  paidOn: z.string(),
  receiptNo: z.string(),
  recordedAt: instant,
  cashierName: z.string(),
  voidReason: z.string().nullable().describe('Null unless the payment was voided'),
  shares: z
    .array(z.object({ yearId: id, amount: z.int(), description: z.string().nullable() }))
    .describe('What went to each year, oldest first, with the description of the invoice that it names'),
});
export type Receipt = z.infer<typeof receipt>;

export const paymentsApi = {
  read: endpoint('GET', '/payments/:id', {
    summary: 'A payment’s receipt',
    needs: 'fees.readReports',
    input: noInput,
    reply: receipt,
  }),
  create: endpoint('POST', '/payments', {
    summary: 'Take a payment. Sent again with the same id, it is still one payment.',
    needs,
    input: paymentFields.extend({ id: id.optional() }),
    reply: receipt,
  }),
  update: endpoint('PUT', '/payments/:id', {
    summary: 'Correct a payment, with a reason for the audit log',
    needs,
    input: paymentFields.extend({ version, reason }),
    reply: receipt,
  }),
  void: endpoint('DELETE', '/payments/:id', {
    summary: 'Void a payment. It counts nowhere, and its receipt number stays on the day’s report.',
    needs,
    input: z.object({ reason }),
    reply: receipt,
  }),
};

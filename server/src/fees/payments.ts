import { paymentsApi, type PaymentFields, type Receipt } from '@talaan/core/fees/records';
import { shareOldestFirst } from '@talaan/core/fees/rules';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { auditAs } from '../audit/log';
import { insertMany } from '../db/bulk';
import { findRepeat, insertRecord, lockRecord, updateRecord } from '../db/records';
import type { Db, Row } from '../db/tables';
import { refuseFuture } from '../http/days';
import { Refusal } from '../http/refusal';
import { route, type Call } from '../http/route';
import { notify } from '../notifications/news';
import { yearOfInvoice } from './invoices';
import { holdBooks, keepMovesFunded, readYearBalances } from './ledgers';
import { issueNumber } from './serialNumbers';

type Payment = Row<'payments'>;

export function selectReceipts(db: Db) {
  return db
    .selectFrom('payments')
    .innerJoin('users as cashier', 'cashier.id', 'payments.cashierId')
    .selectAll('payments')
    .select('cashier.name as cashierName');
}

function readReceipt(db: Db, id: string): Promise<Receipt> {
  return selectReceipts(db)
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('paymentShares as share')
          .innerJoin('schoolYears', 'schoolYears.id', 'share.yearId')
          .leftJoin('invoices', 'invoices.id', 'share.invoiceId')
          .select(['share.yearId', 'share.amount', 'invoices.description'])
          .whereRef('share.studentId', '=', 'payments.studentId')
          .whereRef('share.paymentId', '=', 'payments.id')
          .orderBy('startsOn'),
      ).as('shares'),
    )
    .where('payments.id', '=', id)
    .executeTakeFirstOrThrow();
}

/** Has a refusal that shows what is stored show the whole receipt. */
function showingReceipt(db: Db) {
  return async (error: unknown): Promise<never> => {
    if (error instanceof Refusal && error.details.current)
      error.details.current = await readReceipt(db, (error.details.current as Payment).id);
    throw error;
  };
}

/** Holds the books, checks a save, and fills in what was left empty. */
async function prepare(call: Call, fields: PaymentFields, current?: Payment) {
  const { db, today } = call;
  const paidOn = fields.paidOn ?? current?.paidOn ?? today;
  refuseFuture(call, { paidOn }, 'paidOn');
  await holdBooks(db);
  const receiptNo = fields.receiptNo ?? current?.receiptNo ?? (await issueNumber(db, 'payments'));
  return { ...fields, paidOn, receiptNo };
}

async function sharesOf({ db, caller }: Call, { studentId, invoiceId, yearId, amount }: Payment) {
  if (invoiceId) return [{ yearId: await yearOfInvoice(db, studentId, invoiceId), amount }];
  if (yearId) return [{ yearId, amount }];
  if (!caller.activeYearId) throw Refusal.at('yearId', 'required');
  return shareOldestFirst(amount, await readYearBalances(db, { studentId }), caller.activeYearId);
}

async function apply(call: Call, payment: Payment) {
  const { id: paymentId, studentId, invoiceId } = payment;
  const shares = (await sharesOf(call, payment)).map((share) => ({
    ...share,
    paymentId,
    studentId,
    invoiceId,
  }));
  await insertMany(call.db, 'paymentShares', shares).execute();
  return shares;
}

async function withdraw(db: Db, { id, studentId }: Payment): Promise<void> {
  await db
    .deleteFrom('paymentShares')
    .where('studentId', '=', studentId)
    .where('paymentId', '=', id)
    .execute();
}

async function takePayment(call: Call, fields: PaymentFields): Promise<Payment> {
  const payment = await insertRecord(call.db, 'payments', {
    ...(await prepare(call, fields)),
    cashierId: call.caller.id,
    recordedAt: call.now.toISOString(),
  });
  const shares = await apply(call, payment);
  await notify(call.db, [{ kind: 'payment', studentId: payment.studentId, yearId: shares.at(-1)?.yearId }]);
  return payment;
}

export const paymentRoutes = [
  route(paymentsApi.read, ({ db }, { id }) => readReceipt(db, id)),

  route(paymentsApi.create, async (call, fields) => {
    const { db } = call;
    const repeat = await findRepeat(db, 'payments', fields, ['paidOn', 'receiptNo']).catch(
      showingReceipt(db),
    );
    return readReceipt(db, (repeat ?? (await takePayment(call, fields))).id);
  }),

  route(paymentsApi.update, async (call, { id, version, reason, ...fields }) => {
    const { db } = call;
    const before = await lockRecord(db, 'payments', id, version).catch(showingReceipt(db));
    if (before.voidReason) throw new Refusal(409, 'paymentVoided');
    if (fields.studentId !== before.studentId) throw Refusal.at('studentId', 'cannotMove');

    await auditAs(db, 'update', reason);
    const after = await updateRecord(db, 'payments', id, await prepare(call, fields, before));
    // Correcting only a date or a number must not share the money anew by today's debts.
    if ((['amount', 'yearId', 'invoiceId'] as const).some((name) => after[name] !== before[name])) {
      await withdraw(db, before);
      await apply(call, after);
      await keepMovesFunded(call, after);
    }
    return readReceipt(db, id);
  }),

  route(paymentsApi.void, async (call, { id, reason }) => {
    const { db } = call;
    const payment = await lockRecord(db, 'payments', id);
    if (!payment.voidReason) {
      await auditAs(db, 'void', reason);
      await updateRecord(db, 'payments', id, { voidReason: reason, yearId: null, invoiceId: null });
      await withdraw(db, payment);
      await keepMovesFunded(call, payment);
    }
    return readReceipt(db, id);
  }),
];

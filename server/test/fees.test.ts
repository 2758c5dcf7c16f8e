import { randomUUID } from 'node:crypto';

import { auditApi } from '@talaan/core/audit/api';
import { dashboardApi } from '@talaan/core/dashboard/api';
import { feesApi } from '@talaan/core/fees/api';
import { bulkFeesApi } from '@talaan/core/fees/bulk';
import {
  adjustmentsApi,
  creditMovesApi,
  invoicesApi,
  paymentsApi,
  promissoryNotesApi,
} from '@talaan/core/fees/records';
import { enrollmentsApi, studentsApi } from '@talaan/core/students/api';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { saveOpeningBalances } from '../src/fees/openingBalances';
import { booksOf, tuition } from './support/fees';
import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school, cashier, secondCashier, thisYear, lastYear, books, studentId;
beforeAll(async () => {
  school = await workingSchool(talaan);
  [cashier, secondCashier] = [school.cashier, await school.addStaff('second', ['cashier'])];
  [thisYear, lastYear] = [school.year.id, school.lastYear.id];
});
const newBooks = async (fields) =>
  booksOf(school, await school.addStudent('Ana', 'Reyes', { issueAccount: false, ...fields }));
beforeEach(async () => {
  books = await newBooks();
  studentId = books.studentId;
});

const refusal = async (endpoint, sent) => (await cashier.send(endpoint, sent)).body;
const balances = async () => [(await books.read(lastYear)).balance, (await books.read()).balance];
const voidPayment = ({ id }) => cashier.send(paymentsApi.void, { id, reason: 'Bounced cheque' });
const collected = async () => (await cashier.call(feesApi.collections)).total;

describe('a student’s figures', () => {
  test('Fees and the Dashboard agree, and turn overdue at midnight in Manila', async () => {
    const pupil = await school.addStudent('Bea', 'Aquino');
    const student = await school.signIn(pupil.credentials, { device: 'phone' });
    const own = booksOf(school, pupil);
    await own.bill(9000_00, { count: 3, firstDue: '2026-10-27' });
    await own.pay(3000_00);
    await own.adjust(1000_00);
    await own.bill(700_00, { yearId: lastYear });
    const figures = { balance: 5000_00, otherYears: [{ yearId: lastYear, balance: 700_00 }] };

    for (const [now, due] of [
      ['2026-11-27T23:59+08:00', { overdue: 0, nextDue: { dueDate: '2026-11-27', amount: 2000_00 } }],
      ['2026-11-28T00:00+08:00', { overdue: 2000_00, nextDue: { dueDate: '2026-12-27', amount: 3000_00 } }],
    ]) {
      talaan.now = new Date(now);
      expect(await student.call(feesApi.account)).toMatchObject({ ...figures, ...due });
      expect((await student.call(dashboardApi.read)).fees).toMatchObject({ ...figures, ...due });
    }
  });

  test('a promissory note changes no amount, and is listed until it is settled', async () => {
    await books.bill(500);
    const promise = {
      studentId,
      yearId: thisYear,
      amount: 500,
      promisedDate: '2026-11-30',
      reason: 'A late salary',
    };
    const note = await cashier.call(promissoryNotesApi.create, promise);
    expect(await books.read()).toMatchObject({ balance: 500, notes: [{ status: 'pending' }] });
    expect(await cashier.call(feesApi.openNotes)).toMatchObject([
      { id: note.id, timing: 'soon', balance: 500 },
    ]);
    await cashier.call(promissoryNotesApi.update, { ...note, status: 'settled' });
    expect(await cashier.call(feesApi.openNotes)).toEqual([]);
  });
});

describe('payments', () => {
  test('owing 2,000 for last year and 9,000 for this, 5,000 is one receipt and leaves 0 and 6,000', async () => {
    await books.bill(2000_00, { yearId: lastYear });
    await books.bill(9000_00);
    const { receiptNo, shares } = await books.pay(5000_00);
    expect(shares.map(({ amount }) => amount)).toEqual([2000_00, 3000_00]);
    expect(await balances()).toEqual([0, 6000_00]);
    expect((await books.read(lastYear)).payments).toMatchObject([
      { receiptNo, amount: 2000_00, receiptTotal: 5000_00 },
    ]);
  });

  test('a payment tied to an invoice takes its year, and keeps it from being deleted until voided', async () => {
    const { id } = await books.bill(1000, { yearId: lastYear });
    const payment = await books.pay(1200, { invoiceId: id, yearId: thisYear });
    expect(await balances()).toEqual([-200, 0]);
    expect((await refusal(invoicesApi.remove, { id })).message).toMatch(/depend on it: Payments/);
    await voidPayment(payment);
    await cashier.call(invoicesApi.remove, { id });
    expect(await balances()).toEqual([0, 0]);
  });

  test('a save that is sent again, even at once or the next day, is one payment', async () => {
    const sent = { id: randomUUID(), studentId, amount: 100 };
    const onPhone = await school.signIn(cashier.credentials, { device: 'phone' });
    const receipts = await Promise.all([1, 2, 3, 4].map(() => onPhone.call(paymentsApi.create, sent)));
    talaan.passMinutes(24 * 60);
    expect(receipts).toEqual(Array(4).fill(await onPhone.call(paymentsApi.create, sent)));
    expect((await onPhone.send(paymentsApi.create, { ...sent, amount: 200 })).body).toMatchObject({
      code: 'alreadySaved',
      current: receipts[0],
    });
    expect((await onPhone.call(feesApi.account, { studentId })).paid).toBe(100);
  });

  test('two cashiers at once get unbroken receipt numbers, and pay an old debt only once', async () => {
    await books.bill(250, { yearId: lastYear });
    const receipts = await Promise.all(
      Array.from({ length: 30 }, (_, turn) =>
        [cashier, secondCashier][turn % 2].call(paymentsApi.create, { studentId, amount: 100 }),
      ),
    );
    const numbers = receipts
      .map(({ receiptNo }) => Number(receiptNo.slice(3)))
      .sort((one, other) => one - other);
    expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));
    expect(await balances()).toEqual([0, -2750]);
  });

  test('a typed receipt number is used once, even after a void, and the server steps over it', async () => {
    const last = Number((await books.pay(100)).receiptNo.slice(3));
    const ahead = (steps) => `AR-${String(last + steps).padStart(6, '0')}`;
    await voidPayment(await books.pay(100, { receiptNo: ahead(1).toLowerCase() }));
    expect((await refusal(paymentsApi.create, { studentId, amount: 1, receiptNo: ahead(1) })).fields).toEqual(
      {
        receiptNo: 'Another receipt has this number',
      },
    );
    expect((await books.pay(100)).receiptNo).toBe(ahead(2));
  });

  test('a day’s collections are by cashier and method, and list a voided receipt without counting it', async () => {
    const paidOn = '2026-11-03';
    await books.pay(100, { paidOn });
    await secondCashier.call(paymentsApi.create, { studentId, amount: 20, paidOn, method: 'bank' });
    const bounced = await books.pay(4000, { paidOn });
    await Promise.all([voidPayment(bounced), voidPayment(bounced)]);

    expect(await school.admin.call(feesApi.collections, { date: paidOn })).toMatchObject({
      total: 120,
      count: 2,
      cashiers: [
        { name: 'The cashier', byMethod: { cash: 100, bank: 0, online: 0 } },
        { name: 'The second', byMethod: { cash: 0, bank: 20, online: 0 } },
      ],
      receipts: [{}, {}, { receiptNo: bounced.receiptNo, voidReason: 'Bounced cheque' }],
    });
    expect(await books.read()).toMatchObject({ paid: 120, payments: [{}, {}] });
    const { entries } = await school.admin.call(auditApi.list, { kind: 'payments', studentId });
    expect(entries.filter(({ action }) => action === 'void')).toMatchObject([{ reason: 'Bounced cheque' }]);
    expect((await refusal(paymentsApi.update, { ...bounced, version: 2, reason: 'Back' })).code).toBe(
      'paymentVoided',
    );
  });

  test('a correction shares the money anew only if the money changed, and is refused over a newer one', async () => {
    const payment = await books.pay(500);
    await books.bill(300, { yearId: lastYear });
    const corrected = await cashier.call(paymentsApi.update, {
      ...payment,
      method: 'bank',
      reason: 'A slip',
    });
    expect(await balances()).toEqual([300, -500]);
    expect(await refusal(paymentsApi.update, { ...payment, amount: 400, reason: 'A slip' })).toMatchObject({
      code: 'changedByOther',
      current: { method: 'bank' },
    });
    await cashier.call(paymentsApi.update, { ...corrected, amount: 400, reason: 'A slip' });
    expect(await balances()).toEqual([0, -100]);
  });
});

test('moving a credit is logged, is no collection, and holds on to the money behind it', async () => {
  const payment = await books.pay(150_00, { yearId: lastYear });
  const discount = await books.adjust(50_00, { yearId: lastYear });
  const before = await collected();
  const move = { studentId, fromYearId: lastYear, toYearId: thisYear, amount: 200_00 };
  const tries = await Promise.all(
    [cashier, secondCashier].map((who) => who.send(creditMovesApi.create, move)),
  );
  const [moved, refused] = tries.sort((one, other) => one.status - other.status).map(({ body }) => body);

  expect(refused.fields).toEqual({ amount: 'That year’s credit is only ₱0.00' });
  expect([await balances(), await collected()]).toEqual([[0, -200_00], before]);
  expect((await school.admin.call(auditApi.list, { kind: 'credit_moves', studentId })).entries).toHaveLength(
    1,
  );
  expect((await voidPayment(payment)).body.code).toBe('creditWasMoved');
  expect((await refusal(adjustmentsApi.remove, { id: discount.id })).code).toBe('creditWasMoved');
  await cashier.call(creditMovesApi.remove, { id: moved.id });
  await voidPayment(payment);
  expect(await balances()).toEqual([-50_00, 0]);
});

test('bad input gets a message at its field, and an invoice sent twice is one', async () => {
  const invoice = { id: randomUUID(), studentId, yearId: thisYear, ...tuition(300, '2026-08-15', 2) };
  const payment = { studentId, amount: 100 };
  const others = await (await newBooks()).bill(100);
  const lastYears = await books.bill(100, { yearId: lastYear });
  const discount = { ...payment, yearId: thisYear, kind: 'discount', label: 'Sibling' };
  for (const [{ create }, sent, field, message] of [
    [paymentsApi, { ...payment, amount: 0 }, 'amount', /above 0/],
    [paymentsApi, { ...payment, amount: 1_000_000_001 }, 'amount', /at most ₱10,000,000/],
    [paymentsApi, { ...payment, amount: '8o' }, 'amount', /not a number/],
    [paymentsApi, { ...payment, paidOn: '2026-11-28' }, 'paidOn', /hasn’t come yet/],
    [paymentsApi, { ...payment, invoiceId: others.id }, 'invoiceId', /this student’s/],
    [adjustmentsApi, { ...discount, invoiceId: lastYears.id }, 'invoiceId', /for the year/],
    [invoicesApi, { ...invoice, amount: 301 }, 'amount', /add up/],
    [invoicesApi, { ...invoice, installments: null }, 'installments', /required/],
    [
      invoicesApi,
      { ...invoice, installments: invoice.installments.toReversed() },
      'installments.1.dueDate',
      /before/,
    ],
    [invoicesApi, { ...invoice, number: others.number }, 'number', /Another invoice/],
  ]) {
    expect((await refusal(create, sent)).fields).toEqual({ [field]: expect.stringMatching(message) });
  }
  expect(await cashier.call(invoicesApi.create, invoice)).toEqual(
    await cashier.call(invoicesApi.create, invoice),
  );
  expect(await balances()).toEqual([100, 300]);
});

test('billing and granting in bulk reach each enrolled student once, however often they are done', async () => {
  const leaver = await newBooks({ sectionId: school.narra.id });
  const [enrollment] = (await school.admin.call(studentsApi.profile, { studentId: leaver.studentId }))
    .enrollments;
  await school.admin.call(enrollmentsApi.update, { ...enrollment, status: 'dropped', leftOn: school.today });
  const preview = async (endpoint, sent) =>
    (await cashier.call(endpoint, { yearId: thisYear, ...sent })).map(
      (one) => `${one.firstName}: ${one.skipped}`,
    );
  const twiceAtOnce = async (endpoint, sent) => {
    const replies = await Promise.all(
      [cashier, secondCashier].map((who) => who.call(endpoint, { yearId: thisYear, ...sent })),
    );
    return replies.map(({ added }) => added).sort();
  };
  const studentIds = [school.student.id, school.classmate.id, school.student.id];

  expect(
    await preview(bulkFeesApi.previewBilling, { description: 'Tuition', gradeLevel: 'Grade 10' }),
  ).toEqual(['Paolo: null', 'Niña: null']);
  expect(
    await twiceAtOnce(bulkFeesApi.bill, { ...tuition(30_000_00, '2026-06-15', 10), studentIds }),
  ).toEqual([0, 2]);
  expect(await preview(bulkFeesApi.previewBilling, { description: 'TUITION ' })).toEqual([
    'Paolo: hasIt',
    'Niña: hasIt',
    'Rey: null',
  ]);

  const grant = { kind: 'subsidy', label: 'ESC', amount: 9000_00, invoiceDescription: 'Tuition' };
  expect(await preview(bulkFeesApi.previewGrant, { ...grant, sectionId: school.molave.id })).toEqual([
    'Rey: noInvoice',
  ]);
  expect(
    await twiceAtOnce(bulkFeesApi.grant, { ...grant, studentIds: [...studentIds, school.outsider.id] }),
  ).toEqual([0, 2]);
  const { invoices } = await school.student.call(feesApi.account);
  expect(invoices.flatMap(({ installments }) => installments.map(({ left }) => left))).toEqual(
    Array(10).fill(2100_00),
  );
  expect((await cashier.call(feesApi.arrears)).sections[0]).toMatchObject({
    placement: { sectionName: 'Narra' },
    overdue: 2 * 6 * 2100_00,
    students: [{ overdueSince: '2026-06-15', balance: 21_000_00 }, {}],
  });
});

test('an opening balance replaces the one before it, and a credit is no collection', async () => {
  const before = await collected();
  for (const amount of [500, 500, 700, -200, -200, -300, 400, 0]) {
    await talaan.database.write(school.id, null, (db) =>
      saveOpeningBalances({ db, today: school.today, language: 'en' }, thisYear, [{ studentId, amount }]),
    );
    expect([await balances(), await collected()]).toEqual([[0, amount], before]);
  }
});

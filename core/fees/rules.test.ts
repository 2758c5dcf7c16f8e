import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sumOf } from '../common/numbers';
import { MOST_CENTAVOS } from './records';
import { fundsOf, settle, shareOldestFirst, timingOf } from './rules';
import { lowerInProportion, scheduleOf, splitEvenly } from './schedule';
import { formatBalance, formatPesos } from './words';

const invoice = (id, amount, count = 1, firstDue = '2026-08-15') => ({
  id,
  amount,
  installments: scheduleOf(amount, count, firstDue),
});
const money = (amount, invoiceId = null) => ({ amount, invoiceId });
const settled = (ledger, today = '2026-08-01') =>
  settle({ payments: [], adjustments: [], moved: 0, ...ledger }, today);
const lefts = ({ schedules }) => schedules.map((schedule) => schedule.map(({ left }) => left));

describe('worked cases', () => {
  test('9,000 in 3 installments, with 3,000 paid and a 1,000 discount', () => {
    const year = settled({
      invoices: [invoice('a', 9000_00, 3)],
      payments: [money(3000_00)],
      adjustments: [money(1000_00)],
    });
    expect(year).toMatchObject({ balance: 5000_00, nextDue: { dueDate: '2026-09-15', amount: 2000_00 } });
    expect(lefts(year)).toEqual([[0, 2000_00, 3000_00]]);
    expect(year.schedules[0].map(({ status }) => status)).toEqual(['paid', 'pending', 'pending']);
  });

  test('10,000 in 3 installments, due at each month’s end', () => {
    expect(scheduleOf(10_000_00, 3, '2027-01-31')).toEqual([
      { dueDate: '2027-01-31', amount: 3333_33 },
      { dueDate: '2027-02-28', amount: 3333_33 },
      { dueDate: '2027-03-31', amount: 3333_34 },
    ]);
  });

  test('a 9,000 subsidy tied to 30,000 in 10 installments leaves 2,100 on each', () => {
    const year = settled({ invoices: [invoice('a', 30_000_00, 10)], adjustments: [money(9000_00, 'a')] });
    expect(lefts(year)).toEqual([Array(10).fill(2100_00)]);
  });

  test('paying 1,200 on 1,000 is a credit', () => {
    const { balance } = settled({ invoices: [invoice('a', 1000_00)], payments: [money(1200_00)] });
    expect(formatBalance(balance, 'en')).toBe('Credit ₱200.00');
  });

  test.each(['payments', 'adjustments'])(
    '%s go to their own invoice first, then to what is due earliest',
    (kind) => {
      const invoices = [
        invoice('a', 200, 2),
        invoice('b', 100, 1, '2027-01-01'),
        invoice('c', 100, 1, '2026-09-01'),
      ];
      expect(lefts(settled({ invoices, [kind]: [money(250, 'b')] }))).toEqual([[0, 100], [0], [50]]);
    },
  );

  test('an invoice that grows after its overpayment was moved away owes that again', () => {
    const year = settled({ invoices: [invoice('a', 1500, 3)], payments: [money(1200, 'a')], moved: -300 });
    expect(lefts(year)).toEqual([[0, 100, 500]]);
  });

  test('an installment is overdue from the day after it is due', () => {
    const on = (today) => settled({ invoices: [invoice('a', 100)], payments: [money(99)] }, today);
    expect(on('2026-08-15')).toMatchObject({ overdue: 0, nextDue: { amount: 1 } });
    expect(on('2026-08-16')).toMatchObject({ overdue: 1, overdueSince: '2026-08-15', nextDue: null });
  });

  test('amounts are grouped in thousands', () => {
    expect([0, 5, 999_99, 1_234_567_89, -3000_00].map(formatPesos).join(' ')).toBe(
      '₱0.00 ₱0.05 ₱999.99 ₱1,234,567.89 −₱3,000.00',
    );
  });

  test('a promise falls due soon within 7 days', () => {
    const dates = ['2026-12-27', '2026-12-28', '2027-01-04', '2027-01-05'];
    expect(dates.map((date) => timingOf(date, '2026-12-28'))).toEqual(['past', 'today', 'soon', 'later']);
  });
});

describe('properties', () => {
  const amount = fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: MOST_CENTAVOS }));
  const amounts = fc.array(amount, { minLength: 1, maxLength: 12 });
  const day = fc.integer({ min: 10, max: 28 }).map((number) => `2026-08-${number}`);
  const moneys = fc.array(fc.record({ amount, invoiceId: fc.constantFrom(null, '0', '1') }), {
    maxLength: 5,
  });
  const invoices = fc
    .array(fc.array(fc.record({ dueDate: day, amount }), { minLength: 1 }), { maxLength: 3 })
    .map((all) =>
      all.map((installments, index) => ({
        id: String(index),
        amount: sumOf(installments, (one) => one.amount),
        installments: installments.toSorted((one, other) => one.dueDate.localeCompare(other.dueDate)),
      })),
    );
  const ledgers = fc
    .record({ invoices, payments: moneys, adjustments: moneys, moved: fc.integer() })
    .map((ledger) => ({ ...ledger, moved: ledger.moved - Math.min(0, fundsOf(ledger)) }));

  test('a split adds up, and only its last part differs', () => {
    fc.assert(
      fc.property(amount, fc.integer({ min: 1, max: 36 }), (total, count) => {
        const parts = splitEvenly(total, count);
        expect(sumOf(parts, Number)).toBe(total);
        expect(parts.slice(0, -1)).toEqual(Array(count - 1).fill(Math.floor(total / count)));
      }),
    );
  });

  test('a proportional cut is exact, and raises no installment', () => {
    fc.assert(
      fc.property(amounts, amount, (before, wanted) => {
        const total = sumOf(before, Number);
        const cut = Math.min(wanted, total);
        const after = lowerInProportion(before, cut);
        expect(sumOf(after, Number)).toBe(total - cut);
        after.forEach((part, index) => {
          expect(part).toBeLessThanOrEqual(before[index]);
          expect(Math.abs(part - before[index] * (1 - cut / total))).toBeLessThan(before.length);
        });
      }),
    );
  });

  test('what is left on the installments is the balance, in whatever order the invoices come', () => {
    fc.assert(
      fc.property(ledgers, day, (ledger, today) => {
        const { schedules, ...figures } = settle(ledger, today);
        const all = schedules.flat();
        expect(sumOf(all, ({ left }) => left)).toBe(Math.max(0, figures.balance));
        expect(sumOf(all, ({ left, dueDate }) => (dueDate < today ? left : 0))).toBe(figures.overdue);
        expect(
          all.filter(({ left, due, status }) => left < 0 || left > due || !left !== (status === 'paid')),
        ).toEqual([]);
        expect(settle({ ...ledger, invoices: ledger.invoices.toReversed() }, today)).toMatchObject(figures);
      }),
    );
  });

  test('a payment is shared out whole, and reaches no debt while an older one is left', () => {
    fc.assert(
      fc.property(amount, fc.array(fc.integer(), { minLength: 1 }), fc.nat(), (paid, balances, pick) => {
        const years = balances.map((balance, yearId) => ({ yearId, balance }));
        const shares = shareOldestFirst(paid, years, pick % years.length);
        expect(sumOf(shares, (share) => share.amount)).toBe(paid);
        const after = years.map(
          ({ yearId, balance }) => balance - (shares.find((one) => one.yearId === yearId)?.amount ?? 0),
        );
        expect(after.slice(0, shares.at(-1).yearId).filter((balance) => balance > 0)).toEqual([]);
      }),
    );
  });
});

import { daysBetween } from '../common/calendar';
import { sumOf } from '../common/numbers';
import type { FeeAccount, FeesGlance, InstallmentStanding, Invoice, OpenNote } from './api';
import type { Installment } from './records';
import { lowerInProportion } from './schedule';

interface Money {
  invoiceId: string | null;
  amount: number;
}

/** All that decides one student's figures in one year. */
export interface Ledger {
  /** Of two installments that are due on one day, the earlier invoice's is paid first. */
  invoices: { id: string; amount: number; installments: Installment[] }[];
  payments: Money[];
  adjustments: Money[];
  /** Credit moved into the year, less credit moved out. */
  moved: number;
}

const totalOf = (items: { amount: number }[]) => sumOf(items, ({ amount }) => amount);
const leftOf = (installments: InstallmentStanding[]) => sumOf(installments, ({ left }) => left);
const tiedTo = (id: string, money: Money[]) => sumOf(money, (one) => (one.invoiceId === id ? one.amount : 0));
const cutOf = ({ id, amount }: Ledger['invoices'][number], { adjustments }: Ledger) =>
  Math.min(amount, tiedTo(id, adjustments));

/** What a year has to pay its installments with. Below zero, it gave away credit that it no longer has. */
export function fundsOf(ledger: Ledger): number {
  const cuts = sumOf(ledger.invoices, (invoice) => cutOf(invoice, ledger));
  return totalOf(ledger.payments) + totalOf(ledger.adjustments) - cuts + ledger.moved;
}

/** Pays the installments in order, and gives how much that took. */
function pay(installments: InstallmentStanding[], amount: number): number {
  let rest = amount;
  for (const installment of installments) {
    const part = Math.min(rest, installment.left);
    installment.left -= part;
    rest -= part;
  }
  return amount - rest;
}

function takeBack(installments: InstallmentStanding[], amount: number): void {
  let rest = amount;
  for (const installment of installments) {
    const part = Math.min(rest, installment.due - installment.left);
    installment.left += part;
    rest -= part;
  }
}

/** Applies a year's money to its installments. Every figure on every screen and report comes from here. */
export function settle(ledger: Ledger, today: string) {
  let funds = fundsOf(ledger);
  const schedules = ledger.invoices.map((invoice) => {
    const amounts = invoice.installments.map(({ amount }) => amount);
    const dues = lowerInProportion(amounts, cutOf(invoice, ledger));
    const schedule = invoice.installments.map(({ dueDate, amount }, index): InstallmentStanding => ({
      seq: index + 1,
      dueDate,
      amount,
      due: dues[index]!,
      left: dues[index]!,
      status: dueDate < today ? 'overdue' : 'pending',
    }));
    funds -= pay(schedule, tiedTo(invoice.id, ledger.payments));
    return schedule;
  });

  const earliestFirst = ([] as InstallmentStanding[])
    .concat(...schedules)
    .sort((one, other) => Number(one.dueDate > other.dueDate) - Number(one.dueDate < other.dueDate));
  // Funds fall short where an invoice grew after what was overpaid on it had moved to another year.
  if (funds < 0) takeBack([...earliestFirst].reverse(), -funds);
  else pay(earliestFirst, funds);
  for (const installment of earliestFirst) if (installment.left === 0) installment.status = 'paid';

  const late = earliestFirst.filter(({ status }) => status === 'overdue');
  const dueDate = earliestFirst.find(({ status }) => status === 'pending')?.dueDate;
  const invoiced = totalOf(ledger.invoices);
  const paid = totalOf(ledger.payments);
  const adjusted = totalOf(ledger.adjustments);
  return {
    schedules,
    invoiced,
    paid,
    adjusted,
    moved: ledger.moved,
    balance: invoiced - paid - adjusted - ledger.moved,
    overdue: leftOf(late),
    overdueSince: late[0]?.dueDate ?? null,
    nextDue: dueDate
      ? { dueDate, amount: leftOf(earliestFirst.filter((one) => one.dueDate === dueDate)) }
      : null,
  };
}

/** A student's records of one year, as they are stored. */
export type FeeRecords = Pick<
  FeeAccount,
  'payments' | 'adjustments' | 'creditMoves' | 'notes' | 'otherYears'
> & {
  invoices: (Omit<Invoice, 'dueDate' | 'left' | 'status' | 'installments'> & {
    installments: Installment[];
  })[];
};

export function accountOf(records: FeeRecords, yearId: string | null, today: string): FeeAccount {
  const { payments, adjustments, creditMoves } = records;
  const moved = sumOf(creditMoves, ({ toYearId, amount }) => (toYearId === yearId ? amount : -amount));
  const figures = settle({ invoices: records.invoices, payments, adjustments, moved }, today);
  const invoices = records.invoices.map(({ id, version, number, description, amount, issuedOn }, index) => {
    const installments = figures.schedules[index]!;
    const { dueDate } = installments.at(-1)!;
    const status = installments.find(({ left }) => left > 0)?.status ?? 'paid';
    const left = leftOf(installments);
    return { id, version, number, description, amount, issuedOn, dueDate, left, status, installments };
  });
  return Object.assign(figures, records, { invoices });
}

/** Shares a payment among the years, which come oldest first. What is left over is a credit in `creditYearId`. */
export function shareOldestFirst(amount: number, years: FeesGlance['otherYears'], creditYearId: string) {
  const surplus = Math.max(0, amount - sumOf(years, ({ balance }) => Math.max(0, balance)));
  let rest = amount;
  return years.flatMap(({ yearId, balance }) => {
    const debt = Math.min(rest, Math.max(0, balance));
    rest -= debt;
    const share = debt + (yearId === creditYearId ? surplus : 0);
    return share > 0 ? { yearId, amount: share } : [];
  });
}

const SOON_DAYS = 7;

export function timingOf(promisedDate: string, today: string): OpenNote['timing'] {
  const days = daysBetween(today, promisedDate);
  if (days <= 0) return days < 0 ? 'past' : 'today';
  return days <= SOON_DAYS ? 'soon' : 'later';
}

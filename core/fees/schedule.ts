import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { sumOf } from '../common/numbers';
import type { Installment } from './records';

/** Equal parts, with the odd centavos in the last. */
export function splitEvenly(amount: number, count: number): number[] {
  const odd = amount % count;
  return Array.from(
    { length: count },
    (_, index) => (amount - odd) / count + (index === count - 1 ? odd : 0),
  );
}

/** The same day of a later month, or that month's last day. */
export function monthsAfter(date: string, months: number): string {
  return lightFormat(addMonths(parseISO(date), months), 'yyyy-MM-dd');
}

export function scheduleOf(amount: number, count: number, firstDue: string, monthsApart = 1): Installment[] {
  return splitEvenly(amount, count).map((part, index) => ({
    dueDate: monthsAfter(firstDue, index * monthsApart),
    amount: part,
  }));
}

/** Takes `cut` off the amounts in proportion. The odd centavos stay in the last ones that have room. */
export function lowerInProportion(amounts: number[], cut: number): number[] {
  if (cut === 0) return amounts;
  const total = sumOf(amounts, Number);
  // The product of two amounts can pass what a number holds exactly.
  const lowered = amounts.map((amount) => Number((BigInt(amount) * BigInt(total - cut)) / BigInt(total)));
  let odd = total - cut - sumOf(lowered, Number);
  for (let index = amounts.length - 1; odd > 0; index -= 1) {
    const kept = Math.min(odd, amounts[index]! - lowered[index]!);
    lowered[index]! += kept;
    odd -= kept;
  }
  return lowered;
}

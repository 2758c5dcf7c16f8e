import { randomUUID } from 'node:crypto';

import { shiftDate } from '@talaan/core/common/calendar';
import { lowerInProportion, scheduleOf } from '@talaan/core/fees/schedule';
import { insertMany } from '@talaan/server/db/bulk';
import { issueInvoices } from '@talaan/server/fees/invoices';
import { issueNumbers } from '@talaan/server/fees/serialNumbers';

import type { Random } from './random';
import type { RecordSeeder } from './records';
import type { DemoSchool } from './school';

const grants = [
  { kind: 'subsidy', label: 'ESC grant', amount: 9000_00 },
  { kind: 'discount', label: 'Sibling discount', amount: 1500_00 },
] as const;
const excuses = [
  'A remittance from abroad is late.',
  'The family is waiting for the harvest.',
  'A parent was in hospital last month.',
];

/** One student's year. Most pay around each due date, and a few have fallen behind. */
function yearOfFees(
  { student, year, section }: DemoSchool['enrollments'][number],
  school: DemoSchool,
  random: Random,
) {
  const { today, featured } = school;
  const own = { studentId: student.id, yearId: year.id };
  const invoice = (description: string, amount: number, count: number) => ({
    ...own,
    id: randomUUID(),
    description,
    amount,
    issuedOn: year.startsOn,
    installments: scheduleOf(amount, count, `${year.startsOn.slice(0, 8)}20`),
  });
  const tuition = invoice('Tuition', 20_000_00 + section.level * 1000_00, 10);
  const books = invoice('Books and miscellaneous fees', 6450_00, 1);

  const grant = student === featured ? grants[0] : random.chance(0.45) ? random.pick(grants) : undefined;
  const dues = lowerInProportion(
    tuition.installments.map(({ amount }) => amount),
    grant?.amount ?? 0,
  );
  const onTime = tuition.installments
    .map(({ dueDate }, index) => ({
      ...own,
      id: randomUUID(),
      amount: dues[index]! + (index === 0 ? books.amount : 0),
      paidOn: shiftDate(dueDate, -random.between(0, index === 0 || student === featured ? 6 : 30)),
      method: random.pick(['cash', 'cash', 'cash', 'bank', 'online'] as const),
    }))
    .filter(({ paidOn }) => paidOn <= today);

  const missed = student !== featured && random.chance(year.active ? 0.14 : 0.03) ? random.between(1, 3) : 0;
  const note = {
    ...own,
    amount: dues[0]! * missed,
    promisedDate: shiftDate(today, random.between(-4, 20)),
    reason: random.pick(excuses),
    status: random.pick(['approved', 'approved', 'pending'] as const),
  };
  return {
    invoices: [tuition, books],
    adjustments: grant ? [{ ...own, ...grant, invoiceId: tuition.id }] : [],
    payments: missed ? onTime.slice(0, -missed) : onTime,
    notes: year.active && missed > 1 && random.chance(0.4) ? [note] : [],
  };
}

export const seedFees: RecordSeeder = async (db, school, random) => {
  const years = school.enrollments.toReversed().map((enrollment) => yearOfFees(enrollment, school, random));
  const invoices = years.flatMap((year) => year.invoices);
  const adjustments = years.flatMap((year) => year.adjustments);
  const notes = years.flatMap((year) => year.notes);
  const paid = years
    .flatMap((year) => year.payments)
    .sort((one, other) => one.paidOn.localeCompare(other.paidOn));

  const numbers = await issueNumbers(db, 'payments', paid.length);
  let firstOfDay = 0;
  const payments = paid.map(({ yearId, ...payment }, index) => {
    if (payment.paidOn !== paid[firstOfDay]!.paidOn) firstOfDay = index;
    const opening = Date.parse(`${payment.paidOn}T07:45+08:00`);
    return {
      ...payment,
      receiptNo: numbers[index]!,
      cashierId: school.staffIds.cashier,
      recordedAt: new Date(opening + (index - firstOfDay) * 6 * 60_000).toISOString(),
    };
  });
  const shares = paid.map(({ id, studentId, yearId, amount }) => ({
    paymentId: id,
    studentId,
    yearId,
    amount,
  }));

  await issueInvoices(db, invoices);
  await insertMany(db, 'adjustments', adjustments).execute();
  await insertMany(db, 'promissoryNotes', notes).execute();
  await insertMany(db, 'payments', payments).execute();
  await insertMany(db, 'paymentShares', shares).execute();
};

import { sumOf } from '@talaan/core/common/numbers';
import { paymentMethods } from '@talaan/core/fees/records';
import { placementName } from '@talaan/core/school/levels';
import type { StudentIdentity } from '@talaan/core/students/api';
import { listName } from '@talaan/core/students/names';

import { readArrears, readCollections } from '../fees/reports';
import type { PlannedFile } from '../http/fileRoute';
import type { Call } from '../http/route';
import { yearInReach } from './sections';
import { spreadsheet, type ColumnOf } from './spreadsheet';
import { wordsIn } from './words';

const money = { kind: 'money', width: 16 } as const;

function studentColumns({ language }: Call): ColumnOf<{ student: StudentIdentity }>[] {
  const t = wordsIn(language);
  return [
    { heading: t('name'), width: 34, value: ({ student }) => listName(student) },
    { heading: t('studentNo'), width: 14, value: ({ student }) => student.studentNo },
    {
      heading: t('placement'),
      width: 22,
      value: ({ student }) => student.placement && placementName(student.placement, language),
    },
  ];
}

/** A voided receipt's amount has a column of its own, so that no sum of the others takes it in. */
export async function planCollections(call: Call, date: string): Promise<PlannedFile> {
  const t = wordsIn(call.language);
  const day = await readCollections(call.db, date, call.yearId);
  type Receipt = (typeof day.receipts)[number];
  const taken = (one: Receipt) => (one.voidReason === null ? one.amount : null);
  return spreadsheet({
    title: t('collections'),
    about: [date],
    records: day.receipts,
    columns: [
      ...studentColumns(call),
      { heading: t('receiptNo'), width: 16, value: (one) => one.receiptNo },
      ...paymentMethods.map((method) => ({
        heading: t(`method_${method}`),
        ...money,
        value: (one: Receipt) => (one.method === method ? taken(one) : null),
      })),
      { heading: t('total'), ...money, value: taken },
      { heading: t('cashier'), width: 24, value: (one) => one.cashierName },
      { heading: t('reference'), width: 18, value: (one) => one.reference },
      { heading: t('voided'), ...money, value: (one) => (taken(one) ? null : one.amount) },
      { heading: t('remarks'), width: 30, value: (one) => one.voidReason },
    ],
    totals: [...day.cashiers, { ...day, name: t('total') }].map(({ name, byMethod, total }) => [
      name,
      null,
      null,
      null,
      ...paymentMethods.map((method) => byMethod[method]),
      total,
    ]),
  });
}

export async function planArrears(call: Call): Promise<PlannedFile> {
  const t = wordsIn(call.language);
  const [{ yearLabel }, arrears] = await Promise.all([
    yearInReach(call),
    readArrears(call.db, call.yearId, call.today),
  ]);
  const records = arrears.sections.flatMap(({ students }) => students);
  return spreadsheet({
    title: t('arrears'),
    about: [yearLabel, t('asOf', { date: call.today })],
    records,
    columns: [
      ...studentColumns(call),
      { heading: t('overdueSince'), width: 16, kind: 'date', value: (one) => one.overdueSince },
      { heading: t('status_overdue'), ...money, value: (one) => one.overdue },
      { heading: t('earlierYears'), ...money, value: (one) => one.earlier },
      { heading: t('yearBalance'), ...money, value: (one) => one.balance },
    ],
    totals: [
      [
        t('total'),
        null,
        null,
        null,
        arrears.overdue,
        arrears.earlier,
        sumOf(records, ({ balance }) => balance),
      ],
    ],
  });
}

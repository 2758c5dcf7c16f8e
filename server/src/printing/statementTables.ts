import { formatDate } from '@talaan/core/common/formats';
import { sumOf } from '@talaan/core/common/numbers';
import type { Language } from '@talaan/core/common/phrases';
import type { FeeAccount } from '@talaan/core/fees/api';
import { formatBalance, formatPesos } from '@talaan/core/fees/words';

import type { Row, Table } from '../files/pdfTable';
import { wordsIn, type Word } from './words';

export function balanceTable(
  account: FeeAccount,
  years: { id: string; label: string }[],
  language: Language,
): Table {
  const t = wordsIn(language);
  const { balance, moved, overdue, nextDue, otherYears } = account;
  const line = (label: string, centavos: number): Row => ({ cells: [label, formatPesos(centavos)] });
  const standing = (label: string, centavos: number, look?: Row['look']): Row => ({
    look,
    cells: [label, formatBalance(centavos, language)],
  });
  const rows = [
    line(t('invoices'), account.invoiced),
    line(t('adjustments'), -account.adjusted),
    line(t('payments'), -account.paid),
    moved !== 0 && line(t(moved > 0 ? 'creditIn' : 'creditOut'), -moved),
    standing(t('yearBalance'), balance, 'strong'),
    overdue > 0 && line(t('ofWhichOverdue'), overdue),
    nextDue && line(t('ofWhichDue', { date: formatDate(nextDue.dueDate, language) }), nextDue.amount),
    ...years.map(({ id, label }) => {
      const other = otherYears.find(({ yearId }) => yearId === id);
      return other && standing(`${t('schoolYear')} ${label}`, other.balance);
    }),
    otherYears.length > 0 &&
      standing(t('allYears'), balance + sumOf(otherYears, (other) => other.balance), 'strong'),
  ];
  return {
    heading: t('summary'),
    ruled: true,
    columns: [{ width: 3 }, { width: 1, align: 'right' }],
    rows: rows.filter((row) => !!row),
  };
}

/** The records behind the balance. A kind that the student has none of gets no table. */
export function recordTables(
  { invoices, adjustments, payments, notes }: FeeAccount,
  language: Language,
): Table[] {
  const t = wordsIn(language);
  const day = (date: string) => formatDate(date, language);

  /** Its numbers are amounts. */
  function list(heading: Word, widths: Partial<Record<Word, number>>, rows: (string | number)[][]): Table {
    return {
      heading: t(heading),
      ruled: true,
      columns: Object.values(widths).map((width, index) => ({
        width,
        align: typeof rows[0]?.[index] === 'number' ? 'right' : undefined,
      })),
      rows: [
        { look: 'strong', cells: Object.keys(widths).map((word) => t(word as Word)) },
        ...rows.map((row) => ({
          cells: row.map((value) => (typeof value === 'number' ? formatPesos(value) : value)),
        })),
      ],
    };
  }

  const schedule = invoices
    .flatMap(({ description, installments }) =>
      installments.map((one) => ({
        ...one,
        name: installments.length > 1 ? `${description} (${one.seq}/${installments.length})` : description,
      })),
    )
    .sort((one, other) => one.dueDate.localeCompare(other.dueDate));

  return [
    list(
      'invoices',
      { date: 3, invoiceNo: 4, description: 10, amount: 4 },
      invoices.map((one) => [day(one.issuedOn), one.number, one.description, one.amount]),
    ),
    list(
      'adjustments',
      { kind: 3, description: 14, amount: 4 },
      adjustments.map((one) => [t(`kind_${one.kind}`), one.label, one.amount]),
    ),
    list(
      'payments',
      { date: 3, receiptNo: 4, method: 6, receiptTotal: 4, forThisYear: 4 },
      payments
        .toReversed()
        .map((one) => [
          day(one.paidOn),
          one.receiptNo,
          t(`method_${one.method}`),
          one.receiptTotal,
          one.amount,
        ]),
    ),
    list(
      'schedule',
      { date: 3, description: 6, status: 4, amount: 4, left: 4 },
      schedule.map((one) => [day(one.dueDate), one.name, t(`status_${one.status}`), one.due, one.left]),
    ),
    list(
      'notes',
      { date: 3, status: 14, amount: 4 },
      notes.map((one) => [day(one.promisedDate), t(`status_${one.status}`), one.amount]),
    ),
  ].filter(({ rows }) => rows.length > 1);
}

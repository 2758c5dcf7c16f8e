import { sumOf } from '@talaan/core/common/numbers';
import type { FeeAccount, InstallmentStanding, Invoice } from '@talaan/core/fees/api';
import { formatPesos } from '@talaan/core/fees/words';
import { t } from 'i18next';

import type { ChipProps } from '../../../components/Chip';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { useYear } from '../../../hooks/useYear';
import { statusChip } from '../statusChip';
import { useYearLabel } from '../useFeeAccount';

export const feeLists = ['invoices', 'payments', 'installments', 'adjustments', 'notes'] as const;
export type FeeList = (typeof feeLists)[number];

/** A record of any list, in words: its row, and the facts of its detail view. */
export interface FeeItem {
  id: string;
  title: string;
  detail: string;
  amount: number;
  chip?: ChipProps;
  /** One whose value is false is left out. */
  facts: [label: string, value: string | false][];
  schedule?: FeeItem[];
}

type Format = ReturnType<typeof useFormat>;

function dueLine(format: Format, dueDate: string, left: number, whole: number): string {
  const isPartlyPaid = left > 0 && left < whole;
  return dotted(
    t('fees.dueOn', { date: format.date(dueDate) }),
    isPartlyPaid && t('fees.leftOf', { amount: formatPesos(left) }),
  );
}

function settlementFacts(amount: number, due: number, left: number): FeeItem['facts'] {
  return [
    [t('fees.adjusted'), due < amount && formatPesos(due - amount)],
    [t('fees.covered'), left < due && formatPesos(left - due)],
    [t('fees.left'), formatPesos(left)],
  ];
}

function installmentItem(format: Format, invoice: Invoice, installment: InstallmentStanding): FeeItem {
  const { seq, dueDate, amount, due, left, status } = installment;
  const { description, installments } = invoice;
  return {
    id: `${invoice.id}_${seq}`,
    title:
      installments.length > 1
        ? t('fees.installmentOf', { description, seq, total: installments.length })
        : description,
    detail: dueLine(format, dueDate, left, due),
    amount: due,
    chip: statusChip(status, installment === installments.find((one) => one.status === 'pending')),
    facts: [
      [t('fees.dueDate'), format.date(dueDate)],
      [t('fees.invoiceNo'), invoice.number],
      [t('fees.invoiced'), due < amount && formatPesos(amount)],
      ...settlementFacts(amount, due, left),
    ],
  };
}

function invoiceItem(format: Format, invoice: Invoice): FeeItem {
  const { id, description, amount, left, installments } = invoice;
  const isSplit = installments.length > 1;
  const due = sumOf(installments, (one) => one.due);
  return {
    id,
    title: description,
    detail: isSplit
      ? dotted(
          t('fees.inInstallments', { number: installments.length }),
          left > 0 && t('fees.leftOf', { amount: formatPesos(left) }),
        )
      : dueLine(format, invoice.dueDate, left, amount),
    amount,
    chip: statusChip(invoice.status),
    facts: [
      [t('fees.invoiceNo'), invoice.number],
      [t('fees.issuedOn'), format.date(invoice.issuedOn)],
      [t(isSplit ? 'fees.lastDueDate' : 'fees.dueDate'), format.date(invoice.dueDate)],
      ...settlementFacts(amount, due, left),
    ],
    schedule: isSplit ? installments.map((one) => installmentItem(format, invoice, one)) : undefined,
  };
}

export function useFeeItems() {
  const format = useFormat();
  const yearLabel = useYearLabel();
  const { yearId } = useYear();

  return ({
    invoices,
    payments,
    creditMoves,
    adjustments,
    notes,
  }: FeeAccount): Record<FeeList, FeeItem[]> => {
    const appliesTo = (invoiceId: string | null): FeeItem['facts'][number] => [
      t('fees.appliesTo'),
      invoices.find(({ id }) => id === invoiceId)?.description ?? t('fees.earliestDue'),
    ];
    const receipts = payments.map(
      ({ id, receiptNo, paidOn, method, amount, receiptTotal, invoiceId }): FeeItem => ({
        id,
        title: t('fees.receiptOf', { receiptNo }),
        detail: dotted(format.date(paidOn), t(`fees.method_${method}`)),
        amount,
        facts: [
          [t('fees.paidOn'), format.date(paidOn)],
          [t('fees.method'), t(`fees.method_${method}`)],
          appliesTo(invoiceId),
          [t('fees.receiptTotal'), receiptTotal > amount && formatPesos(receiptTotal)],
        ],
      }),
    );
    const moves = creditMoves.map(({ id, fromYearId, toYearId, amount, movedOn }): FeeItem => {
      const source = fromYearId
        ? t('fees.movedFrom', { year: yearLabel(fromYearId) })
        : t('fees.openingBalance');
      return {
        id,
        title: toYearId === yearId ? source : t('fees.movedTo', { year: yearLabel(toYearId) }),
        detail: format.date(movedOn),
        amount: toYearId === yearId ? amount : -amount,
        chip: { label: t('fees.credit'), tone: 'info' },
        facts: [[t('common.date'), format.date(movedOn)]],
      };
    });

    return {
      invoices: invoices.map((invoice) => invoiceItem(format, invoice)),
      payments: [...receipts, ...moves],
      installments: invoices
        .flatMap((invoice) => invoice.installments.map((installment) => ({ invoice, installment })))
        .sort((one, other) => one.installment.dueDate.localeCompare(other.installment.dueDate))
        .map(({ invoice, installment }) => installmentItem(format, invoice, installment)),
      adjustments: adjustments.map(({ id, label, kind, amount, invoiceId }) => ({
        id,
        title: label,
        detail: t(`fees.kind_${kind}`),
        amount,
        facts: [[t('fees.kind'), t(`fees.kind_${kind}`)], appliesTo(invoiceId)],
      })),
      notes: notes.map(({ id, promisedDate, reason, amount, status }) => ({
        id,
        title: t('fees.promisedFor', { date: format.date(promisedDate) }),
        detail: reason,
        amount,
        chip: statusChip(status),
        facts: [[t('common.reason'), reason]],
      })),
    };
  };
}

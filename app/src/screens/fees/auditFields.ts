import { formatDate } from '@talaan/core/common/formats';
import type { AdjustmentFields, Installment, NoteFields, PaymentFields } from '@talaan/core/fees/records';
import { formatPesos } from '@talaan/core/fees/words';
import { t } from 'i18next';

import { useSettings } from '../../stores/settings';
import type { AuditFields } from '../audit/auditFields';

const amount: AuditFields[string][string] = ['fees.amount', formatPesos];
const yearId = 'common.schoolYear';
const invoiceId = 'fees.one_invoices';

const describeInstallment = (installment: Installment) =>
  `${formatPesos(installment.amount)} (${formatDate(installment.dueDate, useSettings.getState().language)})`;

export const feeAuditFields: AuditFields = {
  invoices: {
    number: 'fees.invoiceNo',
    description: 'fees.description',
    amount,
    yearId,
    issuedOn: 'fees.issuedOn',
    installments: ['fees.installments', (all: Installment[]) => all.map(describeInstallment).join(', ')],
  },
  payments: {
    receiptNo: 'fees.receiptNo',
    amount,
    method: ['fees.method', (method: PaymentFields['method']) => t(`fees.method_${method}`)],
    reference: 'fees.reference',
    paidOn: 'fees.paidOn',
    yearId,
    invoiceId,
  },
  payment_shares: { paymentId: 'fees.receiptNo', yearId, amount, invoiceId },
  adjustments: {
    label: 'common.name',
    amount,
    kind: ['fees.kind', (kind: AdjustmentFields['kind']) => t(`fees.kind_${kind}`)],
    yearId,
    invoiceId,
  },
  credit_moves: { fromYearId: 'fees.fromYear', toYearId: 'fees.toYear', amount },
  promissory_notes: {
    promisedDate: 'fees.promisedDate',
    amount,
    status: ['common.status', (status: NoteFields['status']) => t(`fees.status_${status}`)],
    reason: 'common.reason',
    yearId,
  },
};

import { feesApi } from '@talaan/core/fees/api';
import { adjustmentsApi, invoicesApi, paymentsApi } from '@talaan/core/fees/records';
import { scheduleOf } from '@talaan/core/fees/schedule';

export const tuition = (amount, firstDue, count = 1) => ({
  description: 'Tuition',
  amount,
  installments: scheduleOf(amount, count, firstDue),
});

/** The cashier's calls about one student, in centavos, and in the active year unless `fields` name another. */
export function booksOf({ cashier, year, today }, { id: studentId }) {
  const own = { studentId, yearId: year.id };
  return {
    ...own,
    bill: (amount, { count, firstDue = today, ...fields } = {}) =>
      cashier.call(invoicesApi.create, { ...own, ...tuition(amount, firstDue, count), ...fields }),
    pay: (amount, fields) => cashier.call(paymentsApi.create, { studentId, amount, ...fields }),
    adjust: (amount, fields) =>
      cashier.call(adjustmentsApi.create, { ...own, kind: 'discount', label: 'Sibling', amount, ...fields }),
    read: (yearId) => cashier.call(feesApi.account, { studentId, yearId }),
  };
}

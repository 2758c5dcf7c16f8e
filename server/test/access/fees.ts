import { adjustmentsApi, creditMovesApi, invoicesApi, promissoryNotesApi } from '@talaan/core/fees/records';

import { booksOf, tuition } from '../support/fees';
import { unique } from './people';
import { recordAccess } from './records';

const cashier = ['cashier'];
const readers = ['cashier', 'admin'];

const own = ({ student, year }) => ({ studentId: student.id, yearId: year.id });
const paid = async (school) => ({ ...(await booksOf(school, school.student).pay(100)), reason: 'A slip' });
const paymentId = async (school) => ({ id: (await paid(school)).id, reason: 'A slip' });
const discount = () => ({ kind: 'discount', label: unique('Discount '), amount: 100 });
const preview = ({ year }) => ({ yearId: year.id, description: 'Books', label: 'Voucher' });
const chosen = ({ student, year }) => ({ yearId: year.id, studentIds: [student.id] });

export default {
  'GET /fees': { may: [...readers, 'student'], sends: own },
  'GET /fees/collections': { may: readers },
  'GET /fees/arrears': { may: readers },
  'GET /promissory-notes': { may: readers },

  'GET /payments/{id}': { may: readers, sends: paymentId },
  'POST /payments': { may: cashier, sends: ({ student }) => ({ studentId: student.id, amount: 100 }) },
  'PUT /payments/{id}': { may: cashier, sends: paid },
  'DELETE /payments/{id}': { may: cashier, sends: paymentId },

  ...recordAccess(invoicesApi, cashier, (school) => ({ ...own(school), ...tuition(100, school.today) })),
  ...recordAccess(adjustmentsApi, cashier, (school) => ({ ...own(school), ...discount() })),
  ...recordAccess(promissoryNotesApi, cashier, (school) => ({
    ...own(school),
    amount: 100,
    promisedDate: school.today,
    reason: 'A late salary',
  })),
  ...recordAccess(creditMovesApi, cashier, async (school) => {
    const { student, year, lastYear } = school;
    const books = booksOf(school, student);
    await books.pay(Math.max(0, (await books.read(lastYear.id)).balance) + 100, { yearId: lastYear.id });
    return { studentId: student.id, fromYearId: lastYear.id, toYearId: year.id, amount: 100 };
  }),

  'GET /invoices/descriptions': { may: cashier },
  'GET /invoices/bulk': { may: cashier, sends: preview, harmless: true },
  'GET /adjustments/bulk': { may: cashier, sends: preview, harmless: true },
  'POST /invoices/bulk': {
    may: cashier,
    sends: (school) => ({ ...chosen(school), ...tuition(100, school.today) }),
  },
  'POST /adjustments/bulk': { may: cashier, sends: (school) => ({ ...chosen(school), ...discount() }) },
};

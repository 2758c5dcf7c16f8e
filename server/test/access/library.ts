import { loansApi } from '@talaan/core/library/api';

import { unique } from './people';
import { recordAccess } from './records';

const may = ['librarian'];
const fields = ({ student, today }) => ({
  studentId: student.id,
  accessionNo: unique('A'),
  bookTitle: 'Ibong Adarna',
  borrowedAt: today,
  dueAt: today,
});
const loan = (school) => school.librarian.call(loansApi.create, fields(school));

export default {
  'GET /library': { may: [...may, 'admin', 'student'], sends: ({ student }) => ({ studentId: student.id }) },
  'GET /library/overdue': { may: [...may, 'admin'] },
  'GET /library/title': { may, sends: () => ({ accessionNo: 'A1' }) },
  'POST /library/renew': { may, sends: loan },
  'POST /library/return': { may, sends: loan },
  'GET /library/loans/{id}': { may, sends: loan },
  ...recordAccess(loansApi, may, fields),
};

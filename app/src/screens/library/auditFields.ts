import type { AuditFields } from '../accounts/auditFields';

export const libraryAuditFields: AuditFields = {
  loans: {
    accessionNo: 'library.accessionNo',
    bookTitle: 'library.bookTitle',
    borrowedAt: 'library.borrowedAt',
    dueAt: 'library.dueAt',
    returnedAt: 'library.returnedAt',
  },
};

import type { AuditFields } from '../audit/auditFields';

export const libraryAuditFields: AuditFields = {
  loans: {
    accessionNo: 'library.accessionNo',
    bookTitle: 'library.bookTitle',
    borrowedAt: 'library.borrowedAt',
    dueAt: 'library.dueAt',
    returnedAt: 'library.returnedAt',
  },
};

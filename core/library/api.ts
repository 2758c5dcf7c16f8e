import * as z from 'zod';

import { endpoint, noInput } from '../api/endpoint';
import { recordEndpoints, saved } from '../api/records';
import { date, failsWith, id, optional, studentYearFilter, text } from '../common/fields';
import { studentIdentity } from '../students/api';

// In capitals, so that a typed number and a scanned one name the same book.
const book = z.object({ accessionNo: z.string().toUpperCase().pipe(text(40)) });

export const loanFields = z
  .object({
    studentId: id,
    ...book.shape,
    bookTitle: text(300),
    borrowedAt: date,
    dueAt: date,
    returnedAt: optional(date),
  })
  .refine(({ borrowedAt, dueAt }) => dueAt >= borrowedAt, failsWith('beforeBorrowing', 'dueAt'))
  .refine(
    ({ borrowedAt, returnedAt }) => !returnedAt || returnedAt >= borrowedAt,
    failsWith('beforeBorrowing', 'returnedAt'),
  );
export type LoanFields = z.infer<typeof loanFields>;

const loan = saved(loanFields).extend({ daysOverdue: z.int().describe('0 unless the loan is overdue') });
export type Loan = z.infer<typeof loan>;

const loanWithStudent = loan.extend({ student: studentIdentity });

export const libraryGlance = z.object({ onLoan: z.int(), overdue: z.int() });

const needs = 'library.write';

export const libraryApi = {
  loans: endpoint('GET', '/library', {
    summary: 'A student’s open loans, soonest due first, then the year’s returned ones',
    needs: 'library.read',
    input: studentYearFilter,
    reply: z.array(loan),
  }),
  overdue: endpoint('GET', '/library/overdue', {
    summary: 'Every overdue loan, longest overdue first',
    needs: 'library.readReports',
    input: noInput,
    reply: z.array(loanWithStudent),
  }),
  title: endpoint('GET', '/library/title', {
    summary: 'The title that an accession number was last lent under',
    needs,
    input: book,
    reply: z.object({ bookTitle: z.string().nullable() }),
  }),
  renew: endpoint('POST', '/library/renew', {
    summary: 'Give the open loan of an accession number a later due date',
    needs,
    input: book.extend({ dueAt: date }),
    reply: loanWithStudent,
  }),
  takeBack: endpoint('POST', '/library/return', {
    summary: 'Mark the open loan of an accession number as returned today',
    needs,
    input: book,
    reply: loanWithStudent,
  }),
};

export const loansApi = {
  ...recordEndpoints('/library/loans', { noun: 'a loan', needs, fields: loanFields }),
  read: endpoint('GET', '/library/loans/:id', {
    summary: 'One loan',
    needs,
    input: noInput,
    reply: saved(loanFields),
  }),
};

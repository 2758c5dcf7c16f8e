import * as z from 'zod';

import { noInput } from '../api/endpoint';
import { fileEndpoint } from '../api/files';
import { failsWith, id, studentYearFilter, yearFilter } from '../common/fields';
import { feesApi } from '../fees/api';

const month = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, failsWith('badMonth'));

export const printingApi = {
  reportCard: fileEndpoint('GET', '/report-card.pdf', {
    summary: 'A student’s report card, after School Form 9',
    needs: 'grades.read',
    input: studentYearFilter,
    file: 'pdf',
  }),
  reportCards: fileEndpoint('GET', '/sections/:sectionId/report-cards.pdf', {
    summary: 'A section’s report cards',
    needs: 'grades.read',
    input: noInput,
    file: 'pdf',
  }),
  monthForm: fileEndpoint('GET', '/sections/:sectionId/attendance.xlsx', {
    summary: 'A section’s month of attendance, after School Form 2',
    needs: 'attendance.readSections',
    input: z.object({ month: month.optional().describe('YYYY-MM. This month by default.') }),
    file: 'xlsx',
  }),
  classSheet: fileEndpoint('GET', '/classes/:classId/grades.xlsx', {
    summary: 'A class’s scores and finals',
    needs: 'grades.readDrafts',
    input: noInput,
    file: 'xlsx',
  }),
  statement: fileEndpoint('GET', '/fees/statement.pdf', {
    summary: 'A student’s statement of account',
    needs: 'fees.read',
    input: studentYearFilter,
    file: 'pdf',
  }),
  collections: fileEndpoint('GET', '/fees/collections.xlsx', {
    summary: 'A day’s receipts, with totals by cashier and method',
    needs: 'fees.readReports',
    input: feesApi.collections.input,
    file: 'xlsx',
  }),
  arrears: fileEndpoint('GET', '/fees/arrears.xlsx', {
    summary: 'The students with something overdue',
    needs: 'fees.readReports',
    input: yearFilter,
    file: 'xlsx',
  }),
  roster: fileEndpoint('GET', '/roster.xlsx', {
    summary: 'A section’s students, or without one, the year’s',
    needs: 'students.read',
    input: yearFilter.extend({ sectionId: id.optional() }),
    file: 'xlsx',
  }),
};

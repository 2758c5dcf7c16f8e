import type { Area } from '../http/route';
import { importRoutes } from './importRoutes';
import { planBalances } from './planBalances';
import { planRoster } from './planRoster';
import { planStaff } from './planStaff';
import { progressRoute } from './progress';
import { slipRoutes } from './slips';

export const importsArea: Area = {
  routes: [
    ...importRoutes('students', planRoster, [
      ['studentNo', 14],
      ['lrn', 15],
      ['lastName', 20],
      ['firstName', 20],
      ['middleName', 18],
      ['suffix', 7],
      ['sex', 9],
      ['birthDate', 14, 'date'],
      ['gradeLevel', 12],
      ['section', 16],
      ['address', 40],
      ['phone', 16],
      ['email', 28],
      ['guardian', 26],
      ['relation', 13],
      ['guardianPhone', 18],
      ['guardianEmail', 28],
    ]),
    ...importRoutes('staff', planStaff, [
      ['login', 18],
      ['name', 32],
      ['roles', 24],
      ['email', 32],
    ]),
    ...importRoutes('balances', planBalances, [
      ['studentNo', 14],
      ['lrn', 15],
      ['name', 32],
      ['balance', 14, 'money'],
    ]),
    progressRoute,
    ...slipRoutes,
  ],
  // Someone took the ID, LRN or name while the import was saving.
  unique: {
    users_login_key: ['file', 'previewOutdated'],
    students_lrn_key: ['file', 'previewOutdated'],
    enrollments_year_key: ['file', 'previewOutdated'],
    sections_name_key: ['file', 'previewOutdated'],
  },
};

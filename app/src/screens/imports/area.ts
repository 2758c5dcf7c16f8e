import type { AppArea } from '../../navigation/area';
import { ImportBalancesScreen, ImportStaffScreen, ImportStudentsScreen } from './ImportScreen';
import { SignInSlipsScreen } from './SignInSlipsScreen';

export type ImportRoutes = {
  ImportStudents: undefined;
  ImportStaff: undefined;
  ImportBalances: undefined;
  SignInSlips: { group?: string };
};

export const importsArea: AppArea<ImportRoutes> = {
  screens: {
    ImportStudents: { component: ImportStudentsScreen, path: 'import/students', needs: 'students.write' },
    ImportStaff: { component: ImportStaffScreen, path: 'import/staff', needs: 'accounts.write' },
    ImportBalances: { component: ImportBalancesScreen, path: 'import/balances', needs: 'fees.write' },
    SignInSlips: { component: SignInSlipsScreen, path: 'sign-in-slips', needs: 'studentAccounts.write' },
  },
};

import type { AppArea } from '../../navigation/area';
import { BorrowerSearchScreen } from './BorrowerSearchScreen';
import { LibraryDeskScreen } from './desk/LibraryDeskScreen';
import { LoanFormScreen } from './LoanFormScreen';
import { OverdueBooksScreen } from './OverdueBooksScreen';
import { StudentLoansScreen } from './StudentLoansScreen';
import { useLibraryTodos } from './useLibraryTodos';

export type LibraryRoutes = {
  BorrowerSearch: undefined;
  LibraryDesk: undefined;
  OverdueBooks: undefined;
  StudentLoans: { studentId: string };
  LoanForm: { studentId: string; id?: string };
};

const needs = 'library.readReports';

export const libraryArea: AppArea<LibraryRoutes> = {
  screens: {
    BorrowerSearch: { component: BorrowerSearchScreen, path: 'library', needs },
    LibraryDesk: { component: LibraryDeskScreen, path: 'library/desk', needs: 'library.write' },
    OverdueBooks: { component: OverdueBooksScreen, path: 'library/overdue', needs },
    StudentLoans: { component: StudentLoansScreen, path: 'students/:studentId/library', needs },
    LoanForm: { component: LoanFormScreen, path: 'students/:studentId/loan/:id?', needs: 'library.write' },
  },
  modules: [
    {
      title: 'library.title',
      caption: 'library.caption',
      icon: 'book',
      tone: 'warning',
      needs,
      route: 'BorrowerSearch',
      studentPage: { title: 'library.title', route: 'StudentLoans' },
    },
    {
      title: 'library.desk',
      caption: 'library.deskCaption',
      icon: 'barcode',
      tone: 'info',
      needs: 'library.write',
      route: 'LibraryDesk',
    },
  ],
  useTodos: useLibraryTodos,
};

import type { AppArea } from '../../navigation/area';
import { ClassListScreen } from './ClassListScreen';
import { GradeFormScreen } from './GradeFormScreen';
import { GradeSearchScreen } from './GradeSearchScreen';
import { ClassSheetScreen } from './sheet/ClassSheetScreen';
import { StudentGradesScreen } from './StudentGradesScreen';
import { useGradeTodos } from './useGradeTodos';

export type GradeRoutes = {
  ClassList: undefined;
  ClassSheet: { classId: string; quarter?: string };
  GradeSearch: undefined;
  StudentGrades: { studentId: string };
  GradeForm: { studentId: string; classId: string; quarter: string };
};

const needs = 'grades.readDrafts';

export const gradesArea: AppArea<GradeRoutes> = {
  screens: {
    ClassList: { component: ClassListScreen, path: 'grades', needs },
    ClassSheet: { component: ClassSheetScreen, path: 'grades/classes/:classId/:quarter?', needs },
    GradeSearch: { component: GradeSearchScreen, path: 'grades/students', needs },
    StudentGrades: { component: StudentGradesScreen, path: 'students/:studentId/grades', needs },
    GradeForm: { component: GradeFormScreen, path: 'students/:studentId/grades/:classId/:quarter', needs },
  },
  modules: [
    {
      title: 'grades.title',
      caption: 'grades.caption',
      icon: 'graduation-cap',
      tone: 'accent',
      needs,
      route: 'ClassList',
      studentPage: { title: 'grades.title', route: 'StudentGrades' },
    },
  ],
  useTodos: useGradeTodos,
};

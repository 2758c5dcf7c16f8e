import type { AppArea } from '../../navigation/area';
import { EnrollmentFormScreen } from './EnrollmentFormScreen';
import { GuardianFormScreen } from './GuardianFormScreen';
import { StudentClassesScreen } from './StudentClassesScreen';
import { StudentEditorScreen } from './StudentEditorScreen';
import { StudentListScreen } from './StudentListScreen';
import { StudentProfileScreen } from './StudentProfileScreen';

export type StudentRoutes = {
  StudentList: undefined;
  StudentEditor: { id?: string };
  StudentProfile: { studentId: string };
  GuardianForm: { studentId: string; id?: string };
  EnrollmentForm: { studentId: string; id?: string };
  StudentClasses: { enrollmentId: string };
};

export const studentsArea: AppArea<StudentRoutes> = {
  screens: {
    StudentList: { component: StudentListScreen, path: 'students', needs: 'students.read' },
    StudentEditor: { component: StudentEditorScreen, path: 'student/:id?', needs: 'students.write' },
    StudentProfile: { component: StudentProfileScreen, path: 'students/:studentId', needs: 'students.read' },
    GuardianForm: {
      component: GuardianFormScreen,
      path: 'students/:studentId/guardian/:id?',
      needs: 'students.write',
    },
    EnrollmentForm: {
      component: EnrollmentFormScreen,
      path: 'students/:studentId/enrollment/:id?',
      needs: 'students.write',
    },
    StudentClasses: {
      component: StudentClassesScreen,
      path: 'enrollments/:enrollmentId/classes',
      needs: 'students.write',
    },
  },
  modules: [
    {
      title: 'students.title',
      caption: 'students.caption',
      icon: 'user-graduate',
      tone: 'info',
      needs: 'students.read',
      route: 'StudentList',
      studentPage: { title: 'students.profile', route: 'StudentProfile' },
    },
  ],
};

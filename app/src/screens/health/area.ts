import type { AppArea } from '../../navigation/area';
import { BloodTypeFormScreen } from './BloodTypeFormScreen';
import { ClinicScreen } from './ClinicScreen';
import { ImmunizationFormScreen } from './ImmunizationFormScreen';
import { ClinicSectionScreen } from './sections/ClinicSectionScreen';
import { ClinicSectionsScreen } from './sections/ClinicSectionsScreen';
import { MeasureSheetScreen } from './sections/MeasureSheetScreen';
import { RoundFormScreen } from './sections/RoundFormScreen';
import { VaccineSheetScreen } from './sections/VaccineSheetScreen';
import { StudentHealthScreen } from './StudentHealthScreen';
import { useHealthTodos } from './useHealthTodos';
import { VisitFormScreen } from './VisitFormScreen';

export type HealthRoutes = {
  Clinic: undefined;
  ClinicSections: undefined;
  ClinicSection: { sectionId: string };
  MeasureSheet: { sectionId: string };
  VaccineSheet: { sectionId: string; vaccine?: string; dose?: string };
  RoundForm: { sectionId: string; round: string };
  StudentHealth: { studentId: string };
  VisitForm: { studentId: string; id?: string };
  BloodTypeForm: { studentId: string; id?: string };
  ImmunizationForm: { studentId: string; id?: string };
};

const needs = 'health.write';

export const healthArea: AppArea<HealthRoutes> = {
  screens: {
    Clinic: { component: ClinicScreen, path: 'health', needs },
    ClinicSections: { component: ClinicSectionsScreen, path: 'health/sections', needs },
    ClinicSection: { component: ClinicSectionScreen, path: 'health/sections/:sectionId', needs },
    MeasureSheet: { component: MeasureSheetScreen, path: 'health/sections/:sectionId/measures', needs },
    VaccineSheet: { component: VaccineSheetScreen, path: 'health/sections/:sectionId/vaccine', needs },
    RoundForm: { component: RoundFormScreen, path: 'health/sections/:sectionId/given', needs },
    StudentHealth: { component: StudentHealthScreen, path: 'students/:studentId/health', needs },
    VisitForm: { component: VisitFormScreen, path: 'students/:studentId/visit/:id?', needs },
    BloodTypeForm: { component: BloodTypeFormScreen, path: 'students/:studentId/blood-type/:id?', needs },
    ImmunizationForm: {
      component: ImmunizationFormScreen,
      path: 'students/:studentId/immunization/:id?',
      needs,
    },
  },
  modules: [
    {
      title: 'health.title',
      caption: 'health.caption',
      icon: 'heartbeat',
      tone: 'danger',
      needs,
      route: 'Clinic',
      studentPage: { title: 'health.title', route: 'StudentHealth' },
    },
  ],
  useTodos: useHealthTodos,
};

import type { AppArea } from '../../navigation/area';
import { NextYearScreen } from '../nextYear/NextYearScreen';
import { SchoolHubScreen } from './SchoolHubScreen';
import { SchoolSettingsScreen } from './SchoolSettingsScreen';
import { SectionClassesScreen } from './SectionClassesScreen';
import { SectionFormScreen } from './SectionFormScreen';
import { SectionListScreen } from './SectionListScreen';
import { SubjectFormScreen } from './SubjectFormScreen';
import { SubjectListScreen } from './SubjectListScreen';
import { YearFormScreen } from './YearFormScreen';
import { YearListScreen } from './YearListScreen';

export type SchoolRoutes = {
  SchoolHub: undefined;
  SchoolSettings: undefined;
  YearList: undefined;
  YearForm: { id?: string };
  NextYear: undefined;
  SubjectList: undefined;
  SubjectForm: { id?: string };
  SectionList: undefined;
  SectionForm: { yearId: string; id?: string };
  SectionClasses: { sectionId: string };
};

export const schoolArea: AppArea<SchoolRoutes> = {
  screens: {
    SchoolHub: { component: SchoolHubScreen, path: 'school', needs: 'school.write' },
    SchoolSettings: { component: SchoolSettingsScreen, path: 'school/settings', needs: 'settings.write' },
    YearList: { component: YearListScreen, path: 'school/years', needs: 'school.write' },
    YearForm: { component: YearFormScreen, path: 'school/year/:id?', needs: 'school.write' },
    NextYear: { component: NextYearScreen, path: 'school/next-year', needs: 'school.write' },
    SubjectList: { component: SubjectListScreen, path: 'school/subjects', needs: 'school.write' },
    SubjectForm: { component: SubjectFormScreen, path: 'school/subject/:id?', needs: 'school.write' },
    SectionList: { component: SectionListScreen, path: 'school/sections', needs: 'school.write' },
    SectionForm: {
      component: SectionFormScreen,
      path: 'school/years/:yearId/section/:id?',
      needs: 'school.write',
    },
    SectionClasses: {
      component: SectionClassesScreen,
      path: 'school/sections/:sectionId/classes',
      needs: 'school.write',
    },
  },
  modules: [
    {
      title: 'school.title',
      caption: 'school.caption',
      icon: 'school',
      tone: 'success',
      needs: 'school.write',
      route: 'SchoolHub',
    },
  ],
};

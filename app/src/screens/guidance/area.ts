import type { AppArea } from '../../navigation/area';
import { AgendaScreen } from './AgendaScreen';
import { GuidanceSearchScreen } from './GuidanceSearchScreen';
import { SessionFormScreen } from './SessionFormScreen';
import { StudentGuidanceScreen } from './StudentGuidanceScreen';
import { useGuidanceTodos } from './useGuidanceTodos';

export type GuidanceRoutes = {
  GuidanceSearch: undefined;
  Agenda: undefined;
  StudentGuidance: { studentId: string };
  SessionForm: { studentId: string; id?: string };
};

const needs = 'guidance.write';

export const guidanceArea: AppArea<GuidanceRoutes> = {
  screens: {
    GuidanceSearch: { component: GuidanceSearchScreen, path: 'guidance', needs },
    Agenda: { component: AgendaScreen, path: 'guidance/agenda', needs },
    StudentGuidance: { component: StudentGuidanceScreen, path: 'students/:studentId/guidance', needs },
    SessionForm: { component: SessionFormScreen, path: 'students/:studentId/session/:id?', needs },
  },
  modules: [
    {
      title: 'guidance.title',
      caption: 'guidance.caption',
      icon: 'comments',
      tone: 'success',
      needs,
      route: 'GuidanceSearch',
      studentPage: { title: 'guidance.title', route: 'StudentGuidance' },
    },
    {
      title: 'guidance.agenda',
      caption: 'guidance.agendaCaption',
      icon: 'calendar-day',
      tone: 'accent',
      needs,
      route: 'Agenda',
    },
  ],
  useTodos: useGuidanceTodos,
};

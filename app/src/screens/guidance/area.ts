import type { AppArea } from '../../navigation/area';
import { AgendaScreen } from './AgendaScreen';
import { AppointmentRequestScreen } from './AppointmentRequestScreen';
import { GuidanceScreen } from './GuidanceScreen';
import { GuidanceSearchScreen } from './GuidanceSearchScreen';
import { GuidanceSessionScreen } from './GuidanceSessionScreen';
import { SessionFormScreen } from './SessionFormScreen';
import { StudentGuidanceScreen } from './StudentGuidanceScreen';
import { useGuidanceTodos } from './useGuidanceTodos';

export type GuidanceRoutes = {
  Guidance: undefined;
  GuidanceSession: { id: string };
  AppointmentRequest: undefined;
  GuidanceSearch: undefined;
  Agenda: undefined;
  StudentGuidance: { studentId: string };
  SessionForm: { studentId: string; id?: string };
};

const needs = 'guidance.write';

export const guidanceArea: AppArea<GuidanceRoutes> = {
  screens: {
    Guidance: { component: GuidanceScreen, path: 'guidance', needs: 'student' },
    GuidanceSession: { component: GuidanceSessionScreen, path: 'guidance/sessions/:id', needs: 'student' },
    AppointmentRequest: { component: AppointmentRequestScreen, path: 'guidance/request', needs: 'student' },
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

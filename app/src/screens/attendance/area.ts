import type { AppArea } from '../../navigation/area';
import { MonthFormScreen } from '../printing/MonthFormScreen';
import { AttendanceFormScreen } from './AttendanceFormScreen';
import { AttendanceSearchScreen } from './AttendanceSearchScreen';
import { FollowUpsScreen } from './FollowUpsScreen';
import { GateScreen } from './gate/GateScreen';
import { NoClassDayFormScreen } from './NoClassDayFormScreen';
import { NoClassDayListScreen } from './NoClassDayListScreen';
import { RollCallScreen } from './roll/RollCallScreen';
import { RollCallListScreen } from './RollCallListScreen';
import { StudentAttendanceScreen } from './StudentAttendanceScreen';
import { useAttendanceTodos } from './useAttendanceTodos';

export type AttendanceRoutes = {
  RollCallList: undefined;
  RollCall: { sectionId: string; date?: string };
  FollowUps: undefined;
  MonthForm: undefined;
  AttendanceSearch: undefined;
  StudentAttendance: { studentId: string };
  AttendanceForm: { studentId: string; date?: string };
  NoClassDayList: undefined;
  NoClassDayForm: { id?: string };
  Gate: undefined;
};

const needs = 'attendance.readSections';

export const attendanceArea: AppArea<AttendanceRoutes> = {
  screens: {
    RollCallList: { component: RollCallListScreen, path: 'attendance', needs },
    RollCall: { component: RollCallScreen, path: 'attendance/sections/:sectionId/:date?', needs },
    FollowUps: { component: FollowUpsScreen, path: 'attendance/follow-ups', needs },
    MonthForm: { component: MonthFormScreen, path: 'attendance/monthly', needs },
    AttendanceSearch: { component: AttendanceSearchScreen, path: 'attendance/students', needs },
    StudentAttendance: { component: StudentAttendanceScreen, path: 'students/:studentId/attendance', needs },
    AttendanceForm: {
      component: AttendanceFormScreen,
      path: 'students/:studentId/attendance/day/:date?',
      needs: 'attendance.write',
    },
    NoClassDayList: {
      component: NoClassDayListScreen,
      path: 'attendance/no-class-days',
      needs: 'school.read',
    },
    NoClassDayForm: {
      component: NoClassDayFormScreen,
      path: 'attendance/no-class-day/:id?',
      needs: 'school.write',
    },
    Gate: { component: GateScreen, path: 'gate', needs: 'attendance.scan' },
  },
  modules: [
    {
      title: 'attendance.title',
      caption: 'attendance.caption',
      icon: 'calendar-check',
      tone: 'success',
      needs,
      route: 'RollCallList',
      studentPage: { title: 'attendance.title', route: 'StudentAttendance', secondary: true },
    },
    {
      title: 'attendance.gate',
      caption: 'attendance.gateCaption',
      icon: 'id-card',
      tone: 'info',
      needs: 'attendance.scan',
      route: 'Gate',
    },
  ],
  useTodos: useAttendanceTodos,
};

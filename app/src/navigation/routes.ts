import { StackActions, type NavigatorScreenParams } from '@react-navigation/native';

import type { AccountRoutes } from '../screens/accounts/area';
import type { AnnouncementRoutes } from '../screens/announcements/area';
import type { AttendanceRoutes } from '../screens/attendance/area';
import type { FeeRoutes } from '../screens/fees/area';
import type { GradeRoutes } from '../screens/grades/area';
import type { GuidanceRoutes } from '../screens/guidance/area';
import type { HealthRoutes } from '../screens/health/area';
import type { ImportRoutes } from '../screens/imports/area';
import type { LibraryRoutes } from '../screens/library/area';
import type { SchoolRoutes } from '../screens/school/area';
import type { StudentRoutes } from '../screens/students/area';
import type { OwnRecordRoutes, SettingsRoutes } from './ownScreens';

export type TabRoutes = Record<'Dashboard' | 'Grades' | 'Attendance' | 'Fees' | 'More', undefined>;

export type Routes = {
  SignIn: undefined;
  ForgotPassword: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  StaffHome: undefined;
} & OwnRecordRoutes &
  SettingsRoutes &
  AccountRoutes &
  AnnouncementRoutes &
  AttendanceRoutes &
  FeeRoutes &
  GradeRoutes &
  GuidanceRoutes &
  HealthRoutes &
  ImportRoutes &
  LibraryRoutes &
  SchoolRoutes &
  StudentRoutes;

/** The routes that can be opened with these parameters. */
export type RouteTaking<Params> = {
  [Name in keyof Routes]: Params extends Routes[Name] ? Name : never;
}[keyof Routes];

export function replaceWith<Name extends keyof Routes>(name: Name, params: Routes[Name]) {
  return StackActions.replace(name, params);
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

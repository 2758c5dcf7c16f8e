import { ChangePasswordScreen } from '../screens/accounts/ChangePasswordScreen';
import { SettingsScreen } from '../screens/accounts/SettingsScreen';
import { AnnouncementScreen } from '../screens/announcements/AnnouncementScreen';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { FeeDetailScreen } from '../screens/fees/account/FeeDetailScreen';
import { AppointmentRequestScreen } from '../screens/guidance/AppointmentRequestScreen';
import { GuidanceScreen } from '../screens/guidance/GuidanceScreen';
import { GuidanceSessionScreen } from '../screens/guidance/GuidanceSessionScreen';
import { HealthScreen } from '../screens/health/HealthScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { ProfileScreen } from '../screens/students/ProfileScreen';
import type { ScreensOf } from './area';

export type SettingsRoutes = Record<'Settings' | 'ChangePassword', undefined>;

export const settingsScreens: ScreensOf<SettingsRoutes> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  ChangePassword: { component: ChangePasswordScreen, path: 'settings/password' },
};

export type OwnRecordRoutes = {
  Profile: undefined;
  FeeDetail: { id: string };
  Health: undefined;
  Library: undefined;
  Guidance: undefined;
  GuidanceSession: { id: string };
  AppointmentRequest: undefined;
  Announcements: undefined;
  Announcement: { id: string };
};

/** What a student opens over the tabs. */
export const ownRecordScreens: ScreensOf<OwnRecordRoutes> = {
  Profile: { component: ProfileScreen, path: 'profile' },
  FeeDetail: { component: FeeDetailScreen, path: 'fees/:id' },
  Health: { component: HealthScreen, path: 'health' },
  Library: { component: LibraryScreen, path: 'library' },
  Guidance: { component: GuidanceScreen, path: 'guidance' },
  GuidanceSession: { component: GuidanceSessionScreen, path: 'guidance/sessions/:id' },
  AppointmentRequest: { component: AppointmentRequestScreen, path: 'guidance/request' },
  Announcements: { component: AnnouncementsScreen, path: 'announcements' },
  Announcement: { component: AnnouncementScreen, path: 'announcements/:id' },
};

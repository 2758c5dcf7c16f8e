import type { AppArea } from '../../navigation/area';
import { AnnouncementsScreen } from './AnnouncementsScreen';

export type AnnouncementRoutes = { Announcements: undefined };

export const announcementsArea: AppArea<AnnouncementRoutes> = {
  screens: { Announcements: { component: AnnouncementsScreen, path: 'announcements', needs: 'student' } },
};

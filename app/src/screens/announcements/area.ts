import type { AppArea } from '../../navigation/area';
import { AnnouncementFormScreen } from './AnnouncementFormScreen';
import { AnnouncementScreen } from './AnnouncementScreen';
import { AnnouncementsScreen } from './AnnouncementsScreen';
import { PostScreen } from './PostScreen';

export type AnnouncementRoutes = {
  Announcements: undefined;
  Announcement: { id: string };
  Posts: undefined;
  Post: { id: string };
  AnnouncementForm: { id?: string };
};

const needs = 'announcements.post';

export const announcementsArea: AppArea<AnnouncementRoutes> = {
  screens: {
    Announcements: { component: AnnouncementsScreen, path: 'announcements', needs: 'student' },
    Announcement: { component: AnnouncementScreen, path: 'announcements/:id', needs: 'student' },
    Posts: { component: AnnouncementsScreen, path: 'announcements', needs },
    Post: { component: PostScreen, path: 'announcements/:id', needs },
    AnnouncementForm: { component: AnnouncementFormScreen, path: 'announcement/:id?', needs },
  },
  modules: [
    {
      title: 'announcements.title',
      caption: 'announcements.caption',
      icon: 'bullhorn',
      tone: 'warning',
      needs,
      route: 'Posts',
    },
  ],
};

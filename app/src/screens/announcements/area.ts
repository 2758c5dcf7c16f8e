import type { AppArea } from '../../navigation/area';
import { AnnouncementFormScreen } from './AnnouncementFormScreen';
import { AnnouncementsScreen } from './AnnouncementsScreen';
import { PostScreen } from './PostScreen';

export type AnnouncementRoutes = {
  Posts: undefined;
  Post: { id: string };
  AnnouncementForm: { id?: string };
};

const needs = 'announcements.post';

export const announcementsArea: AppArea<AnnouncementRoutes> = {
  screens: {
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

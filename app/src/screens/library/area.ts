import type { AppArea } from '../../navigation/area';
import { LibraryScreen } from './LibraryScreen';

export type LibraryRoutes = { Library: undefined };

export const libraryArea: AppArea<LibraryRoutes> = {
  screens: { Library: { component: LibraryScreen, path: 'library', needs: 'student' } },
};

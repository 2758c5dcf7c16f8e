import type { AppArea } from '../../navigation/area';
import { GuidanceScreen } from './GuidanceScreen';

export type GuidanceRoutes = { Guidance: undefined };

export const guidanceArea: AppArea<GuidanceRoutes> = {
  screens: { Guidance: { component: GuidanceScreen, path: 'guidance', needs: 'student' } },
};

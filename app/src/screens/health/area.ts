import type { AppArea } from '../../navigation/area';
import { HealthScreen } from './HealthScreen';

export type HealthRoutes = { Health: undefined };

export const healthArea: AppArea<HealthRoutes> = {
  screens: { Health: { component: HealthScreen, path: 'health', needs: 'student' } },
};

import type { AppArea } from '../../navigation/area';

export type FeeRoutes = Record<never, never>;

export const feesArea: AppArea<FeeRoutes> = { screens: {} };

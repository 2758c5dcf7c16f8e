import type { AppArea } from '../../navigation/area';

export type AttendanceRoutes = Record<never, never>;

export const attendanceArea: AppArea<AttendanceRoutes> = { screens: {} };

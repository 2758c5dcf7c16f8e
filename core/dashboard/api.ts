import * as z from 'zod';

import { announcementsGlance } from '../announcements/api';
import { endpoint } from '../api/endpoint';
import { attendanceGlance } from '../attendance/api';
import { yearFilter } from '../common/fields';
import { feesGlance } from '../fees/api';
import { gradesGlance } from '../grades/api';
import { libraryGlance } from '../library/api';

const dashboard = z.object({
  grades: gradesGlance,
  attendance: attendanceGlance,
  fees: feesGlance,
  library: libraryGlance,
  announcements: announcementsGlance,
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardApi = {
  read: endpoint('GET', '/dashboard', {
    summary: 'The figures on a student’s Dashboard',
    needs: 'dashboard.read',
    input: yearFilter,
    reply: dashboard,
  }),
};

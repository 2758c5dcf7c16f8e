import { dashboardApi } from '@talaan/core/dashboard/api';

import { readLatestAnnouncements } from '../announcements/queries';
import { readAttendanceGlance } from '../attendance/readers';
import { readFeesGlance } from '../fees/ledgers';
import { readGradeReport } from '../grades/report';
import { studentInReach } from '../http/reach';
import { route, type Area } from '../http/route';
import { readLibraryGlance } from '../library/queries';

export const dashboardArea: Area = {
  routes: [
    // Each figure comes from its own area's reader, so a card can't disagree with its screen.
    route(dashboardApi.read, async (call) => {
      const studentId = await studentInReach(call, undefined);
      const [grades, attendance, fees, library, announcements] = await Promise.all([
        readGradeReport(call.db, studentId, call.yearId),
        readAttendanceGlance(call.db, studentId, call.yearId, call.today),
        readFeesGlance(call.db, studentId, call.yearId, call.today),
        readLibraryGlance(call, studentId),
        readLatestAnnouncements(call, studentId),
      ]);
      return { grades, attendance, fees, library, announcements };
    }),
  ],
};

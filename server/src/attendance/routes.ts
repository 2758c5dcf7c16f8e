import { attendanceApi } from '@talaan/core/attendance/api';

import { studentInReach } from '../http/reach';
import { route, type Area } from '../http/route';
import { readFollowUps } from './followUps';
import { noClassDayRoutes } from './noClassDays';
import { readProgress } from './overview';
import { readPackedYear } from './readers';
import { readRollCall, saveRollCall } from './rollCall';
import { recordScan } from './scans';
import { markDay, unmarkDay } from './studentDay';

export const attendanceArea: Area = {
  routes: [
    route(attendanceApi.ofStudent, async (call, { studentId }) =>
      readPackedYear(call.db, await studentInReach(call, studentId), call.yearId),
    ),
    route(attendanceApi.mark, markDay),
    route(attendanceApi.unmark, unmarkDay),
    route(attendanceApi.progress, (call, { date = call.today }) => readProgress(call, date)),
    route(attendanceApi.followUps, readFollowUps),
    route(attendanceApi.rollCall, (call, { sectionId, date = call.today }) =>
      readRollCall(call, sectionId, date),
    ),
    route(attendanceApi.saveRollCall, (call, { sectionId, date, marks }) =>
      saveRollCall(call, sectionId, date, marks),
    ),
    route(attendanceApi.scan, recordScan),
    ...noClassDayRoutes,
  ],
};

import { guidanceApi, guidanceSessionsApi } from '@talaan/core/guidance/api';
import { isBooked, isOver } from '@talaan/core/guidance/rules';

import { logListOpening, logOpening, openRecord } from '../audit/openings';
import { findRepeat, insertRecord, lockRecord, updateRecord } from '../db/records';
import { refuseFuture, refusePast } from '../http/days';
import { studentInReach } from '../http/reach';
import { recordRoutes } from '../http/recordRoutes';
import { Refusal } from '../http/refusal';
import { route, type Area } from '../http/route';
import {
  countWaiting,
  findSharedSessions,
  listCounselors,
  readAgenda,
  readFullSession,
  readSessionsOf,
} from './queries';

const kind = 'guidance_sessions';

export const guidanceArea: Area = {
  routes: [
    route(guidanceApi.sessions, (call, input) =>
      openRecord(call, kind, input.studentId, (studentId) =>
        findSharedSessions(call.db, { studentId, yearId: call.yearId }),
      ),
    ),

    route(guidanceApi.request, async (call, asked) => {
      const request = { ...asked, studentId: await studentInReach(call, undefined) };
      if (await findRepeat(call.db, 'guidanceSessions', request)) return;
      refusePast(call, request, 'date');
      await insertRecord(call.db, 'guidanceSessions', {
        ...request,
        status: 'requested',
        sharedWithStudent: false,
      });
    }),

    route(guidanceApi.withdraw, async (call, { id }) => {
      const { studentId, status } = await lockRecord(call.db, 'guidanceSessions', id);
      await studentInReach(call, studentId);
      if (isBooked(status)) throw new Refusal(409, 'requestAnswered');
      await updateRecord(call.db, 'guidanceSessions', id, { status: 'cancelled' });
    }),

    route(guidanceApi.ofStudent, (call, input) =>
      openRecord(call, kind, input.studentId, (studentId) => readSessionsOf(call, studentId)),
    ),

    route(guidanceApi.agenda, async (call) => {
      const sessions = await readAgenda(call);
      await logListOpening(call, kind, sessions);
      return sessions;
    }),

    route(guidanceApi.waiting, countWaiting),
    route(guidanceApi.counselors, ({ db }) => listCounselors(db)),

    route(guidanceSessionsApi.read, async (call, { id }) => {
      const session = await readFullSession(call.db, id);
      await logOpening(call, kind, session.studentId);
      return session;
    }),

    ...recordRoutes(guidanceSessionsApi, 'guidanceSessions', {
      async prepare(call, session, current) {
        if (isOver(session.status)) refuseFuture(call, session, 'date');
        // A session keeps a counselor who has since left.
        const isAssigned = session.counselorId && session.counselorId !== current?.counselorId;
        if (isAssigned && !(await listCounselors(call.db)).some(({ id }) => id === session.counselorId)) {
          throw Refusal.at('counselorId', 'notACounselor');
        }
        return session;
      },
    }),
  ],
  unique: { guidance_sessions_request_key: ['status', 'requestWaiting'] },
};

import { announcementsApi } from '@talaan/core/announcements/api';
import type { Endpoint, Sent } from '@talaan/core/api/endpoint';
import { attendanceApi } from '@talaan/core/attendance/api';
import { dashboardApi } from '@talaan/core/dashboard/api';
import { feesApi } from '@talaan/core/fees/api';
import { gradesApi } from '@talaan/core/grades/api';
import { guidanceApi } from '@talaan/core/guidance/api';
import { healthApi } from '@talaan/core/health/api';
import { libraryApi } from '@talaan/core/library/api';
import { studentsApi } from '@talaan/core/students/api';

import type { Session } from '../stores/session';
import { readOptions } from './queries';

const FRESH_MS = 15 * 60_000;

/** Fetches what each of a student's screens reads, so that one never opened still works offline. */
export async function prefetchYear(session: Session, yearId: string | undefined): Promise<void> {
  const fetch = <E extends Endpoint>(endpoint: E, sent: Sent<E>) =>
    session.queryClient.fetchQuery({ ...readOptions(session, endpoint, sent), staleTime: FRESH_MS });

  await session.unattended(() =>
    Promise.allSettled([
      fetch(dashboardApi.read, { yearId }),
      fetch(gradesApi.report, { yearId }),
      fetch(attendanceApi.ofStudent, { yearId }),
      fetch(feesApi.account, { yearId }),
      fetch(healthApi.record, { yearId }),
      fetch(libraryApi.loans, { yearId }),
      fetch(guidanceApi.sessions, { yearId }),
      fetch(studentsApi.profile, {}),
      // Each new post shifts every page, so keeping them all would cost a prepaid phone too much.
      fetch(announcementsApi.list, { yearId, page: 1 }).then(
        async ({ reply }) => reply.hasMore && fetch(announcementsApi.list, { yearId, page: 2 }),
      ),
    ]),
  );
}

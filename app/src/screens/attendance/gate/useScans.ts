import { attendanceApi } from '@talaan/core/attendance/api';
import { useEffect } from 'react';

import type { ApiError } from '../../../api/api';
import { useMe, useSession } from '../../../hooks/useSession';
import { newId } from '../../../platform/newId';
import { useSessionStore, type Session } from '../../../stores/session';
import { changeScans, isUnsent, useScanStore, type Outcome, type Scan } from './scanStore';

const RETRY_MS = 3000;
const RECENT_SCANS = 20;

const mayPassLater = ({ status, reply }: ApiError) =>
  [0, 401, 429].includes(status) || status >= 500 || reply.code === 'passwordChangeRequired';

function settle(session: Session, scan: Scan, outcome: Outcome): void {
  const signedIn = useSessionStore.getState().session === session;
  changeScans((scans) =>
    scans
      .map((one) => (one.id === scan.id ? { ...scan, ...outcome } : one))
      .filter((one) => signedIn || one.id !== scan.id || isUnsent(one))
      .filter(({ state }, index) => state !== 'saved' || index < RECENT_SCANS),
  );
}

/** False if the server didn't answer. */
async function deliver(session: Session, scan: Scan): Promise<boolean> {
  const secondsAgo = Math.max(0, Math.floor((Date.now() - scan.scannedAt) / 1000));
  try {
    const { reply } = await session.send(attendanceApi.scan, { code: scan.code, secondsAgo });
    settle(session, scan, { state: reply.enrolled ? 'saved' : 'notEnrolled', saved: reply });
    return true;
  } catch (caught) {
    const error = caught as ApiError;
    settle(
      session,
      scan,
      mayPassLater(error) ? { state: 'retrying' } : { state: 'refused', why: error.message },
    );
    return error.status !== 0;
  }
}

/** One at a time: a request that waited in the browser's queue would be stored with a later time than its own. */
async function resend(session: Session, schoolCode: string): Promise<void> {
  const { scans } = useScanStore.getState();
  const waiting = scans.filter((scan) => scan.state === 'retrying' && scan.schoolCode === schoolCode);
  for (const scan of waiting.reverse()) {
    if (useSessionStore.getState().session !== session || !(await deliver(session, scan))) return;
  }
}

/** The gate's scans, newest first. One that can't reach the server is sent again, with its own time, until it does. */
export function useScans() {
  const session = useSession();
  const schoolCode = useMe().school.code;
  const scans = useScanStore().scans.filter((scan) => scan.schoolCode === schoolCode);

  useEffect(() => {
    let busy = false;
    async function retry() {
      if (busy) return;
      busy = true;
      await resend(session, schoolCode);
      busy = false;
    }
    void retry();
    const timer = setInterval(retry, RETRY_MS);
    return () => clearInterval(timer);
  }, [session, schoolCode]);

  function add(code: string) {
    const scan: Scan = { id: newId(), schoolCode, code, scannedAt: Date.now(), state: 'sending' };
    changeScans((all) => [scan, ...all]);
    void deliver(session, scan);
  }

  const dismiss = ({ id }: Scan) => changeScans((all) => all.filter((one) => one.id !== id));
  return { scans, add, dismiss };
}

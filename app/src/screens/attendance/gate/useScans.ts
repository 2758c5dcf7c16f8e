import { attendanceApi, type SavedScan } from '@talaan/core/attendance/api';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';

import type { ApiError } from '../../../api/api';
import { useSession } from '../../../hooks/useSession';
import { newId } from '../../../platform/newId';
import { showToast } from '../../../stores/toast';

const RETRY_MS = 3000;
const RECENT_SCANS = 20;

type Outcome =
  | { state: 'sending' | 'retrying' }
  | { state: 'saved'; saved: SavedScan }
  | { state: 'refused'; why: string };
export type Scan = { id: string; code: string; scannedAt: number } & Outcome;

/** The gate's scans, newest first. One that can't reach the server is sent again, with its own time, until it does. */
export function useScans() {
  const { send } = useSession();
  const [scans, setScans] = useState<Scan[]>([]);
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  function outcomeOf({ status, message }: ApiError): Outcome {
    // This page is gone by now.
    if (status === 401) showToast(t('attendance.scanSignedOut'), 'danger');
    return status === 0 || status === 429 || status >= 500
      ? { state: 'retrying' }
      : { state: 'refused', why: message };
  }

  async function deliver(scan: Scan) {
    const secondsAgo = Math.max(0, Math.floor((Date.now() - scan.scannedAt) / 1000));
    const outcome = await send(attendanceApi.scan, { code: scan.code, secondsAgo }).then(
      ({ reply }): Outcome => ({ state: 'saved', saved: reply }),
      outcomeOf,
    );
    setScans((all) =>
      all
        .map((one) => (one.id === scan.id ? { ...scan, ...outcome } : one))
        .filter(({ state }, index) => state !== 'saved' || index < RECENT_SCANS),
    );
    if (outcome.state === 'retrying') setTimeout(() => open.current && deliver(scan), RETRY_MS);
  }

  function add(code: string) {
    const scan: Scan = { id: newId(), code, scannedAt: Date.now(), state: 'sending' };
    setScans((all) => [scan, ...all]);
    void deliver(scan);
  }

  const dismiss = ({ id }: Scan) => setScans((all) => all.filter((one) => one.id !== id));
  return { scans, add, dismiss };
}

import type { SavedScan } from '@talaan/core/attendance/api';
import { create } from 'zustand';

import { warnBeforeClosing } from '../../../platform/page';
import { useSessionStore } from '../../../stores/session';

export type Outcome =
  | { state: 'sending' | 'retrying' }
  | { state: 'saved' | 'notEnrolled'; saved: SavedScan }
  | { state: 'refused'; why: string };
export type Scan = { id: string; schoolCode: string; code: string; scannedAt: number } & Outcome;

/** The gate's scans, newest first. They are never written to the device. */
export const useScanStore = create<{ scans: Scan[] }>(() => ({ scans: [] }));

export const changeScans = (change: (scans: Scan[]) => Scan[]) =>
  useScanStore.setState(({ scans }) => ({ scans: change(scans) }));

export const isUnsent = ({ state }: Scan) => state === 'sending' || state === 'retrying';

export const useUnsentCount = () => useScanStore(({ scans }) => scans.filter(isUnsent).length);

// A long outage outlasts the session. An unsent scan holds only what the reader typed, so it waits for the next one.
useSessionStore.subscribe(() => changeScans((scans) => scans.filter(isUnsent)));

let liftWarning: (() => void) | undefined;
useScanStore.subscribe(({ scans }) => {
  liftWarning?.();
  liftWarning = scans.some(isUnsent) ? warnBeforeClosing() : undefined;
});

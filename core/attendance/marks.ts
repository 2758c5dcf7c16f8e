import type { Mark, MarkAndScans, MarkChange, RollProgress, Status } from './api';

const SHORTEST_STAY_MINUTES = 10;

export const noMark: Mark = { status: null, lateMinutes: 0, timeIn: null, timeOut: null };
export const noRecord: MarkAndScans = { ...noMark, firstScan: null, lastScan: null };

const minuteOfDay = (time: string) => 60 * Number(time.slice(0, 2)) + Number(time.slice(3, 5));
const minutesBetween = (from: string, to: string) => minuteOfDay(to) - minuteOfDay(from);

export function markIn({ status, lateMinutes, timeIn, timeOut }: Mark): Mark {
  return { status, lateMinutes, timeIn, timeOut };
}

export function isSameMark(one: Mark, other: Mark): boolean {
  return (Object.keys(noMark) as (keyof Mark)[]).every((field) => one[field] === other[field]);
}

export function arrivalAt(time: string, startTime: string): { status: Status; lateMinutes: number } {
  const lateMinutes = Math.max(0, minutesBetween(startTime, time));
  return { status: lateMinutes ? 'late' : 'present', lateMinutes };
}

/** The mark to store for what staff entered. A time-in decides between present and late. */
export function markFor(entered: Pick<MarkChange, keyof Mark>, startTime: string): Mark {
  const { status, lateMinutes, timeIn, timeOut } = entered;
  if (timeIn && status !== 'excused') return { ...arrivalAt(timeIn, startTime), timeIn, timeOut };
  return { status, lateMinutes: status === 'late' ? (lateMinutes ?? 0) : 0, timeIn, timeOut };
}

/** The times to show: those that staff typed, or else the gate's. */
export function timesOf(day: MarkAndScans): Pick<Mark, 'timeIn' | 'timeOut'> {
  const { firstScan, lastScan } = day;
  const scannedAfterLeaving = firstScan && day.timeOut && firstScan > day.timeOut;
  const timeIn = day.timeIn ?? (scannedAfterLeaving ? null : firstScan);
  const scannedOut = timeIn && lastScan && minutesBetween(timeIn, lastScan) >= SHORTEST_STAY_MINUTES;
  return { timeIn, timeOut: day.timeOut ?? (scannedOut ? lastScan : null) };
}

/** A roll call's mark for a student whom the teacher hasn't tapped: the stored one, or what the gate proposes, or `rest`. */
export function untappedMark(day: MarkAndScans, startTime: string, rest: Status | null): Mark {
  if (day.status) return markIn(day);
  return { ...noMark, ...(day.firstScan ? arrivalAt(day.firstScan, startTime) : { status: rest }) };
}

/** A roll call's mark after a tap. It drops only the typed times that contradict the new status. */
export function tappedMark(day: MarkAndScans, startTime: string, status: Status | null): Mark {
  if (status === day.status) return markIn(day);
  if (status === null || status === 'absent') return { ...noMark, status };
  if (status === 'excused') return { ...markIn(day), status, lateMinutes: 0 };

  const { timeIn } = timesOf(day);
  const arrival = timeIn ? arrivalAt(timeIn, startTime) : undefined;
  return arrival?.status === status
    ? { ...markIn(day), ...arrival }
    : { ...noMark, status, timeOut: day.timeOut };
}

export function rollStateOf({ noClassReason, expected, marked, excused }: RollProgress) {
  if (noClassReason) return 'noClass';
  if (marked === expected) return 'taken';
  // Excuses can be entered ahead, so they don't show that anyone has begun.
  return marked === excused ? 'notTaken' : 'begun';
}

export const isWaiting = (progress: RollProgress) => ['notTaken', 'begun'].includes(rollStateOf(progress));

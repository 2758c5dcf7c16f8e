import { NO_VALUE } from '../common/formats';
import { divideHalfUp, formatDecimal, sumOf } from '../common/numbers';
import type { AttendanceDay, PackedAttendance, Status } from './api';

export const LONG_ABSENCE_DAYS = 5;

/** A student's records, oldest first, and the no-class days of their grade level. */
export interface Attendance extends Pick<PackedAttendance, 'noClassDays'> {
  days: AttendanceDay[];
}

function dayOf(line: string): AttendanceDay {
  const [date = '', status, lateMinutes, timeIn, timeOut, firstScan, lastScan] = line.split(',');
  return {
    date,
    status: (status as Status) || null,
    lateMinutes: Number(lateMinutes),
    timeIn: timeIn || null,
    timeOut: timeOut || null,
    firstScan: firstScan || null,
    lastScan: lastScan || null,
  };
}

export function unpack({ days, noClassDays }: PackedAttendance): Attendance {
  return { days: days ? days.split('\n').sort().map(dayOf) : [], noClassDays };
}

export function noClassReasonOn(date: string, { noClassDays }: Pick<Attendance, 'noClassDays'>) {
  return noClassDays.find(([first, last]) => first <= date && date <= last)?.[2];
}

/** The days that count: those that staff marked, less no-class days. With a month (YYYY-MM), only its days. */
export function schoolDaysOf(attendance: Attendance, month = ''): AttendanceDay[] {
  return attendance.days.filter(
    ({ date, status }) => status && date.startsWith(month) && !noClassReasonOn(date, attendance),
  );
}

export interface Summary extends Record<Status, number> {
  /** In tenths of a percent. */
  rate: number | null;
  /** In tenths. */
  lateHours: number;
}

/** The totals of the whole year, or of one month (YYYY-MM). */
export function summaryOf(attendance: Attendance, month?: string): Summary {
  const days = schoolDaysOf(attendance, month);
  const counts = { present: 0, late: 0, absent: 0, excused: 0 };
  for (const { status } of days) if (status) counts[status] += 1;
  const expected = days.length - counts.excused;
  return {
    ...counts,
    rate: expected ? divideHalfUp(1000 * (counts.present + counts.late), expected) : null,
    lateHours: divideHalfUp(10 * sumOf(days, (day) => day.lateMinutes), 60),
  };
}

export function formatRate(rate: number | null): string {
  return rate === null ? NO_VALUE : `${formatDecimal(rate, 1)}%`;
}

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { datesOfMonth, monthsSpanning } from '../common/calendar';
import { statuses } from './api';
import { arrivalAt, markFor, noRecord, tappedMark, timesOf, untappedMark } from './marks';
import { formatRate, summaryOf } from './rules';

const dates = ['2026-11', '2026-12', '2027-01'].flatMap(datesOfMonth);
const marked = (count, status, lateMinutes = 0) => Array(count).fill({ ...noRecord, status, lateMinutes });
const attendanceOf = (marks, noClassDays = []) => ({
  days: marks.map((mark, index) => ({ ...mark, date: dates[index] })),
  noClassDays,
});

const anyTime = fc
  .integer({ min: 420, max: 479 })
  .map((minute) => `07:${String(minute % 60).padStart(2, '0')}`);
const anySpan = fc.tuple(anyTime, anyTime).map((times) => times.sort());
/** Any day that the server could have stored. */
const anyDay = fc
  .record({
    status: fc.constantFrom(null, ...statuses),
    lateMinutes: fc.nat(720),
    typed: anySpan,
    isTyped: fc.tuple(fc.boolean(), fc.boolean()),
    scans: fc.oneof(anySpan, fc.constant([null, null])),
  })
  .map(({ status, lateMinutes, typed, isTyped, scans: [firstScan, lastScan] }) => {
    const [timeIn, timeOut] = typed.map((time, end) =>
      isTyped[end] && status && status !== 'absent' ? time : null,
    );
    return { ...markFor({ status, lateMinutes, timeIn, timeOut }, '07:30'), firstScan, lastScan };
  });

test('15 present, 2 late by 30 minutes, 2 absent and 1 excused are 89.5% and 1.0 hours', () => {
  const month = [
    ...marked(15, 'present'),
    ...marked(2, 'late', 30),
    ...marked(2, 'absent'),
    ...marked(1, 'excused'),
  ];
  expect(summaryOf(attendanceOf(month))).toEqual({
    present: 15,
    late: 2,
    absent: 2,
    excused: 1,
    rate: 895,
    lateHours: 10,
  });
});

test('9 and 600 late minutes are 0.2 and 10.0 hours', () => {
  expect([9, 600].map((minutes) => summaryOf(attendanceOf(marked(1, 'late', minutes))).lateHours)).toEqual([
    2, 100,
  ]);
});

test('a month of excused or unmarked days has no rate', () => {
  expect(formatRate(summaryOf(attendanceOf([...marked(3, 'excused'), ...marked(2, null)])).rate)).toBe('—');
});

test('20 days present, one of them suspended afterwards, are 19 present and 100.0%', () => {
  const summary = summaryOf(attendanceOf(marked(20, 'present'), [[dates[4], dates[4], 'Typhoon']]));
  expect([summary.present, formatRate(summary.rate)]).toEqual([19, '100.0%']);
});

test('07:30:59 is on time, and 07:31 is 1 minute late', () => {
  expect(['07:30:59', '07:31'].map((time) => arrivalAt(time, '07:30'))).toEqual([
    { status: 'present', lateMinutes: 0 },
    { status: 'late', lateMinutes: 1 },
  ]);
});

test('the last scan is the time-out only if it is 10 minutes or more after the time-in', () => {
  const timeOutAfter = (lastScan) => timesOf({ ...noRecord, firstScan: '07:55', lastScan }).timeOut;
  expect(['07:55', '08:04', '08:05'].map(timeOutAfter)).toEqual([null, null, '08:05']);
});

test('the months add up to the year, and a no-class day counts as if it had no record', () => {
  fc.assert(
    fc.property(
      fc.array(anyDay, { maxLength: dates.length, size: 'max' }),
      fc.subarray(dates),
      (days, off) => {
        const attendance = attendanceOf(
          days,
          off.map((date) => [date, date, 'Typhoon']),
        );
        const year = summaryOf(attendance);
        expect(year).toEqual(
          summaryOf({ days: attendance.days.filter(({ date }) => !off.includes(date)), noClassDays: [] }),
        );
        const months = monthsSpanning(dates).map((month) => summaryOf(attendance, month));
        for (const status of statuses)
          expect(months.reduce((sum, month) => sum + month[status], 0)).toBe(year[status]);
      },
    ),
  );
});

test('no mix of typed times and scans shows a time-out before the time-in', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const { timeIn, timeOut } = timesOf(day);
      expect(!timeIn || !timeOut || timeIn <= timeOut).toBe(true);
    }),
  );
});

test('the server stores the very mark that a tap shows', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom(null, ...statuses), (day, status) => {
      const tapped = tappedMark(day, '07:30', status);
      expect(markFor(tapped, '07:30')).toEqual({ ...tapped, status });
    }),
  );
});

test('neither a scan nor “Mark the rest present” changes a marked day', () => {
  fc.assert(
    fc.property(
      anyDay.filter(({ status }) => status),
      (day) => {
        expect(day).toMatchObject(untappedMark(day, '07:30', 'present'));
      },
    ),
  );
});

import { expect, test } from 'vitest';

import {
  datesOfMonth,
  daysBetween,
  formatWeekday,
  monthsSpanning,
  shiftDate,
  weekdayOf,
  weeksOfMonth,
} from './calendar';

test('a calendar has each day once, under its weekday', () => {
  expect(formatWeekday('2026-11-20', 'en')).toBe('Friday, November 20');
  expect(datesOfMonth('2028-02')).toHaveLength(29);
  for (const month of monthsSpanning(['2028-12-31', '2026-01-31'])) {
    const cells = weeksOfMonth(month).flat();
    expect(cells.filter((date, cell) => date && weekdayOf(date) === cell % 7)).toEqual(datesOfMonth(month));
  }
});

test('days are counted on the calendar, across a leap day and the machine’s daylight saving', () => {
  expect(shiftDate('2028-02-28', 14)).toBe('2028-03-13');
  expect(daysBetween('2028-02-28', '2028-03-13')).toBe(14);
  expect(daysBetween('2026-11-02', '2026-10-31')).toBe(-2);
});

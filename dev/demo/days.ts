import { daysBetween, isWeekend, shiftDate } from '@talaan/core/common/calendar';

import type { Random } from './random';

/** That day, or the Friday before if it falls on a weekend. */
export function weekdayBy(date: string): string {
  return isWeekend(date) ? weekdayBy(shiftDate(date, -1)) : date;
}

/** A weekday of the year, no later than `lastDay`. */
export function someWeekday(
  random: Random,
  year: { startsOn: string; endsOn: string },
  lastDay: string,
): string {
  const days = daysBetween(year.startsOn, lastDay < year.endsOn ? lastDay : year.endsOn);
  return weekdayBy(shiftDate(year.startsOn, random.between(0, days)));
}

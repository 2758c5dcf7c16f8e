import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { monthName } from './formats';
import { say, type Language, type Phrase } from './phrases';

export const shiftDate = (date: string, days: number) =>
  lightFormat(addDays(parseISO(date), days), 'yyyy-MM-dd');

/** Negative if `to` is the earlier. */
export const daysBetween = (from: string, to: string) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

const weekdays: Phrase[] = [
  ['Sunday', 'Linggo'],
  ['Monday', 'Lunes'],
  ['Tuesday', 'Martes'],
  ['Wednesday', 'Miyerkules'],
  ['Thursday', 'Huwebes'],
  ['Friday', 'Biyernes'],
  ['Saturday', 'Sabado'],
];

export const weekdayNames = (language: Language) => weekdays.map((name) => say(name, language));

/** 0 is Sunday. */
export const weekdayOf = (date: string) => parseISO(date).getDay();

export const isWeekend = (date: string) => weekdayOf(date) % 6 === 0;

/** "Friday, November 20" */
export function formatWeekday(date: string, language: Language): string {
  return `${weekdayNames(language)[weekdayOf(date)]}, ${monthName(date, language)} ${Number(date.slice(8))}`;
}

/** Every month (YYYY-MM) from the earliest of the dates to the latest. */
export function monthsSpanning(dates: string[]): string[] {
  const [first = '', ...later] = [...dates].sort();
  return eachMonthOfInterval({ start: parseISO(first), end: parseISO(later.at(-1) ?? first) }).map((month) =>
    lightFormat(month, 'yyyy-MM'),
  );
}

export function datesOfMonth(month: string): string[] {
  return Array.from(
    { length: getDaysInMonth(parseISO(month)) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** A month's dates in rows of seven from Sunday, with gaps before the first and after the last. */
export function weeksOfMonth(month: string): (string | undefined)[][] {
  const dates = datesOfMonth(month);
  const gap = weekdayOf(`${month}-01`);
  return Array.from({ length: Math.ceil((gap + dates.length) / 7) }, (_, week) =>
    weekdays.map((_name, weekday) => dates[7 * week + weekday - gap]),
  );
}

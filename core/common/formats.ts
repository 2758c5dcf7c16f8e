import { say, type Language, type Phrase } from './phrases';

export const NO_VALUE = '—';

const months: Phrase[] = [
  ['January', 'Enero'],
  ['February', 'Pebrero'],
  ['March', 'Marso'],
  ['April', 'Abril'],
  ['May', 'Mayo'],
  ['June', 'Hunyo'],
  ['July', 'Hulyo'],
  ['August', 'Agosto'],
  ['September', 'Setyembre'],
  ['October', 'Oktubre'],
  ['November', 'Nobyembre'],
  ['December', 'Disyembre'],
];

// These work on the text itself, so the device's time zone can't shift a school's date.

/** The month of "2026-11" or "2026-11-20". */
export function monthName(date: string, language: Language): string {
  const month = months[Number(date.slice(5, 7)) - 1];
  return month ? say(month, language) : date;
}

/** "Nov 20" */
export function formatDay(date: string, language: Language): string {
  return `${monthName(date, language).slice(0, 3)} ${Number(date.slice(8, 10))}`;
}

/** "Nov 20, 2026" */
export function formatDate(date: string, language: Language): string {
  return `${formatDay(date, language)}, ${date.slice(0, 4)}`;
}

/** "07:30" is "7:30 AM". */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

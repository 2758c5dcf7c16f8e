import { millisecondsInDay } from 'date-fns/constants';

import { monthName } from '../common/formats';
import { languages } from '../common/phrases';
import type { DateOrder } from './api';

/** Ends the text of a cell that the spreadsheet itself holds as a date. */
export const DATE_CELL_MARK = 'T00:00';

const pad = (number: number) => String(number).padStart(2, '0');
const monthNames = Array.from({ length: 12 }, (_, index) =>
  languages.map((language) => monthName(`2000-${pad(index + 1)}`, language).toLowerCase()),
);

function realDate(year: number, month: number, day: number): string | undefined {
  const text = `${year}-${pad(month)}-${pad(day)}`;
  return new Date(Date.UTC(year, month - 1, day)).toISOString().startsWith(text) ? text : undefined;
}

/** A year of two digits is at most next year. */
function fullYear(digits: string, today: string): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return 2000 + year > Number(today.slice(0, 4)) + 1 ? 1900 + year : 2000 + year;
}

function readWorded(text: string, today: string): string | undefined {
  const [, first = '', second = '', year] =
    /^(\d\d?|[a-z]{3,})[ ,./-]*(\d\d?|[a-z]{3,})[ ,./-]+(\d{4}|\d\d)$/.exec(
      text.replace(/^[a-z]+day,? |^ika-| ng\b|(?<=\d)(st|nd|rd|th)/g, ''),
    ) ?? [];
  const [day, word] = Number(first) ? [first, second] : [second, first];
  const month = monthNames.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
  return year && month && Number(day) ? realDate(fullYear(year, today), month, Number(day)) : undefined;
}

/** The date that a text means in each order. They differ only for one such as 3/4/2011. */
export function readingsOf(typed: string, today: string): Record<DateOrder, string | undefined> {
  const text = typed.toLowerCase().replace(/[t ]\d\d?:\d\d[\d:.]*( ?[ap]m|z)?$/, '');
  const [, first, second, year] = /^(\d\d?) ?[ ./–-] ?(\d\d?) ?[ ./–-] ?(\d{4}|\d\d)$/.exec(text) ?? [];
  if (year) {
    return {
      monthFirst: realDate(fullYear(year, today), Number(first), Number(second)),
      dayFirst: realDate(fullYear(year, today), Number(second), Number(first)),
    };
  }

  const yearFirst =
    /^(\d{4})[./–-](\d\d?)[./–-](\d\d?)$/.exec(text) ?? /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text);
  let date = readWorded(text, today);
  if (yearFirst) date = realDate(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));
  // A date that lost its format shows as the spreadsheet's count of days.
  if (/^[1-5]\d{4}(\.0+)?$/.test(text))
    date = new Date(Date.UTC(1899, 11, 30) + Number(text) * millisecondsInDay).toISOString().slice(0, 10);
  return { monthFirst: date, dayFirst: date };
}

const monthWord = `(?:${monthNames.flatMap((names) => names.map((name) => name.slice(0, 3))).join('|')})[a-z]*`;
const dateShape = new RegExp(
  String.raw`(?<!\d)\d{1,4}[./–-]\d\d?[./–-]\d{1,4}(?!\d)|` +
    String.raw`\b(?:\d\d?(?:st|nd|rd|th| ng)?[ ./-]*${monthWord}|${monthWord}[ ./-]*\d\d?(?:st|nd|rd|th)?)[ ,./-]+(?:\d{4}|\d\d)\b`,
  'gi',
);

/** The parts of a sentence that are written as a whole date. */
export const datesIn = (text: string): string[] => text.match(dateShape) ?? [];

function orderInHeading(heading: string): DateOrder | undefined {
  if (/\bmm?\W+dd?\W+yy/i.test(heading)) return 'monthFirst';
  return /\bdd?\W+mm?\W+yy/i.test(heading) ? 'dayFirst' : undefined;
}

interface DateColumn {
  order: DateOrder;
  /** A date that reads both ways, if nothing in the file settles the order. */
  doubtful?: string;
  read(text: string): string | undefined;
}

/** Reads a whole column in one order: its heading's, or else the one that most of its dates need, or else `answer`. */
export function dateColumn(heading: string, texts: string[], today: string, answer?: DateOrder): DateColumn {
  const readings = texts.map((text) => ({ text, ...readingsOf(text, today) }));
  const ordered = readings.filter(({ monthFirst, dayFirst }) => monthFirst !== dayFirst);
  const monthVotes = ordered.filter(({ dayFirst }) => !dayFirst).length;
  const dayVotes = ordered.filter(({ monthFirst }) => !monthFirst).length;
  const voted = dayVotes > monthVotes ? 'dayFirst' : monthVotes > 0 ? 'monthFirst' : undefined;
  const twoWay = ordered.find(({ monthFirst, dayFirst }) => monthFirst && dayFirst);

  // A spreadsheet set to the other order turns 04/03/2011 into the wrong date, and leaves 31/12/2010 as text.
  const converted = texts.filter((text) => text.endsWith(DATE_CELL_MARK));
  if (voted && !twoWay && converted.every((text) => text.slice(8, 10) <= '12')) {
    const asTyped = (text: string) =>
      text.replace(/^(\d+)-(\d+)-(\d+)T00:00$/, voted === 'dayFirst' ? '$2/$3/$1' : '$3/$2/$1');
    const swappable = converted.find((text) => text.slice(5, 7) !== text.slice(8, 10));
    const read = (text: string) =>
      readingsOf(asTyped(text), today)[(text.endsWith(DATE_CELL_MARK) && answer) || voted];
    if (swappable) return { order: voted, doubtful: asTyped(swappable), read };
  }

  const settled = orderInHeading(heading) ?? voted;
  const order = settled ?? answer ?? 'monthFirst';
  return {
    order,
    doubtful: settled ? undefined : twoWay?.text,
    read: (text) => readingsOf(text, today)[order],
  };
}

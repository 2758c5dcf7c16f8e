import { datesIn } from './dates';
import type { FileReader } from './reading';
import type { RosterField } from './rosterLayout';
import type { RowReader } from './rowReader';
import type { Line } from './table';

export interface Leaving {
  status: 'dropped' | 'transferred';
  /** Null if the row gives no date. */
  leftOn: string | null;
}

export const remarkFields: RosterField[] = ['remarks', 'status'];

const otherCode = /\b(?:T\/I|B\/A|CCT|LW[DE]|ACL|LE)\b/i;
// Not "Sibling T/O" or "May be dropped".
const clauseStart = String.raw`(?<=(?:^|[,;.(\d]|${otherCode.source})\W{0,5})`;
const sureMark = String.raw`(?:T ?/ ?O|DRP|NLPA|NLS|(?:drop(?:ped)?|transfer(?:r?ed)?)[ -]?out)\b`;
// Not "Dropped Music", "Transferred to 7-Luna" or "Lumipat ng bahay".
const bareWord = String.raw`(?:dropped|transferr?ed|withdrawn|huminto|lumipat)(?= *(?:$|[^\w ]|(?:on|date|effective|as of|due|noong|dahil)\b))`;
const mark = new RegExp(`${clauseStart}(?:${sureMark}|${bareWord})`, 'i');
const cameIn = /\b(T\/I|B\/A|transferr?ed\W+(in|from)|returned|re-?enroll?ed|cancell?ed|bumalik|balik)\b/i;
const hint = /\b(T\/O|DRP|drop(ped|out)?|transferr?ed(?!\W+(in|from)\b)|withdr[ae]wn?|huminto|lumipat)\b/i;

/** Reads remarks such as "CCT; T/O Rizal High 2026/08/01". */
function readRemark({ cells }: Line<RosterField>) {
  const text = [cells.status, cells.remarks].filter(Boolean).join('; ');
  // A month's name must not pass for the word after a mark.
  const undated = datesIn(text).reduce((rest, date) => rest.replace(date, ';'.repeat(date.length)), text);
  const found = mark.exec(undated);
  if (!found || cameIn.test(text.slice(found.index))) return { isUnclear: hint.test(text), dates: [] };
  const status: Leaving['status'] = /^[tl]/i.test(found[0]) ? 'transferred' : 'dropped';
  return { status, dates: datesIn(text.slice(found.index).split(otherCode)[0]!) };
}

/** Gives the reader of whether a row's student has dropped out or transferred out, and when. */
export function leavingReader(file: FileReader<RosterField>, today: string) {
  const readDate = file.dates(remarkFields, {
    heading: '',
    texts: file.lines.flatMap((line) => readRemark(line).dates),
  });

  return (row: RowReader<RosterField>): Leaving | 'unclear' | undefined => {
    const { status, dates, isUnclear } = readRemark(row.line);
    if (!status) return isUnclear ? 'unclear' : undefined;
    // The senior layout asks for the first and the last day of attendance.
    const leftOn =
      dates
        .flatMap((text) => readDate(row, text) ?? [])
        .sort()
        .at(-1) ?? null;
    if (leftOn && leftOn > today) row.reject(remarkFields, 'notYetHappened');
    return { status, leftOn };
  };
}

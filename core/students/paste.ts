import { fold, foldedWords, type PersonName } from './names';

interface Pupil extends PersonName {
  studentId: string;
  studentNo: string;
  lrn: string | null;
}

/** `column` counts from the chosen cell. */
interface PastedCell {
  studentId: string;
  column: number;
  text: string;
}

export interface UnplacedLine {
  line: string;
  why: 'noMatch' | 'ambiguous' | 'repeated' | 'pastEnd' | 'tooWide';
}

const hasWord = (cell: string) => /\p{L}{2}/u.test(cell);

/** A name fits in any order if it has the whole surname, some of the first name, and nothing that isn't theirs. */
function fitsName(pupil: Pupil, words: string[]): boolean {
  const surname = fold(pupil.lastName);
  const firstNames = foldedWords(pupil.firstName);
  const middleNames = foldedWords(pupil.middleName ?? '');
  const initials = middleNames.map((word) => word[0]).join('');
  const known = [...firstNames, ...middleNames, initials, initials[0], ...foldedWords(pupil.suffix ?? '')];

  return words.some((_, start) => {
    let end = start + 1;
    while (end < words.length && words.slice(start, end).join('').length < surname.length) end += 1;
    if (words.slice(start, end).join('') !== surname) return false;
    const rest = [...words.slice(0, start), ...words.slice(end)];
    return rest.some((word) => firstNames.includes(word)) && rest.every((word) => known.includes(word));
  });
}

/** Splits a line into who it names and the cells that follow. */
function readLine(cells: string[], roster: Pupil[]) {
  // A short ID such as "12" could as well be a row number or a score.
  const idOwner = (cell: string) =>
    /^[\d.]{0,3}$/.test(cell)
      ? undefined
      : roster.find(({ studentNo, lrn }) => cell === studentNo || cell === lrn);
  const start = cells.findIndex((cell) => hasWord(cell) || idOwner(cell));
  if (start === -1) return { matches: [], scores: cells };

  // A name may span cells, some empty, as with surname, first name and initial. The last cell is always a score.
  let end = start + 1;
  for (const [index, cell] of cells.slice(0, -1).entries()) {
    if (index <= start || !cell) continue;
    if (/\d/.test(cell) && !idOwner(cell)) break;
    end = index + 1;
  }
  const naming = cells.slice(start, end);
  const owners = naming.flatMap((cell) => idOwner(cell) ?? []);
  const words = foldedWords(naming.filter((cell) => !idOwner(cell)).join(' ')).filter(
    (word) => !/^\d+$/.test(word),
  );
  const matches = roster.filter(
    (pupil) => owners.every((owner) => owner === pupil) && (words.length === 0 || fitsName(pupil, words)),
  );
  return { matches, scores: cells.slice(end) };
}

/**
 * Places cells copied from a spreadsheet. Bare scores fill down from the chosen row; with names or IDs, each line
 * goes to the one student that it fits. `columns` is how many fit from the chosen cell to the sheet's edge.
 */
export function placePaste(clipboard: string, roster: Pupil[], chosen: { row: number; columns: number }) {
  const lines = clipboard.split(/\r\n|\r|\n/).map((line) => {
    const cells = line.split('\t').map((cell) => cell.trim());
    return { line: cells.filter(Boolean).join(' '), cells, ...readLine(cells, roster) };
  });
  const named = lines.some(({ cells, matches }) => matches.length > 0 || cells.slice(0, -1).some(hasWord));
  // A line with no middle name has one more empty cell before its scores than the others.
  const width = Math.min(
    ...lines.flatMap(({ matches, scores }) => (matches[0] && scores[0] !== undefined ? scores.length : [])),
  );

  const placed: PastedCell[] = [];
  const unplaced: UnplacedLine[] = [];
  for (const [index, { line, cells, matches, scores }] of lines.entries()) {
    if (!line) continue;
    const pupil = named ? matches[0] : roster[chosen.row + index];
    const texts = named ? scores.slice(-width) : cells;
    const sameStudent = lines.filter((other) => other.matches.length === 1 && other.matches[0] === pupil);

    if (!pupil) unplaced.push({ line, why: named ? 'noMatch' : 'pastEnd' });
    else if (matches.length > 1) unplaced.push({ line, why: 'ambiguous' });
    else if (sameStudent.length > 1) unplaced.push({ line, why: 'repeated' });
    else if (texts.length === 0 || texts.slice(chosen.columns).some(Boolean))
      unplaced.push({ line, why: 'tooWide' });
    else
      placed.push(
        ...texts.flatMap((text, column) => (text ? { studentId: pupil.studentId, column, text } : [])),
      );
  }
  return { placed, unplaced };
}

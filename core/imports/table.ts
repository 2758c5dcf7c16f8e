import type { Phrase } from '../common/phrases';
import { isDivider, readCaption, readSheetName, type Caption } from './captions';
import { columnLetter, headingReader, withoutAsides, type Column, type Layout } from './headings';
import { ROWS_ABOVE_HEADINGS } from './limits';

export interface Sheet {
  name: string;
  hidden: boolean;
  /** Only those with something in them. `number` is the one that a spreadsheet shows. */
  rows: { number: number; cells: string[] }[];
}

/** Where a row stands in its file. */
export interface Place<Field = string> {
  /** Null in a file of one sheet. */
  sheet: string | null;
  row: number;
  columns: Column<Field>[];
}

export interface Line<Field extends string> {
  place: Place<Field>;
  cells: Partial<Record<Field, string>>;
  caption: Caption;
  /** A second column of one meaning that holds something else, as in two lists side by side. */
  rival?: Column<Field>;
}

interface Table<Field extends string> {
  lines: Line<Field>[];
  ignoredColumns: string[];
  ignoredSheets: string[];
  /** If no sheet has a table: the columns that the likeliest row of headings lacks. */
  missing: Phrase[];
}

const hasContent = (text: string) => /[\p{L}\p{N}]/u.test(text);
const tally =
  /^\W*(((grand |sub-? ?|(fe)?male )?totals?|combined|kabuuan|count|(no\.|number) of)\b[^,]*|((fe)?males?|boys|girls)\W*\d*)$/i;
const footer =
  /^\W*((prepared|submitted|noted|checked|approved|verified) by|certified (true|correct)|generated (on|by|thru)|legend\b|list and code|nothing follows|inihanda ni)/i;
const remark = /^\W*(notes?:|page \d+ of)/i;

function isTally(texts: string[]): boolean {
  const worded = texts.filter((text) => /\p{L}/u.test(text));
  return (
    worded.length > 0 &&
    worded.every((text) => tally.test(text)) &&
    /total|combined|kabuuan|count| of|:/i.test(worded.join())
  );
}

/** One heading, "Name (Last name, First name)", may span a column for each part. */
function wholeName(texts: string[], columns: Column[], { index, heading }: Column): string | undefined {
  if (/,./.test(texts[index] ?? '') || !/last name|surname|apelyido/i.test(heading)) return texts[index];
  const parts = texts.slice(index, columns.find((column) => column.index > index && column.heading)?.index);
  return parts
    .filter((part, at) => at === 0 || hasContent(part))
    .map((part) => part.replace(/,$/, ''))
    .join(', ');
}

/** Finds the tables of a file by their headings, among titles, dividers, totals and signatures. */
export function readTable<Field extends string>(sheets: Sheet[], layout: Layout<Field>): Table<Field> {
  const readHeadings = headingReader(layout);
  const lacking = (has: (field: Field) => unknown) => layout.required.filter(({ anyOf }) => !anyOf.some(has));
  const lines: Line<Field>[] = [];
  const ignoredColumns = new Set<Column<Field>>();
  let missing = lacking(() => false);

  function candidate(upper: string[], lower?: string[]) {
    const columns = readHeadings(upper, lower);
    const fields = new Set(columns.flatMap(({ field }) => field ?? []));
    const lacks = lacking((field) => fields.has(field));
    if (lacks.length < missing.length) missing = lacks;
    return { columns, height: lower ? 2 : 1, score: lacks.length > 0 ? 0 : fields.size };
  }

  function bestCandidate(rows: Sheet['rows'], at: number) {
    const [upper = [], lower = []] = [rows[at]?.cells, rows[at + 1]?.cells];
    const single = candidate(upper);
    const stacked = lower.some((text) => /^\d[\d-]{4}/.test(text)) ? single : candidate(upper, lower);
    return stacked.score > single.score ? stacked : single;
  }

  function headingsAt(rows: Sheet['rows'], at: number) {
    const found = bestCandidate(rows, at);
    const isTitle = found.height === 2 && bestCandidate(rows, at + 1).score > found.score;
    return found.score > 0 && !isTitle ? found : undefined;
  }

  function cellsOf(texts: string[], columns: Column<Field>[]) {
    const read: Pick<Line<Field>, 'cells' | 'rival'> = { cells: {} };
    for (const column of columns) {
      const text = column.field === 'name' ? wholeName(texts, columns, column) : texts[column.index];
      if (!column.field || !text) continue;
      const first = (read.cells[column.field] ??= text);
      if (first === text) continue;
      if (layout.comments?.includes(column.field)) read.cells[column.field] = `${first}; ${text}`;
      else read.rival ??= column;
    }
    return read;
  }

  function readSheet({ name, rows }: Sheet): boolean {
    let columns: Column<Field>[] = [];
    let caption = readSheetName(name);
    let inTable = false;

    for (let at = 0; at < rows.length && (columns.length > 0 || at < ROWS_ABOVE_HEADINGS); at += 1) {
      const row = rows[at]!;
      const texts = row.cells.filter(hasContent);
      const { cells, rival } = cellsOf(row.cells, columns);
      const hasId = layout.required[0].anyOf.some((field) => /\d/.test(cells[field] ?? ''));
      const isWhole = hasId && lacking((field) => cells[field]).length === 0;
      const isAside =
        Object.keys(cells).every((field) => layout.comments?.includes(field as Field)) ||
        remark.test(texts[0] ?? '');
      const headings = hasId ? undefined : headingsAt(rows, at);

      if (headings) {
        const isUnderTitle = headings.height === 2 && candidate(rows[at + 1]!.cells).score > 0;
        if (isUnderTitle && candidate(row.cells).score === 0) caption = { ...caption, ...readCaption(texts) };
        columns = headings.columns;
        at += headings.height - 1;
        inTable = true;
      } else if ((isTally(texts) || isTally(Object.values(cells))) && !isDivider(texts)) {
        caption = { ...caption, sex: null };
      } else if (!isWhole && footer.test(texts[0] ?? '')) {
        inTable = false;
      } else if (!isWhole && (!inTable || isAside || isDivider(texts))) {
        caption = { ...caption, ...readCaption(texts) };
      } else if (texts.some(withoutAsides)) {
        // A whole row is read even under the signatures, so that nobody is left out unseen.
        inTable = true;
        lines.push({
          place: { sheet: sheets.length > 1 ? name : null, row: row.number, columns },
          cells,
          caption,
          rival,
        });
        row.cells.forEach((text, index) => {
          const column = (columns[index] ??= { index, heading: '' });
          if (text && !column.field) ignoredColumns.add(column);
        });
      }
      for (const column of headings?.columns ?? [])
        if (column.heading && !column.field) ignoredColumns.add(column);
    }
    return columns.length > 0;
  }

  const ignoredSheets = sheets.filter(
    (sheet) => sheet.rows.length > 0 && (sheet.hidden || !readSheet(sheet)),
  );
  const ignoredNames = [...ignoredColumns].map(
    ({ heading, index }) => withoutAsides(heading) || columnLetter(index),
  );
  return {
    lines,
    ignoredColumns: [...new Set(ignoredNames)],
    ignoredSheets: ignoredSheets.map(({ name }) => name),
    missing: missing.map(({ name }) => name),
  };
}

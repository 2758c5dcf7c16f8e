import { formatDate } from '../common/formats';
import { say, type Language, type PhraseValues } from '../common/phrases';
import type { ProblemCode } from '../problems';
import { dateOrders, type Answers, type BadCell, type Question } from './api';
import { dateColumn, readingsOf } from './dates';
import type { Layout } from './headings';
import { MAX_ROWS } from './limits';
import { rowName, RowReader } from './rowReader';
import { readTable, type Line, type Place, type Sheet } from './table';
import { importWordsIn } from './words';

export interface ReadOptions extends Answers {
  language: Language;
  today: string;
}

/** What a file holds, before it is compared with the school's records. */
export interface Reading<Entry> {
  /** The good rows. */
  entries: (Entry & { place: Place })[];
  badCells: BadCell[];
  questions: Question[];
  ignoredColumns: string[];
  notes: string[];
}

/** A fault of the whole file. */
export class BadFile extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly values?: PhraseValues,
  ) {
    super(code);
  }
}

export const tooManyRows = () => new BadFile('tooManyRows', { limit: MAX_ROWS.toLocaleString('en') });

/** The steps that every kind of file shares. */
export class FileReader<Field extends string> {
  readonly lines: Line<Field>[];
  readonly questions: Question[] = [];
  readonly notes: string[];
  readonly ignoredColumns: string[];
  private readonly firstPlaces = new Map<string, Place>();

  constructor(
    sheets: Sheet[],
    layout: Layout<Field>,
    private readonly options: ReadOptions,
    whenEmpty: ProblemCode = 'noRows',
  ) {
    const { lines, ignoredColumns, ignoredSheets, missing } = readTable(sheets, layout);
    const columns = missing.map((name) => say(name, options.language)).join('; ');
    if (columns && ignoredSheets.length > 0) throw new BadFile('missingColumn', { columns });
    if (lines.length === 0) throw new BadFile(whenEmpty);
    if (lines.length > MAX_ROWS) throw tooManyRows();
    this.lines = lines;
    this.ignoredColumns = ignoredColumns;
    this.notes = ignoredSheets.map((sheet) => importWordsIn(options.language)('sheetIgnored', { sheet }));
  }

  column(field: Field) {
    const filled = this.lines.filter(({ cells }) => cells[field]);
    const heading = filled[0]?.place.columns.find((column) => column.field === field)?.heading ?? '';
    return { heading, texts: filled.map(({ cells }) => cells[field]!) };
  }

  /** Gives the reader of a column of dates, and asks for their order if need be. */
  dates(fields: Field[], { heading, texts } = this.column(fields[0]!)) {
    const { today, language, dateOrder } = this.options;
    const { order, doubtful, read } = dateColumn(heading, texts, today, dateOrder);
    if (doubtful && !this.questions.some(({ name }) => name === 'dateOrder')) {
      const readings = readingsOf(doubtful, today);
      const choices = dateOrders.map((value) => ({ value, reading: formatDate(readings[value]!, language) }));
      this.questions.push({ name: 'dateOrder', example: doubtful, choices });
    }
    return (row: RowReader<Field>, text: string | null) => {
      const date = text && read(text);
      if (date !== undefined) return date;
      const readsOtherWay = Object.values(readingsOf(text!, today)).some(Boolean);
      return row.reject(fields, readsOtherWay ? `${order}Expected` : 'notADate', { typed: text! });
    };
  }

  rejectRepeat(row: RowReader<Field>, fields: Field[], value: string | null): void {
    if (!value) return;
    const key = `${fields[0]} ${value.toLowerCase()}`;
    const first = this.firstPlaces.get(key);
    if (first) row.reject(fields, 'repeatedInFile', { typed: value, row: rowName(first) });
    else this.firstPlaces.set(key, row.line.place);
  }

  read<Entry>(entryOf: (row: RowReader<Field>) => Entry | undefined): Reading<Entry> {
    const { questions, ignoredColumns, notes } = this;
    const reading: Reading<Entry> = { entries: [], badCells: [], questions, ignoredColumns, notes };
    for (const line of this.lines) {
      const row = new RowReader(line, this.options.language);
      const entry = entryOf(row);
      reading.badCells.push(...row.badCells);
      if (entry && row.badCells.length === 0) reading.entries.push({ ...entry, place: line.place });
    }
    return reading;
  }
}

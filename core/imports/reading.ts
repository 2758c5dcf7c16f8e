import type * as z from 'zod';

import { check, explain } from '../api/errors';
import { formatDate } from '../common/formats';
import { say, type Language, type PhraseValues } from '../common/phrases';
import type { ProblemCode } from '../problems';
import { isPlaceholder } from '../students/names';
import { dateOrders, type Answers, type BadCell, type Question } from './api';
import { DATE_CELL_MARK, dateColumn, readingsOf } from './dates';
import { columnLetter, withoutAsides, type Column, type Layout } from './headings';
import { MAX_ROWS } from './limits';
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

function badCellAt({ sheet, row }: Place, column: Column | undefined, message: string): BadCell {
  if (!column) return { sheet, row, column: null, heading: null, message };
  return { sheet, row, column: columnLetter(column.index), heading: withoutAsides(column.heading), message };
}

/** Marks the column of the first of these fields that the table has. */
export function badCell(place: Place, fields: string[], message: string): BadCell {
  const columns = fields.map((field) => place.columns.find((column) => column.field === field));
  return badCellAt(place, columns.find(Boolean), message);
}

export function rowName({ sheet, row }: Pick<Place, 'sheet' | 'row'>): string {
  return sheet ? `${row} (${sheet})` : String(row);
}

const spreadsheetError = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!|#+)$/;
const garbled = /\uFFFD|Ã[‘±©‰\u0091]/;

/** One row's cells, and what is wrong with them: one message for each. */
export class RowReader<Field extends string> {
  readonly badCells: BadCell[] = [];

  constructor(
    readonly line: Line<Field>,
    private readonly language: Language,
  ) {
    if (line.rival) this.add(badCellAt(line.place, line.rival, explain('rivalColumn', language)));
  }

  private add(bad: BadCell) {
    if (!this.badCells.some(({ column }) => column === bad.column)) this.badCells.push(bad);
  }

  has(field: Field): boolean {
    return this.line.place.columns.some((column) => column.field === field);
  }

  reject(fields: Field[], code: ProblemCode, values?: PhraseValues): null {
    const typed = fields.map((field) => this.line.cells[field]).find(Boolean) ?? '';
    const shown = typed.replace(DATE_CELL_MARK, '').slice(0, 60);
    this.add(badCell(this.line.place, fields, explain(code, this.language, { typed: shown, ...values })));
    return null;
  }

  /** Null for an empty cell, or a placeholder such as "N/A". */
  textOrDate(field: Field): string | null {
    const text = this.line.cells[field];
    if (!text || isPlaceholder(text) || text === 'NULL') return null;
    if (spreadsheetError.test(text)) return this.reject([field], 'spreadsheetError');
    return garbled.test(text) ? this.reject([field], 'garbledText') : text;
  }

  text(field: Field): string | null {
    const text = this.textOrDate(field);
    return text?.endsWith(DATE_CELL_MARK) ? this.reject([field], 'turnedIntoDate') : text;
  }

  /** Digits that a spreadsheet may have taken for a quantity. 9.99999E+11 has lost some for good. */
  digits(field: Field): string | null {
    const text =
      this.text(field)
        ?.normalize('NFKC')
        .replace(/^'|(?<=^\d+)\.00?$/g, '') ?? null;
    const [, first, rest = '', exponent] = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i.exec(text ?? '') ?? [];
    if (!first) return text;
    return rest.length === Number(exponent) ? first + rest : this.reject([field], 'roundedNumber');
  }

  /** Validates as the record's form does. `fieldsOf` gives the columns that one of the record's values came from. */
  check<Schema extends z.ZodType>(schema: Schema, input: unknown, fieldsOf: (key: string) => string[]) {
    const checked = check(schema, input, this.language);
    if (!checked.fields) return checked.value;
    for (const [key, message] of Object.entries(checked.fields))
      this.add(badCell(this.line.place, fieldsOf(key), message));
    return undefined;
  }
}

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
  dates(field: Field) {
    const { today, language, dateOrder } = this.options;
    const { heading, texts } = this.column(field);
    const { order, doubtful, read } = dateColumn(heading, texts, today, dateOrder);
    if (doubtful) {
      const readings = readingsOf(doubtful, today);
      const choices = dateOrders.map((value) => ({ value, reading: formatDate(readings[value]!, language) }));
      this.questions.push({ name: 'dateOrder', example: doubtful, choices });
    }
    return (row: RowReader<Field>) => {
      const text = row.textOrDate(field);
      const date = text && read(text);
      if (date !== undefined) return date;
      const readsOtherWay = Object.values(readingsOf(text!, today)).some(Boolean);
      return row.reject([field], readsOtherWay ? `${order}Expected` : 'notADate');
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

import type * as z from 'zod';

import { check, explain } from '../api/errors';
import type { Language, PhraseValues } from '../common/phrases';
import type { ProblemCode } from '../problems';
import { isPlaceholder } from '../students/names';
import type { BadCell } from './api';
import { DATE_CELL_MARK } from './dates';
import { columnLetter, withoutAsides, type Column } from './headings';
import type { Line, Place } from './table';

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

  reject(fields: Field[], code: ProblemCode, values?: PhraseValues & { typed?: string }): null {
    const typed = values?.typed ?? fields.map((field) => this.line.cells[field]).find(Boolean) ?? '';
    const shown = typed.replace(DATE_CELL_MARK, '').slice(0, 60);
    this.add(badCell(this.line.place, fields, explain(code, this.language, { ...values, typed: shown })));
    return null;
  }

  /** Null for an empty cell, or a placeholder such as "N/A". */
  textOrDate(field: Field): string | null {
    const text = this.line.cells[field];
    // "Wala" means none, but is also a surname.
    if (field === 'lastName' && text?.toLowerCase() === 'wala') return text;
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

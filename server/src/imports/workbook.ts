import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { DATE_CELL_MARK } from '@talaan/core/imports/dates';
import type { Layout } from '@talaan/core/imports/headings';
import { LONGEST_CELL, MAX_COLUMNS, MAX_ROWS } from '@talaan/core/imports/limits';
import { BadFile, tooManyRows } from '@talaan/core/imports/reading';
import type { Sheet } from '@talaan/core/imports/table';

import { checkedSource } from './checkedSource';

/** Leaves room for titles, totals and signatures. */
const MAX_FILLED_ROWS = MAX_ROWS * 2;

function numberText(value: number, format: string, date1904?: boolean): string {
  const date = SSF.is_date(format) && SSF.format('yyyy-mm-dd', value, { date1904 });
  if (date) return date + DATE_CELL_MARK;
  // A format such as 00000 or 0000-000 is all that holds an ID's leading zeros.
  if (Number.isInteger(value) && /^[^.,#%;+]*00[^.,#%;+]*$/.test(format)) return SSF.format(format, value);
  return String(Number(/0\.00(?![0E%])/.test(format) ? SSF.format('0.00', value) : value.toPrecision(15)));
}

function textOf(cell: CellObject | undefined, date1904?: boolean): string {
  if (cell?.t === 'e') return '#ERROR!';
  if (typeof cell?.v === 'number') return numberText(cell.v, String(cell.z ?? ''), date1904);
  return String(cell?.v ?? '')
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .normalize('NFC')
    .slice(0, LONGEST_CELL);
}

function rowsOf(sheet: WorkSheet, date1904?: boolean): Sheet['rows'] {
  const rows = new Map<number, string[]>();
  const data = sheet['!data'] ?? [];
  data.forEach((row = [], index) => {
    // A quote that never closes takes in every row after it.
    if (row.some((cell) => /^"[^"]*\n[^"]*$/.test(String(cell?.v))))
      throw new BadFile('openQuote', { row: index + 1 });
    const cells = Array.from(row.slice(0, MAX_COLUMNS), (cell) => textOf(cell, date1904));
    if (cells.some(Boolean)) rows.set(index, cells);
    if (rows.size >= MAX_FILLED_ROWS) throw tooManyRows();
  });
  // A section's name is often written once, in a cell merged down its students' rows.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = rows.get(start.r)?.[start.c];
    for (let index = start.r + 1; text && index <= end.r && index < data.length; index += 1) {
      const cells = rows.get(index);
      if (cells) cells[start.c] = text;
    }
  }
  return Array.from(rows, ([index, cells]) => ({
    number: index + 1,
    cells: Array.from(cells, (text = '') => text),
  }));
}

function sheetsOf({ SheetNames, Sheets, Workbook }: WorkBook): Sheet[] {
  return SheetNames.map((name, index) => ({
    name,
    hidden: !!Workbook?.Sheets?.[index]?.Hidden,
    rows: rowsOf(Sheets[name]!, Workbook?.WBProps?.date1904),
  }));
}

/** The text of every cell of a spreadsheet or CSV file, whatever its name says that it is. */
export async function readSheets(bytes: Buffer, layout: Layout<string>): Promise<Sheet[]> {
  try {
    const [source, options] = await checkedSource(bytes, layout);
    const parse = (sheetRows?: number) =>
      read(source, {
        ...options,
        sheetRows,
        raw: true,
        dense: true,
        cellNF: true,
        cellText: false,
        cellHTML: false,
        cellFormula: false,
      });
    // Stopping early refuses a long file quickly. One that only has long gaps is read again to its end.
    const start = parse(MAX_FILLED_ROWS);
    const sheets = sheetsOf(start);
    const isCut = Object.values(start.Sheets).some(
      (sheet) => sheet['!fullref'] || sheet['!ref']?.endsWith(`${MAX_FILLED_ROWS}`),
    );
    return isCut ? sheetsOf(parse()) : sheets;
  } catch (error) {
    throw error instanceof BadFile ? error : new BadFile('unreadableFile');
  }
}

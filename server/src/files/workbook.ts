import writeExcelFile, { type CellObject, type Feature, type FileContent } from 'write-excel-file/node';

import { ruled, shaded } from './cellStyles';
import { printSetup, SHEET_XML, type CellSheet } from './printSetup';
import { withHeight } from './rowHeights';

/**
 * Numbers arrive as they are stored, in centavos or hundredths, and dates as YYYY-MM-DD. Text is stored and formatted
 * as text, so "=1+1" is no formula and "007" keeps its zeros.
 */
const kinds = {
  text: { type: String, format: '@', align: 'left' },
  date: { type: Date, format: 'yyyy-mm-dd', align: 'center' },
  score: { type: Number, format: 'General', align: 'center' },
  hundredths: { type: Number, format: '0.00', align: 'center' },
  money: { type: Number, format: '"₱"#,##0.00', align: 'right' },
} as const;

export interface Column {
  heading: string;
  /** In characters. */
  width: number;
  /** Text, unless it says otherwise. */
  kind?: keyof typeof kinds;
}

export type Value = string | number | null;

export interface Sheet {
  /** The tab's name: at most 31 characters, and never a user's text. */
  name: string;
  /** A line above the table. */
  title?: string;
  columns: Column[];
  /** How many columns it takes to tell whose row it is, if the table is too wide to see whole. */
  namingColumns?: number;
  /** Without them, it is a form to fill in. */
  rows?: Value[][];
  /** Bold rows below the others. */
  totals?: Value[][];
}

/** One literal makes every cell: with spreads, a school's roster takes nearly twice as long. */
function cellOf(stored: Value = null, { kind = 'text' }: Column): CellObject {
  const { type, format, align } = kinds[kind];
  const { borderStyle, borderColor, alignVertical } = ruled;
  let value: CellObject['value'] = stored ?? undefined;
  if (typeof stored === 'number') value = stored / 100;
  else if (stored && kind === 'date') value = new Date(stored);
  return { type, value, format, align, wrap: true, borderStyle, borderColor, alignVertical } as CellObject;
}

function layOut({ name, title, columns, namingColumns, rows = [[]], totals = [] }: Sheet): CellSheet {
  const rowOf = (row: Value[]) => columns.map((column, index) => cellOf(row[index], column));
  const above = title ? [[{ value: title, fontWeight: 'bold' as const }], []] : [];
  return {
    sheet: name,
    stickyRowsCount: above.length + 1,
    stickyColumnsCount: namingColumns,
    columns: columns.map(({ width }) => ({ width })),
    data: [
      ...above,
      columns.map(({ heading, kind = 'text' }) => ({ ...shaded, align: kinds[kind].align, value: heading })),
      ...rows.map(rowOf),
      ...totals.map((row) => rowOf(row).map((cell) => ({ ...cell, ...shaded }))),
    ],
  };
}

/** An .xlsx file that is laid out cell by cell. */
export function writeCells(
  sheet: CellSheet,
  ...features: Feature<FileContent | string>[]
): Promise<Uint8Array> {
  const data = sheet.data.map((row) => withHeight(row, sheet.columns ?? []));
  const fitted = { ...sheet, data, orientation: 'landscape' as const };
  const options = { fontFamily: 'Arial', fontSize: 10, features: [printSetup(fitted), ...features] };
  return writeExcelFile([fitted], options).toBuffer();
}

/** Gives each whole column the style of its cell in row 2, so an ID keeps its zeros however far down it is typed. */
const columnsLikeRow2: Feature<FileContent | string> = {
  files: {
    transform: {
      [SHEET_XML]: {
        transform(xml) {
          const styles = Array.from(xml.matchAll(/<c r="[A-Z]+2" s="(\d+)"/g), ([, style]) => style);
          return xml.replace(/<col /g, () => `<col style="${styles.shift()}" `);
        },
      },
    },
  },
};

/** An .xlsx file of one table. */
export function writeWorkbook(sheet: Sheet): Promise<Uint8Array> {
  return sheet.rows ? writeCells(layOut(sheet)) : writeCells(layOut(sheet), columnsLikeRow2);
}

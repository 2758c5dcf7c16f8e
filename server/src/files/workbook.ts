import writeExcelFile, {
  type CellObject,
  type Feature,
  type FileContent,
  type Sheet as CellSheet,
} from 'write-excel-file/node';
import { insertElementMarkupAccordingToOrderOfSiblings as insertElement } from 'write-excel-file/utility';

import { ruled, shaded } from './cellStyles';

/** Numbers arrive as they are stored, in centavos or hundredths, and dates as YYYY-MM-DD. */
const kinds = {
  text: { format: '@', perUnit: 1 },
  date: { format: 'yyyy-mm-dd', perUnit: 1 },
  count: { format: '0', perUnit: 1 },
  score: { format: 'General', perUnit: 100 },
  hundredths: { format: '0.00', perUnit: 100 },
  money: { format: '"₱"#,##0.00', perUnit: 100 },
};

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
  /** Lines above the table. */
  title?: string[];
  columns: Column[];
  rows: Value[][];
  /** Bold rows below the others. */
  totals?: Value[][];
}

/** A string is stored and formatted as text, so "=1+1" is no formula and "007" keeps its zeros. */
function cellOf(value: Value | undefined, { kind = 'text' }: Column): CellObject {
  const { format, perUnit } = kinds[kind];
  if (typeof value === 'number') return { type: Number, value: value / perUnit, format };
  if (kind === 'date') return { type: Date, value: value ? new Date(value) : undefined, format };
  if (!value && kind !== 'text') return { type: Number, format };
  return { type: String, value: value ?? undefined, format: kinds.text.format, wrap: true };
}

const SHEET_XML = 'xl/worksheets/sheet{id}.xml';

const printsOnePageWide: Feature<FileContent | string> = {
  files: {
    transform: {
      [SHEET_XML]: {
        transform: (xml) =>
          insertElement(xml, SHEET_XML, 'worksheet', '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>'),
        transformElementAttributes: (tag, attributes) =>
          tag === 'pageSetup' ? { ...attributes, fitToHeight: 0 } : attributes,
      },
    },
  },
};

/** An .xlsx file that is laid out cell by cell. */
export function writeCells(sheets: CellSheet<FileContent>[]): Promise<Uint8Array> {
  const sideways = sheets.map((sheet) => ({ ...sheet, orientation: 'landscape' as const }));
  return writeExcelFile(sideways, { fontSize: 11, features: [printsOnePageWide] }).toBuffer();
}

/** An .xlsx file with one table on each sheet. */
export function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  return writeCells(
    sheets.map(({ name, title, columns, rows, totals = [] }) => {
      const rowOf = (style: typeof ruled) => (row: Value[]) =>
        columns.map((column, index) => ({ ...style, ...cellOf(row[index], column) }));
      const above = title ? [...title.map((value) => [{ value, fontWeight: 'bold' as const }]), []] : [];
      return {
        sheet: name,
        stickyRowsCount: above.length + 1,
        columns: columns.map(({ width }) => ({ width })),
        data: [
          ...above,
          columns.map(({ heading }) => ({ ...shaded, value: heading })),
          ...rows.map(rowOf(ruled)),
          ...totals.map(rowOf(shaded)),
        ],
      };
    }),
  );
}

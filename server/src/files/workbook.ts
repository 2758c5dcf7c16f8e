import writeExcelFile, { type CellObject } from 'write-excel-file/node';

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

export const ruled = { borderStyle: 'thin', borderColor: '#999999', alignVertical: 'center' } as const;
export const shaded = { ...ruled, fontWeight: 'bold', backgroundColor: '#EEEEEE', wrap: true } as const;

/** A string is stored and formatted as text, so "=1+1" is no formula and "007" keeps its zeros. */
function cellOf(value: Value | undefined, { kind = 'text' }: Column): CellObject {
  const { format, perUnit } = kinds[kind];
  if (typeof value === 'number') return { type: Number, value: value / perUnit, format };
  if (kind === 'date') return { type: Date, value: value ? new Date(value) : undefined, format };
  if (!value && kind !== 'text') return { type: Number, format };
  return { type: String, value: value ?? undefined, format: kinds.text.format, wrap: true };
}

/** An .xlsx file with one table on each sheet. */
export function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  return writeExcelFile(
    sheets.map(({ name, title, columns, rows, totals = [] }) => {
      const rowOf = (style: typeof ruled) => (row: Value[]) =>
        columns.map((column, index) => ({ ...style, ...cellOf(row[index], column) }));
      const above = title ? [...title.map((value) => [{ value, fontWeight: 'bold' as const }]), []] : [];
      return {
        sheet: name,
        orientation: 'landscape' as const,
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
  ).toBuffer();
}

import type { Layout } from '@talaan/core/imports/headings';
import { LONGEST_CELL, MAX_COLUMNS, MEGABYTE, ROWS_ABOVE_HEADINGS } from '@talaan/core/imports/limits';
import { readTable } from '@talaan/core/imports/table';
import Papa from 'papaparse';

const separators = [',', ';', '\t', '|'];

/** The one that parts the headings. A count can't tell, since titles, names and addresses are full of commas. */
export function separatorOf(text: string, layout: Layout<string>): string {
  const top = text.slice(0, MEGABYTE / 8);
  const missing = separators.map((delimiter) => {
    const rows = Papa.parse<string[]>(top, { delimiter, skipEmptyLines: 'greedy' })
      .data.slice(0, ROWS_ABOVE_HEADINGS)
      .map((row, number) => ({
        number,
        cells: row.slice(0, MAX_COLUMNS).map((cell) => cell.slice(0, LONGEST_CELL)),
      }));
    return readTable([{ name: '', hidden: false, rows }], layout).missing.length;
  });
  return separators[missing.indexOf(Math.min(...missing))]!;
}

import type { Column, Sheet, Value } from '../files/workbook';
import type { PlannedFile } from '../http/fileRoute';
import { inWorker } from '../workers';

export type ColumnOf<Item> = Column & { value: (record: Item) => Value };

interface Table<Item> extends Pick<Sheet, 'namingColumns' | 'totals'> {
  title: string;
  /** Whose records, and of when. With the title, it heads the sheet and names the file. */
  about: string[];
  records: Item[];
  columns: ColumnOf<NoInfer<Item>>[];
}

/** An .xlsx file with a row for each record. */
export function spreadsheet<Item>({ title, about, records, columns, ...rest }: Table<Item>): PlannedFile {
  const name = [title, ...about].join(' · ');
  const sheet = () => ({
    name: title,
    title: name,
    columns: columns.map(({ value, ...column }) => column),
    rows: records.map((record) => columns.map(({ value }) => value(record))),
    ...rest,
  });
  return { name, write: () => inWorker('writeWorkbook', sheet()) };
}

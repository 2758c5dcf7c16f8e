import { read, utils } from '@e965/xlsx';
import { extractText } from 'unpdf';

/** The text of each page. */
export async function pagesOf({ content }) {
  return (await extractText(new Uint8Array(content.slice(0)))).text;
}

export function sheetOf({ content }) {
  return Object.values(read(content, { cellNF: true }).Sheets)[0];
}

/** The first sheet's rows, as a spreadsheet shows them. */
export function rowsOf(file) {
  return utils.sheet_to_json(sheetOf(file), { header: 1, raw: false, defval: '' });
}

/** All the text of a PDF or a workbook. */
export async function textOf(file) {
  if (file.name.endsWith('.pdf')) return (await pagesOf(file)).join('\n');
  return Object.values(read(file.content).Sheets)
    .map((sheet) => utils.sheet_to_csv(sheet))
    .join('\n');
}

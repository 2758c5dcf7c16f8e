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

import { sumOf } from '@talaan/core/common/numbers';
import type { CellObject, Row } from 'write-excel-file/node';

const LINE_HEIGHT = 13;

/** In digits, the unit of a column's width, and erring on the wide side. */
const widthOf = (text: string) => 0.9 * text.length + 0.4 * (text.match(/\p{Lu}/gu)?.length ?? 0);

function lineCount(text: string, room: number): number {
  if (widthOf(text) <= room) return 1;
  let lines = 0;
  let used = Infinity;
  for (const word of text.split(/(?<=[\s-])/).map(widthOf)) {
    used += word;
    if (used <= room) continue;
    lines += Math.ceil(word / room);
    used = word % room;
  }
  return lines;
}

/** In points. */
export const heightOf = (row: Row) =>
  Math.max(LINE_HEIGHT, ...row.map((cell) => (cell as CellObject | null)?.height ?? 0));

/** Makes a row as high as its wrapped text. Not every program does that on opening a file. */
export function withHeight(row: Row, columns: { width?: number }[]): Row {
  return row.map((cell, index) => {
    const { value, wrap, rowSpan = 1, columnSpan = 1 } = (cell ?? {}) as CellObject;
    if (!wrap || typeof value !== 'string') return cell;
    const room = sumOf(columns.slice(index, index + columnSpan), ({ width = 0 }) => width) - 1;
    const lines = lineCount(value, room) / rowSpan;
    return lines > 1 ? { ...(cell as CellObject), height: lines * LINE_HEIGHT } : cell;
  });
}

import { sumOf } from '@talaan/core/common/numbers';

import { fonts, ink, page, type Pdf } from './pdf';

const looks = {
  title: { font: fonts.bold, size: 15, color: ink.text },
  heading: { font: fonts.bold, size: 10.5, color: ink.text },
  strong: { font: fonts.bold, size: 9, color: ink.text },
  plain: { font: fonts.regular, size: 9, color: ink.text },
  small: { font: fonts.regular, size: 7.5, color: ink.muted },
};

export interface Row {
  cells: string[];
  /** A strong row of a ruled table is shaded. */
  look?: keyof typeof looks;
  spaceAbove?: number;
  /** Gives each filled cell a line above it, to sign on. */
  overlined?: boolean;
}

export interface Table {
  heading?: string;
  /** Widths are shares of the page's. */
  columns: { width: number; align?: 'center' | 'right' }[];
  rows: Row[];
  /** A ruled table may run over pages, and repeats its first row on each. Any other stays in one piece. */
  ruled?: boolean;
}

const PADDING = 4;
const pull = { left: 0, center: 0.5, right: 1 };

function setLook(pdf: Pdf, { look = 'plain' }: Row) {
  pdf.font(looks[look].font).fontSize(looks[look].size);
  return looks[look];
}

/** Measures a row, and gives the function that draws it. Only text that needs it goes through the slow wrapping. */
function layOut(pdf: Pdf, row: Row, { columns, ruled }: Omit<Table, 'rows'>) {
  const share = (page.width - 2 * page.margin) / sumOf(columns, ({ width }) => width);
  const inset = ruled ? { x: PADDING, y: 2.5 } : { x: 0, y: 0.5 };
  setLook(pdf, row);

  let right = page.margin;
  const cells = columns.map((column, index) => {
    const [left, text, align] = [right, row.cells[index] ?? '', column.align ?? 'left'] as const;
    const width = column.width * share;
    const room = width - 2 * PADDING;
    const spare = room - pdf.widthOfString(text);
    const wraps = spare < 0 || /[\t\n\r]/.test(text);
    const x = left + inset.x + pull[align] * (2 * (PADDING - inset.x) + (wraps ? 0 : spare));
    const options = wraps ? { width: room, align } : { lineBreak: false };
    right += width;
    const flat = text.replace(/\s+/g, ' ');
    return {
      left,
      width,
      x,
      text: flat,
      options,
      height: wraps ? pdf.heightOfString(flat, options) : pdf.currentLineHeight(),
    };
  });
  const height = Math.max(...cells.map((cell) => cell.height)) + 2 * inset.y;
  const { spaceAbove = 0 } = row;

  function draw() {
    const top = pdf.y + spaceAbove;
    if (ruled && row.look === 'strong')
      pdf.rect(page.margin, top, right - page.margin, height).fill(ink.shade);
    for (const { left, width, text } of cells) {
      if (ruled) pdf.rect(left, top, width, height);
      if (row.overlined && text) pdf.moveTo(left + 2 * PADDING, top).lineTo(left + width - 2 * PADDING, top);
    }
    if (ruled || row.overlined) pdf.stroke();

    pdf.fillColor(setLook(pdf, row).color);
    for (const { text, x, options } of cells) if (text) pdf.text(text, x, top + inset.y, options);
    pdf.y = top + height;
  }
  return { height: spaceAbove + height, draw };
}

export function drawTable(pdf: Pdf, table: Table, addPage: () => void): void {
  const rows = table.rows.map((row) => layOut(pdf, row, table));
  const heading = table.heading
    ? [layOut(pdf, { cells: [table.heading], look: 'heading', spaceAbove: 12 }, { columns: [{ width: 1 }] })]
    : [];
  const opening = [...heading, ...rows.slice(0, table.ruled ? 2 : undefined)];
  const overflows = (height: number) => pdf.y + height > page.height - page.margin;

  if (overflows(sumOf(opening, ({ height }) => height))) addPage();
  for (const row of [...heading, ...rows]) {
    if (overflows(row.height)) {
      addPage();
      rows[0]?.draw();
    }
    row.draw();
  }
}

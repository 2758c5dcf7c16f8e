import type { Language } from '@talaan/core/common/phrases';
import type { Slip } from '@talaan/core/imports/api';
import { importWordsIn } from '@talaan/core/imports/words';

import { fonts, ink, page, writePdf, type Pdf } from '../files/pdf';

interface Slips {
  school: { name: string; code: string };
  address: string;
  slips: Slip[];
  language: Language;
}

const [COLUMNS, ROWS, EDGE, PADDING, LABEL_WIDTH] = [2, 5, 22, 14, 76];
const WIDTH = (page.width - 2 * EDGE) / COLUMNS;
const HEIGHT = (page.height - 2 * EDGE) / ROWS;
const INNER_WIDTH = WIDTH - 2 * PADDING;

function drawSlip(pdf: Pdf, { school, address, language }: Slips, slip: Slip, left: number, top: number) {
  const t = importWordsIn(language);
  /** One line, in smaller type if it would not fit. */
  function line(
    text: string,
    indent: number,
    baseline: number,
    size: number,
    font = fonts.regular,
    color = ink.text,
  ) {
    const width = pdf.font(font).fontSize(size).widthOfString(text);
    pdf.fontSize(size * Math.min(1, (INNER_WIDTH - indent) / width)).fillColor(color);
    pdf.text(text, left + PADDING + indent, top + baseline, { lineBreak: false, baseline: 'alphabetic' });
  }

  pdf.rect(left, top, WIDTH, HEIGHT).lineWidth(0.4).stroke(ink.rule);
  line(`Talaan · ${school.name}`, 0, 19, 8, fonts.regular, ink.muted);
  line(slip.name, 0, 35, 12, fonts.bold);
  line(slip.group, 0, 48, 9);
  pdf.roundedRect(left + PADDING - 5, top + 101, INNER_WIDTH + 10, 22, 4).fill(ink.shade);
  for (const [label, value, baseline, size] of [
    ['website', address, 66, 9],
    ['schoolCode', school.code, 80, 10],
    ['slipLogin', slip.login, 94, 10],
    ['password', slip.password, 116, 14],
  ] as const) {
    line(t(label), 0, baseline, 8, fonts.regular, ink.muted);
    line(value, LABEL_WIDTH, baseline, size, fonts.bold);
  }
  pdf.font(fonts.regular).fontSize(7.5).fillColor(ink.muted);
  pdf.text(t('slipAdvice'), left + PADDING, top + 128, { width: INNER_WIDTH, height: 24 });
}

/** Ten to a page, to be cut apart. Each section starts a page, so that its adviser gets only their own. */
export function writeSlips(batch: Slips): Promise<Uint8Array> {
  const { slips, language } = batch;
  return writePdf({ title: importWordsIn(language)('slips'), language }, (pdf) => {
    let place = 0;
    slips.forEach((slip, index) => {
      place = slip.group === slips[index - 1]?.group ? (place + 1) % (COLUMNS * ROWS) : 0;
      if (place === 0) pdf.addPage();
      drawSlip(
        pdf,
        batch,
        slip,
        EDGE + (place % COLUMNS) * WIDTH,
        EDGE + Math.floor(place / COLUMNS) * HEIGHT,
      );
    });
  });
}

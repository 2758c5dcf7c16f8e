import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import type { Language } from '@talaan/core/common/phrases';
import { create } from 'fontkit';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

// Noto Sans (Open Font License) has ₱, which PDF's built-in fonts lack.
export const fonts = { regular: '400Regular', bold: '700Bold' };

// Parsing a font takes longer than drawing a page, so all of a thread's files share the result.
const { resolve } = createRequire(import.meta.url);
const parsedFonts = Object.values(fonts).map((name) => ({
  name,
  // PDFKit takes a parsed font, though its published types don't say so.
  font: create(
    readFileSync(resolve(`@expo-google-fonts/noto-sans/${name}/NotoSans_${name}.ttf`)),
  ) as unknown as Buffer,
}));

/** Greys only, for an office printer. */
export const ink = { text: '#000000', muted: '#555555', rule: '#999999', shade: '#EEEEEE' };

/** A4, in points. */
export const page = { width: 595.28, height: 841.89, margin: 40 };

/** Gives the file that `draw` draws. It starts each page with `pdf.addPage()`. */
export function writePdf(
  { title, language }: { title: string; language: Language },
  draw: (pdf: Pdf) => void,
): Promise<Uint8Array> {
  const pdf = new PDFDocument({
    size: [page.width, page.height],
    margin: page.margin,
    autoFirstPage: false,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Talaan' },
  });
  for (const { name, font } of parsedFonts) pdf.registerFont(name, font);
  draw(pdf.font(fonts.regular));
  pdf.end();
  return buffer(pdf);
}

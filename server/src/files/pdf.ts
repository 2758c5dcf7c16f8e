import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import type { Language } from '@talaan/core/common/phrases';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

// Noto Sans (Open Font License) has ₱, which PDF's built-in fonts lack.
const { resolve } = createRequire(import.meta.url);
export const fonts = {
  regular: resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
};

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
    font: fonts.regular,
    autoFirstPage: false,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Talaan' },
  });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

import type { Language } from '@talaan/core/common/phrases';

import { fonts, ink, page, writePdf, type Pdf } from './pdf';
import { drawTable, type Table } from './pdfTable';

/** One student's form. It starts on a page of its own. */
export interface Form {
  /** At the foot of its later pages, so that a loose one can be placed. */
  footer: string;
  tables: Table[];
}

function drawForm(pdf: Pdf, { footer, tables }: Form) {
  const startPage = () => pdf.addPage().lineWidth(0.5).strokeColor(ink.rule);
  let pageNumber = 1;
  function continueOnNewPage() {
    startPage().font(fonts.regular).fontSize(7).fillColor(ink.muted);
    pdf.text(`${footer} · ${++pageNumber}`, page.margin, page.height - page.margin + 4, { lineBreak: false });
    pdf.y = page.margin;
  }
  startPage();
  for (const table of tables) drawTable(pdf, table, continueOnNewPage);
}

export function writeForms({ forms, ...file }: { title: string; language: Language; forms: Form[] }) {
  return writePdf(file, (pdf) => forms.forEach((form) => drawForm(pdf, form)));
}

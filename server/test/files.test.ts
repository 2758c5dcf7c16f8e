import { expect, test } from 'vitest';

import { writeForms } from '../src/files/forms';
import { notes } from '../src/printing/formParts';
import { inWorker } from '../src/workers';
import { pagesOf, rowsOf, sheetOf } from './support/files';

test('a workbook keeps text as text, and gives money and dates as numbers', async () => {
  const texts = ['=1+1', '+63 917', '-', '@home', '007', '1e5', '<b>&amp;', 'Niña “N”', '_x0041_', 'a\nb'];
  const content = await inWorker('writeWorkbook', [
    {
      name: 'Sheet',
      columns: [
        { heading: 'Text', width: 10 },
        { heading: 'Paid', width: 10, kind: 'money' },
        { heading: 'On', width: 10, kind: 'date' },
      ],
      rows: [...texts.map((text) => [text, 125_050, '2026-11-01']), ['none', null, null]],
    },
  ]);
  expect(rowsOf({ content }).slice(1)).toEqual([
    ...texts.map((text) => [text, '₱1,250.50', '2026-11-01']),
    ['none', '', ''],
  ]);
  const { A2, B2 } = sheetOf({ content });
  expect([A2.t, A2.f, A2.z, B2.t, B2.v]).toEqual(['s', undefined, '@', 'n', 1250.5]);
});

test('one PDF’s text doesn’t depend on what the PDFs before it held', async () => {
  // The files share one parsed font, in which Ñ is drawn from the glyph of N.
  for (const text of ['Ñ É ₱', 'N E P']) {
    const content = await writeForms({ title: 'A', language: 'en', forms: [{ tables: [notes(text)] }] });
    expect(await pagesOf({ content })).toEqual([text]);
  }
});

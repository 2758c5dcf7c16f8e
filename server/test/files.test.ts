import { CFB, read } from '@e965/xlsx';
import { expect, test } from 'vitest';

import { writeForms } from '../src/files/forms';
import { notes } from '../src/printing/formParts';
import { inWorker } from '../src/workers';
import { pagesOf, rowsOf, sheetOf } from './support/files';

test('a workbook keeps text as text, and gives money and dates as numbers', async () => {
  const texts = ['=1+1', '+63 917', '-', '@home', '007', '1e5', '<b>&amp;', 'Niña “N”', '_x0041_', 'a\nb'];
  const content = await inWorker('writeWorkbook', {
    name: 'Sheet',
    columns: [
      { heading: 'Text', width: 10 },
      { heading: 'Paid', width: 10, kind: 'money' },
      { heading: 'On', width: 10, kind: 'date' },
    ],
    rows: [...texts.map((text) => [text, 125_050, '2026-11-01']), ['none', null, null]],
  });
  expect(rowsOf({ content }).slice(1)).toEqual([
    ...texts.map((text) => [text, '₱1,250.50', '2026-11-01']),
    ['none', '', ''],
  ]);
  const { A2, B2 } = sheetOf({ content });
  expect([A2.t, A2.f, A2.z, B2.t, B2.v]).toEqual(['s', undefined, '@', 'n', 1250.5]);
});

const sheetXmlOf = (content) =>
  Buffer.from(CFB.find(CFB.read(Buffer.from(content), { type: 'buffer' }), 'sheet1.xml').content).toString();

test('a long name heightens its row, and a wide table prints on two pages with its headings and names on each', async () => {
  const content = await inWorker('writeWorkbook', {
    name: 'Class list',
    title: 'Narra',
    namingColumns: 2,
    columns: Array(15).fill({ heading: 'Name', width: 20 }),
    rows: [['Go, Al'], ['DE LOS SANTOS, MARIA CONCEPCION']],
  });
  expect(read(content).Workbook.Names).toMatchObject([
    { Name: '_xlnm.Print_Titles', Ref: "'Class list'!$A:$B,'Class list'!$1:$3" },
  ]);
  const xml = sheetXmlOf(content);
  expect(xml.match(/<row r="\d+" ht="\d+"/g)).toEqual(['<row r="5" ht="39"']);
  expect(xml).toContain('fitToWidth="2"');
});

test('a template’s columns are formatted all the way down', async () => {
  const columns = [
    { heading: 'ID', width: 10 },
    { heading: 'Born', width: 10, kind: 'date' },
  ];
  const content = await inWorker('writeWorkbook', { name: 'Students', columns });
  const { Styles, SSF } = read(content, { cellNF: true });
  const styles = Array.from(
    sheetXmlOf(content).matchAll(/<col style="(\d+)"/g),
    ([, id]) => Styles.CellXf[id],
  );
  expect(styles.map(({ numFmtId }) => SSF[numFmtId])).toEqual(['@', 'yyyy-mm-dd']);
});

test('one PDF’s text doesn’t depend on what the PDFs before it held', async () => {
  // The files share one parsed font, in which Ñ is drawn from the glyph of N.
  for (const text of ['Ñ É ₱', 'N E P']) {
    const content = await writeForms({ title: 'A', language: 'en', forms: [{ tables: [notes(text)] }] });
    expect(await pagesOf({ content })).toEqual([text]);
  }
});

import { sumOf } from '@talaan/core/common/numbers';
import { columnLetter } from '@talaan/core/imports/headings';
import type { Feature, FileContent, Row, Sheet } from 'write-excel-file/node';
import {
  findElement,
  insertElementMarkupAccordingToOrderOfSiblings as insertElement,
  replaceElement,
} from 'write-excel-file/utility';

import { heightOf } from './rowHeights';

export type CellSheet = Extract<Sheet<FileContent>, { data: Row[] }>;

export const SHEET_XML = 'xl/worksheets/sheet{id}.xml';

/** The characters that fit across a sideways A4 page at about 7 points. */
const PAGE_WIDTH = 240;
/** A sheet up to this many points high, such as a section's month, is shrunk to one page. */
const TALLEST_PAGE = 900;

/** Fits the columns to the paper. What stays in view on the screen is repeated on each page. */
export function printSetup(sheet: CellSheet): Feature<FileContent | string> {
  const { sheet: name, data, columns = [], stickyRowsCount, stickyColumnsCount } = sheet;
  const repeated = [
    stickyColumnsCount && `'${name}'!$A:$${columnLetter(stickyColumnsCount - 1)}`,
    stickyRowsCount && `'${name}'!$1:$${stickyRowsCount}`,
  ].filter(Boolean);
  const titles = `<definedName name="_xlnm.Print_Titles" localSheetId="0">${repeated.join()}</definedName>`;
  const elements = [
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    '<headerFooter><oddFooter>&amp;C&amp;P / &amp;N</oddFooter></headerFooter>',
  ];
  const attributes: Record<string, object> = {
    pageMargins: { left: 0.4, right: 0.4, top: 0.5, bottom: 0.6 },
    pageSetup: {
      fitToWidth: Math.ceil(sumOf(columns, ({ width = 0 }) => width) / PAGE_WIDTH),
      fitToHeight: sumOf(data, heightOf) > TALLEST_PAGE ? 0 : 1,
      pageOrder: 'overThenDown',
    },
  };

  return {
    files: {
      transform: {
        'xl/workbook.xml': {
          transform: (xml) =>
            replaceElement(xml, findElement(xml, 'definedNames')!, `<definedNames>${titles}</definedNames>`),
        },
        [SHEET_XML]: {
          transform: (xml) =>
            elements.reduce((whole, element) => insertElement(whole, SHEET_XML, 'worksheet', element), xml),
          transformElementAttributes: (tag, own) => (attributes[tag] ? { ...own, ...attributes[tag] } : own),
        },
      },
    },
  };
}

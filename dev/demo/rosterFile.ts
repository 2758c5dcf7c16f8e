import { utils, write, type BookType } from '@e965/xlsx';

import { barangays, firstNames, parentNames, streets, surnames } from './names';

const SECTION_SIZE = 40;
const pick = (list: string[], index: number) => list[index % list.length]!;

/** A registrar's master list, with a heading row and then sections of 40. */
export function rosterRows(count: number): string[][] {
  const headings =
    'Student ID,LRN,Last name,First name,Middle name,Sex,Birth date,Grade level,Section,Address,Mother,Father,Parent’s phone';
  const rows = Array.from({ length: count }, (_, index) => {
    const section = Math.floor(index / SECTION_SIZE);
    const sex = index % 2 ? 'female' : 'male';
    const lastName = pick(surnames, index);
    return [
      String(index + 1).padStart(6, '0'),
      String(136_512_260_001 + index),
      lastName,
      pick(firstNames[sex], index >> 1),
      pick(surnames, index >> 3),
      sex,
      new Date(Date.UTC(2013 - (section % 6), 0, index % 365)).toISOString().slice(0, 10),
      `Grade ${7 + (section % 6)}`,
      `Section ${section + 1}`,
      `${(index % 300) + 1} ${pick(streets, index)}, ${pick(barangays, section)}, Antipolo`,
      `${pick(parentNames.Mother, index)} ${lastName}`,
      `${pick(parentNames.Father, index)} ${lastName}`,
      `0917${String(index).padStart(7, '0')}`,
    ];
  });
  return [headings.split(','), ...rows];
}

/** A spreadsheet with these sheets. A cell is a value, or an object in the library's form. */
export function workbookOf(
  sheets: Record<string, unknown[][]>,
  bookType: BookType = 'xlsx',
): Buffer<ArrayBuffer> {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookType, bookSST: true, compression: true });
}

import type { ParsingOptions } from '@e965/xlsx';
import type { Layout } from '@talaan/core/imports/headings';
import { MAX_CELLS, MAX_UNPACKED_MEGABYTES, MEGABYTE } from '@talaan/core/imports/limits';
import { BadFile } from '@talaan/core/imports/reading';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import yauzl from 'yauzl';

import { separatorOf } from './separator';

const XLS_SIGNATURE = 'd0cf11e0';

/** yauzl stops at an entry that unpacks to more than it declares, which the spreadsheet library doesn't check. */
async function checkArchive(bytes: Buffer): Promise<void> {
  const zip = await yauzl.fromBufferPromise(bytes);
  let size = 0;
  let cells = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > MAX_UNPACKED_MEGABYTES * MEGABYTE)
      throw new BadFile('unpacksTooLarge', { limit: MAX_UNPACKED_MEGABYTES });
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      // Only a filled cell has a closing tag.
      cells += (chunk as Buffer).toString('latin1').match(/[/:]c>/g)?.length ?? 0;
      if (cells > MAX_CELLS) throw new BadFile('tooManyCells');
    }
  }
}

function checkCellCount(text: string, delimiter: string): void {
  let cells = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    fastMode: false,
    step({ data }) {
      cells += data.filter(Boolean).length;
      if (cells > MAX_CELLS) throw new BadFile('tooManyCells');
    },
  });
}

/** What the spreadsheet library is to read. It builds every cell before it answers, so the limits are checked first. */
export async function checkedSource(
  bytes: Buffer,
  layout: Layout<string>,
): Promise<[Buffer | string, ParsingOptions]> {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'utf-16', 'windows-1252'],
    maxBytes: bytes.length || 1,
  });
  if (encoding) {
    const text = iconv.decode(bytes, encoding);
    const delimiter = separatorOf(text, layout);
    checkCellCount(text, delimiter);
    return [text, { type: 'string', FS: delimiter }];
  }
  // Whatever is neither text nor an .xls must be a sound archive, as an .xlsx is.
  if (bytes.toString('hex', 0, 4) !== XLS_SIGNATURE) await checkArchive(bytes);
  return [bytes, { type: 'buffer' }];
}

import { serialize } from 'node:v8';

import type { ImportKind } from '@talaan/core/imports/api';
import { BATCH_ROWS, batchesOf } from '@talaan/core/imports/limits';
import { balancesLayout, readBalances } from '@talaan/core/imports/readBalances';
import { BadFile, type ReadOptions } from '@talaan/core/imports/reading';
import { readRoster } from '@talaan/core/imports/readRoster';
import { readStaff, staffLayout } from '@talaan/core/imports/readStaff';
import { rosterLayout } from '@talaan/core/imports/rosterLayout';

import { readSheets } from './workbook';

const readers = { students: readRoster, staff: readStaff, balances: readBalances };
const layouts = { students: rosterLayout, staff: staffLayout, balances: balancesLayout };
export type ReadingOf<Kind extends ImportKind> = ReturnType<(typeof readers)[Kind]>;

/** A fault of the file is returned, since an error would lose its fields on the way from a worker thread. */
export async function readImport({
  kind,
  bytes,
  ...options
}: ReadOptions & { kind: ImportKind; bytes: Uint8Array }) {
  try {
    const sheets = await readSheets(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), layouts[kind]);
    return { reading: readers[kind](sheets, options) };
  } catch (error) {
    if (!(error instanceof BadFile)) throw error;
    return { fault: { code: error.code, values: error.values } };
  }
}

/** The same with the rows packed in batches, so that the main thread can take them in a few at a time. */
export async function readUpload(upload: Parameters<typeof readImport>[0]) {
  const { reading, fault } = await readImport(upload);
  if (fault) return { fault };
  const { entries, ...rest } = reading;
  return { rest, batches: batchesOf<unknown>(entries, BATCH_ROWS).map((batch) => serialize(batch)) };
}

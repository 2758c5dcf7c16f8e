import { setImmediate } from 'node:timers/promises';
import { deserialize } from 'node:v8';

import type { Answers, ImportKind } from '@talaan/core/imports/api';

import { Refusal } from '../http/refusal';
import type { SlowCall } from '../http/slowRoute';
import { threadPool } from '../workers';
import type { ReadingOf } from './readImport';

export type Upload = Answers & { file: { arrayBuffer(): Promise<ArrayBuffer> } };

const SMALL_FILE_BYTES = 100_000;
const bounded = {
  maxThreads: 1,
  resourceLimits: { maxOldGenerationSizeMb: 200, maxYoungGenerationSizeMb: 16 },
};

// A class list never waits behind a large file, whose thread ends with it to give its memory back.
const inSmallFileThread = threadPool(bounded);
const inLargeFileThread = threadPool({ ...bounded, idleTimeout: 0 });

export async function readInThread<Kind extends ImportKind>(
  kind: Kind,
  { language, today }: SlowCall,
  upload: Upload,
) {
  const { file, dateOrder, nameEnding } = upload;
  const bytes = new Uint8Array(await file.arrayBuffer());
  const inThread = bytes.length > SMALL_FILE_BYTES ? inLargeFileThread : inSmallFileThread;
  const result = await inThread('readUpload', {
    kind,
    bytes,
    language,
    today,
    dateOrder,
    nameEnding,
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? Refusal.at('file', 'tooManyCells') : error;
  });
  if (result.fault) throw Refusal.at('file', result.fault.code, result.fault.values);
  const entries = [];
  for (const batch of result.batches) entries.push(...(await setImmediate(deserialize(batch))));
  return { bytes, content: { ...result.rest, entries } as ReadingOf<Kind> };
}

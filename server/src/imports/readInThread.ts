import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { deserialize } from 'node:v8';

import type { Answers, ImportKind } from '@talaan/core/imports/api';

import { Refusal } from '../http/refusal';
import type { SlowCall } from '../http/slowRoute';
import { threadPool } from '../workers';
import type { ReadingOf } from './readImport';

export type Upload = Answers & { file: { size: number; arrayBuffer(): Promise<ArrayBuffer> } };

export const isLarge = ({ file }: Upload) => file.size > 100_000;

const threadWithHeap = (megabytes: number) =>
  threadPool({
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: megabytes, maxYoungGenerationSizeMb: 16 },
  });

const inSharedThread = threadWithHeap(100).run;

/** Settles only once the thread has ended and given its memory back. */
const inOwnThread: typeof inSharedThread = (...task) => {
  const thread = threadWithHeap(150);
  return thread.run(...task).finally(thread.end);
};

export async function readInThread<Kind extends ImportKind>(
  kind: Kind,
  { language, today }: SlowCall,
  upload: Upload,
) {
  const { file, dateOrder, nameEnding } = upload;
  const bytes = new Uint8Array(await file.arrayBuffer());
  const fileHash = hash('sha256', bytes);
  const inThread = isLarge(upload) ? inOwnThread : inSharedThread;
  const input = { kind, bytes, language, today, dateOrder, nameEnding };
  const result = await inThread('readUpload', input, [bytes.buffer]).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? Refusal.at('file', 'tooManyCells') : error;
  });
  if (result.fault) throw Refusal.at('file', result.fault.code, result.fault.values);
  const entries = [];
  for (const batch of result.batches) entries.push(...(await setImmediate(deserialize(batch))));
  return { fileHash, content: { ...result.rest, entries } as ReadingOf<Kind> };
}

import { randomInt } from 'node:crypto';
import type { Writable } from 'node:stream';

import { HEARTBEAT_MS, type StreamedNews } from '@talaan/core/notifications/api';
import type { FastifyBaseLogger } from 'fastify';

import { loggable } from '../http/errorHandler';
import type { Services } from '../services';
import { listen, RETRY_MS } from './listen';
import { readNews, type Cursor } from './news';

const SPREAD_MS_PER_DEVICE = 10;

interface Subscriber extends Cursor {
  schoolId: string;
  studentId: string;
}

interface Stream extends Subscriber {
  response: Writable;
}

export interface Streams {
  open(subscriber: Subscriber, response: Writable): void;
  stop(): Promise<void>;
}

/** Never waits for the device. It catches up from its cursor when it comes back. */
function hangUp({ response }: Stream): void {
  response.end();
  response.destroy();
}

function write(stream: Stream, text: string): void {
  if (!stream.response.destroyed && !stream.response.write(text)) hangUp(stream);
}

/** This process's open event streams. A notice only says whom to look at: news is always read from the tables. */
export function startStreams({ database, clock }: Services, log: FastifyBaseLogger): Streams {
  const streams = new Set<Stream>();
  const stopping = new AbortController();
  const onError = (error: unknown) => log.error(loggable(error), 'Notifications are delayed');
  /** Schools, students and sessions. */
  const due = new Set<string>();
  let delivering = false;

  async function deliver(schoolId: string, audience: Stream[]) {
    const found = await database.read(schoolId, (db) => readNews(db, audience, clock()));
    const spreadMs = found.filter(Boolean).length * SPREAD_MS_PER_DEVICE;
    for (const [index, stream] of audience.entries()) {
      const news = found[index];
      if (news === undefined) hangUp(stream);
      if (!news) continue;
      stream.after = news.seq;
      write(stream, `data: ${JSON.stringify({ ...news, spreadMs } satisfies StreamedNews)}\n\n`);
    }
  }

  // One round at a time, so that no stream is sent the same news twice.
  async function deliverDue() {
    while (due.size > 0) {
      const woken = [...streams].filter(
        ({ schoolId, studentId, tokenHash }) => due.has(schoolId) || due.has(studentId) || due.has(tokenHash),
      );
      due.clear();
      for (const schoolId of new Set(woken.map((stream) => stream.schoolId))) {
        const audience = woken.filter((stream) => stream.schoolId === schoolId);
        await deliver(schoolId, audience).catch((error) => {
          onError(error);
          setTimeout(wake, RETRY_MS, schoolId).unref();
        });
      }
    }
    delivering = false;
  }

  function wake(whose: string) {
    due.add(whose);
    if (!delivering) setImmediate(deliverDue);
    delivering = true;
  }

  const onListening = () => streams.forEach(({ schoolId }) => wake(schoolId));
  const listening = listen(database.ownerPool, { onListening, onNotice: wake, onError }, stopping.signal);
  const heartbeat = setInterval(() => streams.forEach((stream) => write(stream, ':\n\n')), HEARTBEAT_MS);

  return {
    open(subscriber, response) {
      const stream = { ...subscriber, response };
      if (stopping.signal.aborted || response.destroyed) return hangUp(stream);
      streams.add(stream);
      response.on('close', () => streams.delete(stream));
      // Each device gets its own wait, so that they don't all come back at once after a restart.
      write(stream, `retry: ${randomInt(2000, 10_000)}\n\n`);
      wake(stream.tokenHash);
    },

    async stop() {
      stopping.abort();
      clearInterval(heartbeat);
      streams.forEach(hangUp);
      await listening;
    },
  };
}

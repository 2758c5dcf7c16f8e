import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

import { HEARTBEAT_MS } from '@talaan/core/notifications/api';
import type pg from 'pg';

export const RETRY_MS = 1000;

interface Listener {
  /** Also after each lost connection, during which notices went unheard. */
  onListening(): void;
  onNotice(payload: string): void;
  onError(error: unknown): void;
}

// Repeating it changes nothing, so it also finds out a connection that died without a word.
const listenQuery = { text: 'listen streams', query_timeout: 10_000 };

async function listenUntilLost(pool: pg.Pool, listener: Listener, signal: AbortSignal): Promise<never> {
  const client = await pool.connect();
  const probe = () => client.query(listenQuery).catch((error) => client.emit('error', error));
  const probing = setInterval(probe, HEARTBEAT_MS);
  try {
    client.on('notification', ({ payload = '' }) => listener.onNotice(payload));
    void probe().then(listener.onListening);
    const [error] = await once(client, 'error', { signal });
    throw error;
  } finally {
    clearInterval(probing);
    client.release(true);
  }
}

/** Hears what the database's `wake_streams` sends, until the signal. A lost connection is replaced. */
export async function listen(pool: pg.Pool, listener: Listener, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await listenUntilLost(pool, listener, signal).catch(async (error) => {
      if (signal.aborted) return;
      listener.onError(error);
      await pause(RETRY_MS);
    });
  }
}

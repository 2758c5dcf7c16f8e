import { Session } from 'node:inspector/promises';
import { setImmediate } from 'node:timers/promises';

/** V8 would otherwise let the rows of several large files pile up before it frees any. */
export async function collectGarbage(): Promise<void> {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  // V8 holds the session's lock until its reply has been handled.
  await setImmediate();
  session.disconnect();
}

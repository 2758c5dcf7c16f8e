import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import type * as tasks from './workerTasks';

type Tasks = typeof tasks;

// The same path holds from server/src/, where tsx finds the .ts file, and from the bundle in dist/server/.
const filename = new URL('workerTasks.js', import.meta.url).href;

// An idle thread doesn't keep the process alive, so the pool needs no closing.
const pool = new Piscina({
  minThreads: 0,
  // One long task leaves a thread free for the short ones.
  maxThreads: Math.max(2, Math.min(4, availableParallelism() - 1)),
  idleTimeout: 30_000,
});
// A thread that dies at work fails its task. One that dies idle is just replaced.
pool.on('error', () => {});

/** Runs slow work on another thread, where it stalls no request. Its input and result are copied: plain data only. */
export function inWorker<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  return pool.run(input, { filename, name });
}

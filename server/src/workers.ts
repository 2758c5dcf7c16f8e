import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import type * as tasks from './workerTasks';

type Tasks = typeof tasks;

// The same path holds from server/src/, where tsx finds the .ts file, and from the bundle in dist/server/.
const filename = new URL('workerTasks.js', import.meta.url).href;

export function threadPool(options: ConstructorParameters<typeof Piscina>[0]) {
  // An idle thread doesn't keep the process alive, so the pool needs no closing.
  const pool = new Piscina({ minThreads: 0, idleTimeout: 30_000, ...options });
  // A thread that dies at work fails its task. One that dies idle is just replaced.
  pool.on('error', () => {});
  const run = <Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    transferList?: ArrayBuffer[],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> => pool.run(input, { filename, name, transferList });
  return { run, end: () => pool.destroy() };
}

/** Runs slow work on another thread, where it stalls no request. Its input and result are copied: plain data only. */
export const inWorker = threadPool({
  // One long task leaves a thread free for the short ones.
  maxThreads: Math.max(2, Math.min(4, availableParallelism() - 1)),
}).run;

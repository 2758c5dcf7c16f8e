import { setTimeout as pause } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';

import { clearExpired } from './accounts/clearExpired';
import { sendResetCode } from './accounts/resetCodes';
import { DatabaseUnavailable } from './db/database';
import { loggable } from './http/errorHandler';
import type { Services } from './services';

const tasks = { sendResetCode, clearExpired };
type Tasks = typeof tasks;

export interface Jobs {
  add<Name extends keyof Tasks>(name: Name, payload: Parameters<Tasks[Name]>[1]): Promise<unknown>;
  stop(): Promise<void>;
}

// The pause after the nth failure is e^n seconds, so the last try comes 29 minutes after the first.
const MOST_ATTEMPTS = 8;

/** Left alone, a job stays locked for four hours when its process dies or loses the database. */
const freeAbandonedJobs: Task = async (_payload, { query }) => {
  await query(`select graphile_worker.force_unlock_workers(
    array(select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'))`);
};

function runnerOptions(services: Services, log: FastifyBaseLogger): RunnerOptions {
  const ownTasks = Object.entries(tasks).map(([name, task]): [string, Task] => [
    name,
    (payload) =>
      task(services, payload as never).catch((cause) => {
        // The queue stores the message, and a mail server's can hold an e-mail address.
        throw new Error('See the server’s log', { cause });
      }),
  ]);
  return {
    pgPool: services.database.ownerPool,
    concurrency: 2,
    noHandleSignals: true,
    crontab: '17 * * * * clearExpired\n*/5 * * * * freeAbandonedJobs',
    taskList: { ...Object.fromEntries(ownTasks), freeAbandonedJobs },
    // Unbatched, a failure to record a job's outcome ends the process. Batched, it only ends the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, _message, { error, job } = {}) => {
      if (level !== 'error') return;
      const { task_identifier: name } = (job ?? {}) as { task_identifier?: string };
      const failure = loggable((error as Error | undefined)?.cause ?? error);
      log.error({ job: name, ...failure }, name ? 'Job failed' : 'Job queue failed');
    }),
  };
}

/** Work that outlives a request. It waits in PostgreSQL, where any server process may take it. */
export async function startJobs(services: Services, log: FastifyBaseLogger): Promise<Jobs> {
  let runner = await run(runnerOptions(services, log));
  let stopping = false;

  async function keepRunning() {
    while (!stopping) {
      await runner.promise;
      if (!stopping) log.error('Job queue stopped, and will start again');
      await pause(1000, undefined, { ref: false });
      if (!stopping) runner = await run(runnerOptions(services, log)).catch(() => runner);
    }
  }
  void keepRunning();

  return {
    add: (name, payload) =>
      runner.addJob(name as string, payload, { maxAttempts: MOST_ATTEMPTS }).catch((cause) => {
        throw new DatabaseUnavailable(cause);
      }),
    async stop() {
      stopping = true;
      // It refuses if it has already ended.
      await runner.stop().catch(() => {});
    },
  };
}

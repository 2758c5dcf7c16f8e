import type { FastifyBaseLogger } from 'fastify';
import { Logger, run } from 'graphile-worker';

import { clearExpired } from './accounts/clearExpired';
import { sendResetCode } from './accounts/resetCodes';
import { loggable } from './http/errorHandler';
import type { Services } from './services';

const tasks = { sendResetCode, clearExpired };
type Tasks = typeof tasks;

export interface Jobs {
  add<Name extends keyof Tasks>(name: Name, payload: Parameters<Tasks[Name]>[1]): Promise<unknown>;
  stop(): Promise<void>;
}

/** Work that outlives a request. It waits in PostgreSQL, where any server process may take it. */
export async function startJobs(services: Services, log: FastifyBaseLogger): Promise<Jobs> {
  const runner = await run({
    pgPool: services.database.ownerPool,
    concurrency: 2,
    noHandleSignals: true,
    crontab: '17 * * * * clearExpired',
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        (payload: unknown) => task(services, payload as never),
      ]),
    ),
    // The worker's own messages quote the error, which can hold an e-mail address.
    logger: new Logger((scope) => (level, _message, details) => {
      if (level === 'error')
        log.error({ job: scope.taskIdentifier, ...loggable(details?.error) }, 'Job failed');
    }),
  });
  return {
    add: (name, payload) => runner.addJob(name as string, payload, { maxAttempts: 8 }),
    stop: () => runner.stop(),
  };
}

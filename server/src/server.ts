import { API_PREFIX } from '@talaan/core/api/endpoint';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import { areas } from './areas';
import { api } from './http/api';
import { errorHandler } from './http/errorHandler';
import { Refusal } from './http/refusal';
import { startJobs } from './jobs';
import { startStreams } from './notifications/streams';
import type { Services } from './services';

interface ServerOptions {
  /** The addresses of proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  log?: { write(line: string): void };
}

export async function buildServer(services: Services, options: ServerOptions = {}): Promise<FastifyInstance> {
  const handleError = errorHandler();
  const server = fastify({
    logger: { stream: options.log },
    // Addresses hold searched names and students' ids.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    bodyLimit: 1024 * 1024,
    requestTimeout: 120_000,
    frameworkErrors: handleError,
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => Promise.reject(new Refusal(404, 'notFound')));

  const jobs = await startJobs(services, server.log);
  server.addHook('onClose', jobs.stop);
  const streams = startStreams(services, server.log);
  server.addHook('preClose', streams.stop);

  server.get('/healthz', async () => {
    await services.database.read(null, (db) => sql`select`.execute(db));
    return { status: 'ok' };
  });
  await server.register(api, { prefix: API_PREFIX, areas, services: { ...services, jobs, streams } });
  return server;
}

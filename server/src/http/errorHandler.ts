import { explain, type ErrorReply } from '@talaan/core/api/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { NoResultError } from 'kysely';
import pg from 'pg';

import { DatabaseUnavailable } from '../db/database';
import { FOREIGN_KEY_VIOLATION } from '../db/records';
import { InvalidInput, Refusal } from './refusal';
import { languageOf, type Area } from './route';

const UNIQUE_VIOLATION = '23505';
/** PostgreSQL is out of disk or memory, has become a standby, or had the statement cancelled. */
const UNABLE = /^(53|57|58|25006)/;

/** An error's kind and place. Its message stays out of the log, since it can quote a record. */
export function loggable(error: unknown) {
  if (!(error instanceof Error)) return {};
  const { code, constraint } = error as Partial<pg.DatabaseError>;
  const frames = error.stack?.replace(error.message, '').match(/^\s+at .*$/gm);
  return { error: error.name, code, constraint, stack: frames?.map((frame) => frame.trim()) };
}

export function errorHandler(unique: Area['unique'] = {}) {
  function refusalFor(error: Error & { statusCode?: number }): Refusal {
    if (error instanceof Refusal) return error;
    if (error instanceof InvalidInput) return new Refusal(400, 'invalid');
    if (error instanceof NoResultError) return new Refusal(404, 'notFound');
    if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
      return new Refusal(404, 'notFound');
    }
    if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
      const [field, code = 'duplicate'] = unique[error.constraint ?? ''] ?? [];
      return new Refusal(409, code, field ? { fields: { [field]: code } } : {});
    }
    if (
      error instanceof DatabaseUnavailable ||
      (error instanceof pg.DatabaseError && UNABLE.test(error.code ?? ''))
    ) {
      return new Refusal(503, 'unavailable');
    }
    if (error.statusCode === 413) return new Refusal(413, 'tooLarge');
    if (error.statusCode && error.statusCode < 500) return new Refusal(error.statusCode, 'badRequest');
    return new Refusal(500, 'serverFault');
  }

  return (error: Error, request: FastifyRequest, reply: FastifyReply) => {
    const { status, code, details } = refusalFor(error);
    if (status >= 500) {
      request.log.error(
        {
          method: request.method,
          route: request.routeOptions.url,
          status,
          ...loggable(error instanceof DatabaseUnavailable ? error.cause : error),
        },
        'Request failed',
      );
    }
    const language = languageOf(request);
    const body: ErrorReply = {
      code,
      message: explain(code, language, details.values),
      current: details.current,
    };
    if (error instanceof InvalidInput) body.fields = error.fields;
    for (const [field, problem] of Object.entries(details.fields ?? {})) {
      (body.fields ??= {})[field] = explain(problem, language, details.values);
    }
    void reply.status(status).send(body);
  };
}

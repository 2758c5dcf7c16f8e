import { may, reachOf, type Reach } from '@talaan/core/accounts/permissions';
import { hasBody, pathIdNames, type Endpoint, type Received, type ReplyOf } from '@talaan/core/api/endpoint';
import { check } from '@talaan/core/api/errors';
import { wallClock } from '@talaan/core/common/dates';
import { id } from '@talaan/core/common/fields';
import type { Language } from '@talaan/core/common/phrases';
import { UNATTENDED_HEADER } from '@talaan/core/notifications/api';
import type { ProblemCode } from '@talaan/core/problems';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { readToken, withCaller, type Caller } from '../accounts/sessions';
import type { Db } from '../db/tables';
import type { Jobs } from '../jobs';
import type { Streams } from '../notifications/streams';
import type { Services } from '../services';
import { InvalidInput, Refusal } from './refusal';

export interface RouteServices extends Services {
  jobs: Jobs;
  streams: Streams;
}

export interface Route<Result = unknown> {
  endpoint: Endpoint;
  /** Runs before the body is read. */
  admit?(request: FastifyRequest, services: RouteServices): Promise<void>;
  answer(request: FastifyRequest, services: RouteServices, reply: FastifyReply): Promise<Result>;
}

export interface Area {
  routes: Route[];
  /** The field and message for each unique constraint that a user can run into. */
  unique?: Record<string, [field: string, code: ProblemCode]>;
}

/** A signed-in request that has the endpoint's permission. `reach` says over whose records. */
export interface Call {
  db: Db;
  caller: Caller;
  reach: Reach;
  language: Language;
  now: Date;
  /** The school's date. */
  today: string;
  /** The year that the request names, or else the active one. */
  yearId: string | null;
}

export function languageOf(request: FastifyRequest): Language {
  return request.headers['accept-language']?.startsWith('fil') ? 'fil' : 'en';
}

export function pathSchema(endpoint: Endpoint) {
  return z.object(Object.fromEntries(pathIdNames(endpoint).map((name) => [name, id])));
}

function inputReader<E extends Endpoint>(endpoint: E) {
  const ids = pathSchema(endpoint);
  return (request: FastifyRequest) => {
    const path = ids.safeParse(request.params);
    if (!path.success) throw new Refusal(404, 'notFound');
    const sent = hasBody(endpoint) ? (request.body ?? {}) : request.query;
    const checked = check(endpoint.input, sent, languageOf(request));
    if (checked.fields) throw new InvalidInput(checked.fields);
    return { ...checked.value, ...path.data } as Received<E> & { yearId?: string };
  };
}

function permit(caller: Caller, { needs }: Endpoint): Reach {
  const reach = needs !== 'nothing' && reachOf(caller.roles, needs);
  if (!reach) throw new Refusal(403, 'forbidden');
  if (caller.passwordState === 'mustChange' && needs !== 'self.manage') {
    throw new Refusal(403, 'passwordChangeRequired');
  }
  return reach;
}

const isAboutOneStudent = ({ needs, file }: Endpoint) =>
  !file && needs !== 'nothing' && may(['student'], needs);

/** Checks the token, the permission and the input, in that order. All but a GET run in one transaction. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (
    call: Call,
    input: Received<E>,
  ) => Promise<ReplyOf<E> | (ReplyOf<E> extends Record<string, never> ? void : never)>,
): Route {
  return checkedRoute(endpoint, async (call, input) => (await handle(call, input)) ?? {});
}

/** The same for a handler whose result is not yet the reply. */
export function checkedRoute<E extends Endpoint, Result>(
  endpoint: E,
  handle: (call: Call, input: Received<E>) => Promise<Result>,
): Route<Result> {
  const readInput = inputReader(endpoint);

  async function run(request: FastifyRequest, db: Db, caller: Caller, now: Date) {
    const reach = permit(caller, endpoint);
    const input = readInput(request);
    const yearId = input.yearId ?? caller.activeYearId;
    const today = wallClock(now, caller.timeZone).date;
    try {
      return await handle({ db, caller, reach, language: languageOf(request), now, today, yearId }, input);
    } catch (error) {
      if (error instanceof Refusal)
        error.details.current &&= endpoint.reply.safeParse(error.details.current).data;
      throw error;
    }
  }

  if (endpoint.method === 'GET') {
    const read = isAboutOneStudent(endpoint) ? 'readBriefly' : 'read';
    return {
      endpoint,
      async answer(request, { database, clock }) {
        const token = readToken(request.headers.authorization);
        const now = clock();
        const attended = !request.headers[UNATTENDED_HEADER];
        return database[read](token.schoolId, (db) =>
          withCaller(db, token, { now, attended }, (caller) => run(request, db, caller, now)),
        );
      },
    };
  }

  return {
    endpoint,
    async admit(request, { database, clock }) {
      const token = readToken(request.headers.authorization);
      const caller = await database.readBriefly(token.schoolId, (db) =>
        withCaller(db, token, { now: clock() }, async (found) => found),
      );
      permit(caller, endpoint);
      request.setDecorator('caller', caller);
    },
    answer(request, { database, clock }) {
      const caller = request.getDecorator<Caller>('caller');
      return database.write(caller.schoolId, caller.id, (db) => run(request, db, caller, clock()));
    },
  };
}

/** A route that needs no token. */
export function publicRoute<E extends Endpoint>(
  endpoint: E,
  handle: (services: RouteServices, input: Received<E>, request: FastifyRequest) => Promise<ReplyOf<E>>,
): Route {
  const readInput = inputReader(endpoint);
  return { endpoint, answer: async (request, services) => handle(services, readInput(request), request) };
}

import type { Endpoint, Received, ReplyOf } from '@talaan/core/api/endpoint';

import { checkedRoute, type Call, type Route } from './route';

export interface SlowCall extends Omit<Call, 'db'> {
  transaction<Result>(work: (call: Call) => Promise<Result>): Promise<Result>;
}

/** A `route` that holds no database connection during its slow work. It opens its transaction when it is ready. */
export function slowRoute<E extends Endpoint>(
  endpoint: E,
  handle: (call: SlowCall, input: Received<E>) => Promise<ReplyOf<E>>,
): Route {
  const checking = checkedRoute(endpoint, async ({ db, ...call }, input) => ({ call, input }));
  return {
    ...checking,
    async answer(request, services, reply) {
      const { call, input } = await checking.answer(request, services, reply);
      const transaction: SlowCall['transaction'] = (work) =>
        services.database.write(call.caller.schoolId, call.caller.id, (db) => work({ ...call, db }));
      return handle({ ...call, transaction }, input);
    },
  };
}

import { notificationsApi } from '@talaan/core/notifications/api';

import { studentInReach } from '../http/reach';
import { checkedRoute, route, type Area, type Route } from '../http/route';
import { cursorOf, lastSeq, readNews } from './news';

const EVENT_STREAM = 'text/event-stream';

const ask = route(notificationsApi.news, async ({ db, caller, now }, { after }) => {
  const [news = null] = await readNews(db, [await cursorOf(db, caller.tokenHash, after)], now);
  return { news };
});

const subscribe = checkedRoute(notificationsApi.news, async (call, { after }) => {
  const { schoolId, tokenHash } = call.caller;
  const studentId = await studentInReach(call, undefined);
  return { schoolId, studentId, ...(await cursorOf(call.db, tokenHash, after)) };
});

const askOrSubscribe: Route = {
  endpoint: notificationsApi.news,
  async answer(request, services, reply) {
    if (!request.headers.accept?.includes(EVENT_STREAM)) return ask.answer(request, services, reply);

    const subscriber = await subscribe.answer(request, services, reply);
    reply.hijack().raw.writeHead(200, {
      'content-type': EVENT_STREAM,
      'cache-control': 'no-store',
      // Otherwise nginx holds events back.
      'x-accel-buffering': 'no',
    });
    services.streams.open(subscriber, reply.raw);
  },
};

export const notificationsArea: Area = {
  routes: [
    askOrSubscribe,

    route(notificationsApi.registerDevice, async ({ db, caller }, device) => {
      await db
        .insertInto('devices')
        .values({ ...device, tokenHash: caller.tokenHash, since: lastSeq })
        .onConflict((conflict) => conflict.columns(['schoolId', 'tokenHash']).doUpdateSet(device))
        .execute();
    }),
  ],
};

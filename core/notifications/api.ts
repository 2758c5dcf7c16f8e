import * as z from 'zod';

import { done, endpoint } from '../api/endpoint';
import { id, text } from '../common/fields';

/** How often a quiet stream shows that it is alive. */
export const HEARTBEAT_MS = 25_000;

/** Marks a read that the device made by itself. It doesn't keep an idle session alive. */
export const UNATTENDED_HEADER = 'talaan-unattended';

/** All that a device has missed, as one. It holds no score or amount. */
const news = z.object({
  seq: z.int().describe('Send it as `after` the next time'),
  kind: z.enum(['announcement', 'grades', 'payment', 'mixed']),
  count: z.int(),
  yearId: id.nullable(),
  announcementId: id.nullable().describe('Of the newest, if that is an announcement'),
  title: z.string().nullable(),
});
export type News = z.infer<typeof news>;

/** A stream's event. Devices reload at a random moment within `spreadMs`, which grows with the audience. */
export type StreamedNews = News & { spreadMs: number };

export const notificationsApi = {
  registerDevice: endpoint('PUT', '/device', {
    summary: 'Register this session’s device. What happens from now on is news to it.',
    needs: 'announcements.receive',
    input: z.object({ pushToken: text(500), platform: text(20) }),
    reply: done,
  }),
  news: endpoint('GET', '/notifications', {
    summary: 'What is new. With `Accept: text/event-stream`, each piece of news is a server-sent event.',
    needs: 'announcements.receive',
    input: z.object({ after: z.coerce.number<number>().int().min(0).optional() }),
    reply: z.object({ news: news.nullable() }),
  }),
};

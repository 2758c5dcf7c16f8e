import * as z from 'zod';

import { done, endpoint, noInput } from '../api/endpoint';
import { recordEndpoints } from '../api/records';
import { id, instant, optional, text, version, yearFilter } from '../common/fields';
import { gradeLevels } from '../school/levels';

export const TITLE_LIMIT = 120;
export const BODY_LIMIT = 5000;
export const MOST_READS_AT_ONCE = 200;

const announcementFields = z.object({
  title: text(TITLE_LIMIT),
  body: text(BODY_LIMIT),
  gradeLevel: optional(z.enum(gradeLevels)).describe('Null is the whole school'),
});
export type AnnouncementFields = z.infer<typeof announcementFields>;

const headline = z.object({
  id,
  title: z.string(),
  gradeLevel: announcementFields.shape.gradeLevel,
  authorName: z.string(),
  publishedAt: instant,
  unread: z.boolean().describe('Never true for staff'),
});
export type Headline = z.infer<typeof headline>;
export const announcementsGlance = z.array(headline);

const announcement = headline.extend({
  body: z.string(),
  version,
  readCount: z.int().optional().describe('For staff: how many students have read it'),
  mayEdit: z.boolean().optional().describe('For staff'),
});
export type Announcement = z.infer<typeof announcement>;

export const announcementsApi = {
  ...recordEndpoints('/announcements', {
    noun: 'an announcement',
    needs: 'announcements.post',
    fields: announcementFields,
  }),
  list: endpoint('GET', '/announcements', {
    summary: 'A page of a year’s announcements, newest first',
    needs: 'announcements.read',
    input: yearFilter.extend({ page: z.coerce.number<number>().int().min(1).max(10_000).default(1) }),
    reply: z.object({ announcements: z.array(announcement), hasMore: z.boolean() }),
  }),
  one: endpoint('GET', '/announcements/:id', {
    summary: 'One announcement',
    needs: 'announcements.read',
    input: noInput,
    reply: announcement,
  }),
  markRead: endpoint('POST', '/announcements/read', {
    summary: 'Mark announcements as read. Any that are gone are passed over.',
    needs: 'announcements.receive',
    input: z.object({ ids: z.array(id).min(1).max(MOST_READS_AT_ONCE) }),
    reply: done,
  }),
};

import type { News } from '@talaan/core/notifications/api';
import { sql, type Insertable } from 'kysely';

import { sessionEnd } from '../accounts/sessions';
import { isUnreadBy, reaches } from '../announcements/queries';
import { insertMany } from '../db/bulk';
import { prepared } from '../db/prepared';
import { takeTurn } from '../db/records';
import type { Db, Tables } from '../db/tables';

/** A session, and the last notification that it has heard of. */
export interface Cursor {
  tokenHash: string;
  after: number;
}

export const lastSeq = sql<number>`(select coalesce(max(seq), 0) from notifications)`;

/** Devices hear of these when the transaction commits. Call it after the transaction's other writes. */
export async function notify(db: Db, notifications: Insertable<Tables['notifications']>[]): Promise<void> {
  // Numbers must commit in their order, or a cursor could pass one that isn't visible yet.
  await takeTurn(db, 'notifications');
  await insertMany(db, 'notifications', notifications).execute();
}

const findStart = prepared<{ tokenHash: string; after: number | undefined }>()(
  (_db, arg) => sql<{ after: number }>`
    select coalesce(
      greatest(${arg('after')}, (select since from devices where token_hash = ${arg('tokenHash')})),
      ${lastSeq}) as after`,
);

/** News starts where the device left off, but not before it registered. With neither, it starts now. */
export async function cursorOf(db: Db, tokenHash: string, after: number | undefined): Promise<Cursor> {
  const [start] = await findStart(db, { tokenHash, after });
  return { tokenHash, after: start!.after };
}

const findNews = prepared<{ tokenHashes: string[]; afters: number[]; now: string }>()(
  (_db, arg) => sql<{ position: number; news: string | null }>`
    select asked.position, (
      select json_build_object(
        'seq', seq,
        'kind', case when min(kind) over () = max(kind) over () then kind else 'mixed' end,
        'count', count(*) over (),
        'yearId', notifications.year_id,
        'announcementId', announcements.id,
        'title', announcements.title)::text
      from notifications left join announcements on announcements.id = notifications.announcement_id
      where seq > asked.after
        and (notifications.student_id = users.student_id or notifications.student_id is null)
        and ${reaches(sql.ref('users.student_id'))} and ${isUnreadBy(sql.ref('users.id'))}
      order by seq desc limit 1) as news
    from unnest(${arg('tokenHashes')}::text[], ${arg('afters')}::bigint[])
      with ordinality as asked (token_hash, after, position)
    join sessions on sessions.token_hash = asked.token_hash and ${sessionEnd} > ${arg('now')}
    join users on users.id = sessions.user_id and users.active`,
);

/** For each cursor, in one query: its news, null if there is none, or undefined if its session has ended. */
export async function readNews(db: Db, cursors: Cursor[], now: Date): Promise<(News | null | undefined)[]> {
  const rows = await findNews(db, {
    tokenHashes: cursors.map(({ tokenHash }) => tokenHash),
    afters: cursors.map(({ after }) => after),
    now: now.toISOString(),
  });
  const found = new Map(rows.map(({ position, news }) => [position - 1, news && JSON.parse(news)]));
  return cursors.map((_, index) => found.get(index));
}

import { announcementsApi, type AnnouncementFields } from '@talaan/core/announcements/api';

import { deleteRecord, findRepeat, insertRecord, lockRecord, updateRecord } from '../db/records';
import { studentInReach } from '../http/reach';
import { Refusal } from '../http/refusal';
import { route, type Area, type Call } from '../http/route';
import { notify } from '../notifications/news';
import { mayEdit, reaches, readAnnouncement, readPage } from './queries';

function checkAudience({ gradeLevel }: AnnouncementFields, yearId: string | null): void {
  if (gradeLevel && !yearId) throw Refusal.at('gradeLevel', 'levelNeedsYear');
}

async function lockEditable({ db, caller }: Call, id: string, version?: number) {
  const current = await lockRecord(db, 'announcements', id, version);
  if (!mayEdit(caller, current)) throw new Refusal(403, 'forbidden');
  return current;
}

export const announcementsArea: Area = {
  routes: [
    route(announcementsApi.list, (call, { page }) => readPage(call, page)),
    route(announcementsApi.one, (call, { id }) => readAnnouncement(call, id)),

    route(announcementsApi.create, async ({ db, caller, now, yearId }, fields) => {
      const repeat = await findRepeat(db, 'announcements', fields);
      if (repeat) return repeat;
      checkAudience(fields, yearId);
      const posted = await insertRecord(db, 'announcements', {
        ...fields,
        yearId,
        authorId: caller.id,
        publishedAt: now.toISOString(),
      });
      await notify(db, [{ kind: 'announcement', yearId, announcementId: posted.id }]);
      return posted;
    }),

    route(announcementsApi.update, async (call, { id, version, ...fields }) => {
      checkAudience(fields, (await lockEditable(call, id, version)).yearId);
      return updateRecord(call.db, 'announcements', id, fields);
    }),

    route(announcementsApi.remove, async (call, { id }) => {
      await lockEditable(call, id);
      await deleteRecord(call.db, 'announcements', id);
    }),

    route(announcementsApi.markRead, async (call, { ids }) => {
      const { db, caller, now } = call;
      const reached = db
        .selectFrom('announcements')
        .select((eb) => ['id', eb.val(caller.id).as('userId'), eb.val(now).as('readAt')])
        .where('id', 'in', ids)
        .where(reaches(await studentInReach(call, undefined)))
        .forKeyShare();
      await db
        .insertInto('announcementReads')
        .columns(['announcementId', 'userId', 'readAt'])
        .expression(reached)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }),
  ],
};

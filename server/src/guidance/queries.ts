import { agendaGroup, concerns } from '@talaan/core/guidance/rules';
import { sql, type Expression } from 'kysely';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Call } from '../http/route';
import { inYear } from '../school/inYear';
import { identityOf } from '../students/queries';

/** Sessions without their notes. */
function headings(db: Db) {
  return db
    .selectFrom('guidanceSessions as session')
    .select(['id', 'date', 'time', 'status', 'message'])
    .select((eb) =>
      eb.selectFrom('users').select('name').whereRef('users.id', '=', 'counselorId').as('counselorName'),
    );
}

function headingsOfYear(
  db: Db,
  studentId: Expression<string> | string,
  yearId: Expression<string> | string | null,
) {
  return headings(db)
    .where('studentId', '=', studentId)
    .where(inYear('date', yearId))
    .orderBy(sql`date desc, time desc, id`);
}

/** Everything that a student is told of their sessions comes from here, and it reads no unshared note. */
export const findSharedSessions = prepared<{ studentId: string; yearId: string | null }>()((db, arg) =>
  headingsOfYear(db, arg('studentId'), arg('yearId')).select(
    sql<string | null>`case when shared_with_student then notes end`.as('notes'),
  ),
);

export function readSessionsOf({ db, yearId }: Call, studentId: string) {
  return headingsOfYear(db, studentId, yearId)
    .select(['sharedWithStudent', sql<boolean>`notes is not null`.as('hasNotes')])
    .execute();
}

export function readFullSession(db: Db, id: string) {
  return headings(db)
    .select(['version', 'studentId', 'counselorId', 'notes', 'sharedWithStudent'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

const isOpen = sql<boolean>`status in ('requested', 'scheduled')`;

export function readAgenda({ db, yearId }: Call) {
  return headings(db)
    .select(['studentId', 'counselorId', identityOf(db, 'session.studentId', yearId)])
    .where(isOpen)
    .orderBy(sql`date, time, id`)
    .execute();
}

export async function countWaiting({ db, caller, today }: Call) {
  const sessions = await db
    .selectFrom('guidanceSessions')
    .select(['status', 'date', 'counselorId'])
    .where(isOpen)
    .execute();
  const counts = { requests: 0, today: 0, unclosed: 0, upcoming: 0 };
  for (const session of sessions) if (concerns(session, caller.id)) counts[agendaGroup(session, today)] += 1;
  return counts;
}

export function listCounselors(db: Db) {
  return db
    .selectFrom('users')
    .select(['id', 'name'])
    .where(sql<boolean>`student_id is null and active and 'counselor' = any (roles)`)
    .orderBy('name')
    .execute();
}

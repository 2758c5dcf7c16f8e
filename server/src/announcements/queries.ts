import { may } from '@talaan/core/accounts/permissions';
import type { Announcement } from '@talaan/core/announcements/api';
import { sql, type Expression } from 'kysely';

import type { Caller } from '../accounts/sessions';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { studentInReach } from '../http/reach';
import type { Call } from '../http/route';

const PAGE_SIZE = 20;
const ON_DASHBOARD = 3;

type Id = string | Expression<string>;

/** A condition on `announcements`: it is for the whole school, or for the student's level in its year. */
export const reaches = (studentId: Id) => sql<boolean>`(
  announcements.grade_level is null or exists (
    select from enrollments join sections on sections.id = enrollments.section_id
    where enrollments.student_id = ${studentId} and enrollments.status in ('enrolled', 'completed')
      and enrollments.year_id = announcements.year_id and sections.grade_level = announcements.grade_level))`;

export const isUnreadBy = (userId: Id) => sql<boolean>`not exists (
  select from announcement_reads
  where announcement_reads.announcement_id = announcements.id and announcement_reads.user_id = ${userId})`;

const isOfYear = (yearId: Id | null) => sql<boolean>`(year_id = ${yearId} or year_id is null)`;

export function mayEdit(caller: Caller, { authorId }: { authorId: string }): boolean {
  return authorId === caller.id || may(caller.roles, 'announcements.editAny');
}

function newestFirst(db: Db) {
  return db
    .selectFrom('announcements')
    .select(['id', 'version', 'title', 'body', 'gradeLevel', 'publishedAt'])
    .select(sql<string>`(select name from users where users.id = author_id)`.as('authorName'))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc');
}

function forStudent(db: Db, studentId: Id, userId: Id) {
  return newestFirst(db).select(isUnreadBy(userId).as('unread')).where(reaches(studentId));
}

function forStaff(db: Db) {
  const readCount = sql<number>`(select count(*) from announcement_reads where announcement_id = announcements.id)`;
  return newestFirst(db).select(['authorId', readCount.as('readCount'), sql.lit(false).as('unread')]);
}

const findForStudent = prepared<{
  studentId: string;
  userId: string;
  yearId: string | null;
  limit: number;
  offset: number;
}>()((db, arg) =>
  forStudent(db, arg('studentId'), arg('userId'))
    .where(isOfYear(arg('yearId')))
    // As subqueries, so that PostgreSQL keeps one plan instead of planning for each page.
    .limit(sql<number>`(select ${arg('limit')}::int)`)
    .offset(sql<number>`(select ${arg('offset')}::int)`),
);

export function readLatestAnnouncements({ db, caller, yearId }: Call, studentId: string) {
  return findForStudent(db, { studentId, userId: caller.id, yearId, limit: ON_DASHBOARD, offset: 0 });
}

async function readRange(call: Call, limit: number, offset: number): Promise<Announcement[]> {
  const { db, caller, yearId } = call;
  if (call.reach === 'own') {
    const studentId = await studentInReach(call, undefined);
    return findForStudent(db, { studentId, userId: caller.id, yearId, limit, offset });
  }
  const rows = await forStaff(db).where(isOfYear(yearId)).limit(limit).offset(offset).execute();
  return rows.map((row) => ({ ...row, mayEdit: mayEdit(caller, row) }));
}

export async function readPage(call: Call, page: number) {
  const rows = await readRange(call, PAGE_SIZE + 1, (page - 1) * PAGE_SIZE);
  return { announcements: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}

export async function readAnnouncement(call: Call, id: string): Promise<Announcement> {
  const { db, caller } = call;
  if (call.reach === 'own') {
    const studentId = await studentInReach(call, undefined);
    return forStudent(db, studentId, caller.id).where('id', '=', id).executeTakeFirstOrThrow();
  }
  const row = await forStaff(db).where('id', '=', id).executeTakeFirstOrThrow();
  return { ...row, mayEdit: mayEdit(caller, row) };
}

import { enrollmentsApi } from '@talaan/core/students/api';
import { sql } from 'kysely';

import { insertMany } from '../db/bulk';
import { lockRecord, revisionOf } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';

/** Puts students in their sections' classes, for these new enrollments or these new classes. */
export async function joinSectionClasses(
  db: Db,
  added: 'enrollments' | 'classes',
  ids: string[],
): Promise<void> {
  await sql`
    insert into enrollment_classes (enrollment_id, student_id, class_id, subject_id)
    select enrollments.id, student_id, classes.id, subject_id
    from enrollments join classes using (school_id, section_id)
    where ${sql.ref(`${added}.id`)} = any (${ids})
    on conflict do nothing`.execute(db);
}

/** Waits for scores that are being saved in the student's classes, and keeps new ones out. */
async function holdClassesOf(db: Db, enrollmentId: string): Promise<void> {
  await sql`
    select from classes where id in (select class_id from enrollment_classes where enrollment_id = ${enrollmentId})
    for share`.execute(db);
}

/** A student stays in an old class only where the new section has none that would count their scores in it. */
export async function leaveSectionClasses(
  db: Db,
  enrollmentId: string,
  from: string,
  to: string,
): Promise<void> {
  await holdClassesOf(db, enrollmentId);
  await sql`
    delete from enrollment_classes taken
    where enrollment_id = ${enrollmentId}
      and class_id in (
        select id from classes
        where section_id = ${from} or subject_id in (select subject_id from classes where section_id = ${to}))
      and not exists (
        select from grades
        where (grades.enrollment_id, grades.subject_id) = (taken.enrollment_id, taken.subject_id)
          and not exists (
            select from classes
            where section_id = ${to} and classes.subject_id = grades.subject_id and quarter = any (quarters)))`.execute(
    db,
  );
}

async function readChoice(db: Db, enrollmentId: string) {
  const taken = await db
    .selectFrom('enrollmentClasses')
    .selectAll()
    .where('enrollmentId', '=', enrollmentId)
    .execute();
  return { revision: revisionOf(taken), classIds: taken.map(({ classId }) => classId) };
}

export const studentClassRoutes = [
  route(enrollmentsApi.classes, async ({ db }, { id }) => {
    const [enrollment, choice] = await Promise.all([
      db.selectFrom('enrollments').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
      readChoice(db, id),
    ]);
    return { ...enrollment, ...choice };
  }),

  route(enrollmentsApi.setClasses, async ({ db }, { id: enrollmentId, revision, classIds }) => {
    const { studentId, yearId } = await lockRecord(db, 'enrollments', enrollmentId);
    await holdClassesOf(db, enrollmentId);
    const current = await readChoice(db, enrollmentId);
    if (revision !== current.revision) throw new Refusal(409, 'changedByOther', { current });

    const classes = await db
      .selectFrom('classes')
      .innerJoin('sections', 'sections.id', 'classes.sectionId')
      .select(['classes.id as classId', 'subjectId'])
      .where(sql<boolean>`classes.id = any (${classIds})`)
      .where('yearId', '=', yearId)
      .execute();
    if (classes.length !== new Set(classIds).size) throw Refusal.at('classIds', 'otherYear');

    await db
      .deleteFrom('enrollmentClasses')
      .where('enrollmentId', '=', enrollmentId)
      .where(sql<boolean>`class_id <> all (${classIds})`)
      .execute();
    const added = classes.filter(({ classId }) => !current.classIds.includes(classId));
    await insertMany(
      db,
      'enrollmentClasses',
      added.map((one) => ({ ...one, enrollmentId, studentId })),
    ).execute();
    return readChoice(db, enrollmentId);
  }),
];

import { enrollmentsApi, hasLeft, type Enrollment } from '@talaan/core/students/api';

import { insertMany } from '../db/bulk';
import { insertRecord, updateRecord } from '../db/records';
import type { Db } from '../db/tables';
import { recordRoutes } from '../http/recordRoutes';
import { Refusal } from '../http/refusal';
import { joinSectionClasses, leaveSectionClasses } from './studentClasses';

/** Holds the section too, so that a class added to it meanwhile doesn't miss the student. */
export async function yearOfSection(db: Db, sectionId: string, enteredOn: string | null): Promise<string> {
  const { yearId, endsOn } = await db
    .selectFrom('sections')
    .innerJoin('schoolYears', 'schoolYears.id', 'sections.yearId')
    .select(['yearId', 'endsOn'])
    .where('sections.id', '=', sectionId)
    .forShare('sections')
    .executeTakeFirstOrThrow();
  if (enteredOn && enteredOn > endsOn) throw Refusal.at('enteredOn', 'afterYearEnd');
  return yearId;
}

/** Enrolls students, each in their section's classes. */
export async function enrollStudents(
  db: Db,
  placements: Pick<Enrollment, 'studentId' | 'yearId' | 'sectionId' | 'enteredOn'>[],
) {
  const rows = placements.map((placement) => ({ ...placement, status: 'enrolled' as const }));
  const enrollments = await insertMany(db, 'enrollments', rows).returningAll().execute();
  await joinSectionClasses(
    db,
    'enrollments',
    enrollments.map(({ id }) => id),
  );
  return enrollments;
}

async function leaveSection(
  db: Db,
  current: Enrollment,
  newSectionId: string,
  movedOn: string,
): Promise<void> {
  const { id: enrollmentId, studentId, sectionId, movedOn: joinedOn } = current;
  if (joinedOn && movedOn < joinedOn) throw Refusal.at('movedOn', 'movedTooEarly');
  if (movedOn !== joinedOn) {
    await insertRecord(db, 'pastSections', { enrollmentId, studentId, sectionId, joinedOn, movedOn });
  }
  await leaveSectionClasses(db, enrollmentId, sectionId, newSectionId);
}

/** Moves a student to another section of the same year from today, or from a later move's date. */
export async function moveStudent(
  db: Db,
  current: Enrollment,
  sectionId: string,
  today: string,
): Promise<void> {
  const movedOn = current.movedOn && current.movedOn > today ? current.movedOn : today;
  await leaveSection(db, current, sectionId, movedOn);
  await updateRecord(db, 'enrollments', current.id, { sectionId, movedOn });
  await joinSectionClasses(db, 'enrollments', [current.id]);
}

async function correctMoveDate(db: Db, current: Enrollment, movedOn: string): Promise<void> {
  const { joinedOn } = await db
    .updateTable('pastSections')
    .set({ movedOn })
    .where('enrollmentId', '=', current.id)
    .where('movedOn', '=', current.movedOn)
    .returning('joinedOn')
    .executeTakeFirstOrThrow();
  if (joinedOn && movedOn <= joinedOn) throw Refusal.at('movedOn', 'movedTooEarly');
}

export const enrollmentRoutes = recordRoutes(enrollmentsApi, 'enrollments', {
  async prepare({ db, today }, { movesOn, ...fields }, current) {
    const yearId = await yearOfSection(db, fields.sectionId, fields.enteredOn);
    if (current && current.yearId !== yearId) throw Refusal.at('sectionId', 'otherYear');

    let movedOn = current?.movedOn ?? null;
    if (current && current.sectionId !== fields.sectionId) {
      movedOn = movesOn ?? today;
      await leaveSection(db, current, fields.sectionId, movedOn);
    } else if (current && movedOn && fields.movedOn) {
      movedOn = fields.movedOn;
      await correctMoveDate(db, current, movedOn);
    }
    return { ...fields, yearId, movedOn, leftOn: hasLeft(fields.status) ? fields.leftOn : null };
  },
  async afterSave({ db }, enrollment, previous) {
    if (enrollment.sectionId !== previous?.sectionId)
      await joinSectionClasses(db, 'enrollments', [enrollment.id]);
  },
});

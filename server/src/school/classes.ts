import { quartersOf } from '@talaan/core/grades/rules';
import { classesApi } from '@talaan/core/school/api';
import { sql } from 'kysely';

import { deleteRecord, insertRecord, inUseBy, lockRecord, revisionOf, updateRecord } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { joinSectionClasses } from '../students/studentClasses';
import { teacherCheck } from './teachers';

async function readSectionClasses(db: Db, sectionId: string) {
  const [section, classes] = await Promise.all([
    db
      .selectFrom('sections')
      .innerJoin('schoolYears', 'schoolYears.id', 'sections.yearId')
      .select(['gradeLevel', 'name as sectionName', 'quarterCount', 'finalDecimals'])
      .where('sections.id', '=', sectionId)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('classes')
      .selectAll()
      .select(
        sql<'locked' | 'drafts' | null>`(
          select case bool_or(locked) when true then 'locked' when false then 'drafts' end
          from enrollment_classes join grades using (school_id, enrollment_id, subject_id)
          where class_id = classes.id)`.as('scores'),
      )
      .where('sectionId', '=', sectionId)
      .orderBy('id')
      .execute(),
  ]);
  return { ...section, classes, revision: revisionOf(classes) };
}

export const classRoutes = [
  route(classesApi.list, ({ db, yearId }) =>
    db
      .selectFrom('classes')
      .innerJoin('sections', 'sections.id', 'classes.sectionId')
      .innerJoin('subjects', 'subjects.id', 'classes.subjectId')
      .selectAll('classes')
      .select(['gradeLevel', 'sections.name as sectionName', 'subjects.name as subjectName'])
      .where('yearId', '=', yearId)
      .orderBy('gradeLevel')
      .orderBy('sections.name')
      .orderBy('subjects.name')
      .execute(),
  ),

  route(classesApi.ofSection, ({ db }, { sectionId }) => readSectionClasses(db, sectionId)),

  route(classesApi.setForSection, async ({ db }, { sectionId, revision, classes: wanted }) => {
    const { yearId } = await lockRecord(db, 'sections', sectionId);
    // A new class takes its quarters from the year.
    await db.selectFrom('schoolYears').select('id').where('id', '=', yearId).forShare().execute();
    // Saving or locking scores holds the class too, so none slips in after the checks below.
    await db.selectFrom('classes').select('id').where('sectionId', '=', sectionId).forNoKeyUpdate().execute();
    const [current, subjects, checkTeacher] = await Promise.all([
      readSectionClasses(db, sectionId),
      db.selectFrom('subjects').select(['id', 'units']).execute(),
      teacherCheck(db),
    ]);
    if (revision !== current.revision) throw new Refusal(409, 'changedByOther', { current });

    for (const existing of current.classes) {
      if (wanted.some(({ subjectId }) => subjectId === existing.subjectId)) continue;
      if (existing.scores) throw inUseBy('grades');
      await deleteRecord(db, 'classes', existing.id);
    }

    const addedIds = [];
    for (const [index, { subjectId, teacherId, ...given }] of wanted.entries()) {
      const existing = current.classes.find((one) => one.subjectId === subjectId);
      const subject = subjects.find(({ id }) => id === subjectId);
      if (!subject) throw new Refusal(404, 'notFound');
      const units = given.units ?? existing?.units ?? subject.units;
      const quarters = given.quarters ?? existing?.quarters ?? quartersOf(current);

      checkTeacher(`classes.${index}.teacherId`, teacherId, existing?.teacherId);
      if (Math.max(...quarters) > current.quarterCount)
        throw Refusal.at(`classes.${index}.quarters`, 'noSuchQuarter');
      if (existing?.scores === 'locked') {
        if (units !== existing.units) throw Refusal.at(`classes.${index}.units`, 'classFixed');
        if (String(quarters) !== String(existing.quarters))
          throw Refusal.at(`classes.${index}.quarters`, 'classFixed');
      }

      const values = { sectionId, subjectId, teacherId, units, quarters };
      if (existing) await updateRecord(db, 'classes', existing.id, values);
      else addedIds.push((await insertRecord(db, 'classes', values)).id);
    }
    await joinSectionClasses(db, 'classes', addedIds);
    return readSectionClasses(db, sectionId);
  }),
];

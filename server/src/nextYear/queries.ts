import type { YearEnd } from '@talaan/core/nextYear/api';
import { failedCountOf } from '@talaan/core/nextYear/rules';
import type { Placement } from '@talaan/core/school/api';
import { gradeLevels } from '@talaan/core/school/levels';
import { listName } from '@talaan/core/students/names';
import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { readSectionReports } from '../grades/report';
import { studentCount } from '../school/sections';
import { nameColumns, rosterOrder } from '../students/queries';

const idOfYearAfter = (yearId: string) => sql<string>`(
  select id from school_years
  where starts_on > (select starts_on from school_years where id = ${yearId})
  order by starts_on limit 1)`;

/** A year and the one after it: their sections, and who is in which. */
export async function readBothYears(db: Db, yearId: string) {
  const nextYearId = idOfYearAfter(yearId);
  const years = db.selectFrom('schoolYears').selectAll();
  const [year, nextYear, sections, nextSections, classes, students] = await Promise.all([
    years.where('id', '=', yearId).executeTakeFirstOrThrow(),
    years.where('id', '=', nextYearId).executeTakeFirst(),
    db
      .selectFrom('sections')
      .select(['id', 'gradeLevel', 'name as sectionName', 'adviserId', 'startTime'])
      .select(
        sql<string | null>`(
          select id from sections twin
          where (twin.year_id, twin.grade_level, lower(twin.name))
            = (${nextYearId}, sections.grade_level, lower(sections.name)))`.as('twinId'),
      )
      .where('yearId', '=', yearId)
      .orderBy('gradeLevel')
      .orderBy('name')
      .execute(),
    db
      .selectFrom('sections')
      .select(['id', 'gradeLevel', 'name as sectionName', studentCount])
      .where('yearId', '=', nextYearId)
      .execute(),
    db
      .selectFrom('classes')
      .innerJoin('sections', 'sections.id', 'classes.sectionId')
      .innerJoin('subjects', 'subjects.id', 'classes.subjectId')
      .select([
        'sectionId',
        'subjectId',
        'teacherId',
        'quarters',
        'classes.units',
        'subjects.units as subjectUnits',
      ])
      .where('yearId', '=', yearId)
      .execute(),
    db
      .selectFrom('enrollments')
      .innerJoin('students', 'students.id', 'enrollments.studentId')
      .select(['studentId', 'studentNo', ...nameColumns, 'sectionId', 'status'])
      .select(
        sql<string | null>`(
          select section_id from enrollments
          where student_id = students.id and year_id = ${nextYearId})`.as('placedIn'),
      )
      .where('yearId', '=', yearId)
      .where('leftOn', 'is', null)
      .orderBy(rosterOrder)
      .execute(),
  ]);
  return { year, nextYear, sections, nextSections, classes, students };
}

export type BothYears = Awaited<ReturnType<typeof readBothYears>>;

export async function readYearEnd(db: Db, yearId: string): Promise<YearEnd> {
  const { nextYear, sections, nextSections, classes, students } = await readBothYears(db, yearId);
  if (!nextYear) return { nextYear: null, sections: [], nextSections: [], unitsDiffer: false, students: [] };

  // A section at a time, so that other requests get their turn between the answers.
  const bySection = await Promise.all(sections.map(({ id }) => readSectionReports(db, id)));
  const reports = new Map(bySection.flatMap((ofSection) => [...ofSection]));
  return {
    nextYear,
    sections,
    nextSections: [
      ...nextSections.map((section) => ({ ...section, exists: true })),
      ...sections.flatMap((section) =>
        section.twinId ? [] : { ...section, exists: false, studentCount: 0 },
      ),
    ].sort(byPlacement),
    unitsDiffer: classes.some(({ units, subjectUnits }) => units !== subjectUnits),
    students: students.map((student) => {
      const subjects = reports.get(student.studentId)?.subjects ?? [];
      return {
        ...student,
        name: listName(student),
        failedCount: failedCountOf(subjects),
        incomplete: subjects.some(({ final }) => final === null),
        // Before the first run, the status says only that they finished the year.
        completed: nextYear.rolledOver && student.status === 'completed',
      };
    }),
  };
}

function byPlacement(one: Placement, other: Placement): number {
  const levelsApart = gradeLevels.indexOf(one.gradeLevel) - gradeLevels.indexOf(other.gradeLevel);
  return levelsApart || one.sectionName.localeCompare(other.sectionName);
}

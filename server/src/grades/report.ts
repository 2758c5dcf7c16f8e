import type { GradeReport } from '@talaan/core/grades/api';
import { gradeReportOf } from '@talaan/core/grades/rules';
import { gradingScheme } from '@talaan/core/school/api';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

const defaultScheme = gradingScheme.parse({});

const lockedScores = (db: Db) =>
  db
    .selectFrom('enrollments')
    .innerJoin('schoolYears', 'schoolYears.id', 'enrollments.yearId')
    .innerJoin('enrollmentClasses as taken', 'taken.enrollmentId', 'enrollments.id')
    .innerJoin('classes', 'classes.id', 'taken.classId')
    .innerJoin('subjects', 'subjects.id', 'taken.subjectId')
    .select(['subjects.name as subjectName', 'classes.units', 'quarters', 'quarterCount', 'finalDecimals'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('grades')
          .select(['quarter', 'score'])
          .whereRef('grades.enrollmentId', '=', 'taken.enrollmentId')
          .whereRef('grades.subjectId', '=', 'taken.subjectId')
          .where(sql<boolean>`locked`),
      ).as('locked'),
    )
    .orderBy('subjects.name');

const findOfStudent = prepared<{ studentId: string; yearId: string | null }>()((db, arg) =>
  lockedScores(db)
    .where('enrollments.studentId', '=', arg('studentId'))
    .where('enrollments.yearId', '=', arg('yearId')),
);

const findOfSection = prepared<{ sectionId: string }>()((db, arg) =>
  lockedScores(db).select('enrollments.studentId').where('enrollments.sectionId', '=', arg('sectionId')),
);

/** Everything that a student is told of their grades comes from here, and it reads no draft. */
export async function readGradeReport(
  db: Db,
  studentId: string,
  yearId: string | null,
): Promise<GradeReport> {
  const subjects = await findOfStudent(db, { studentId, yearId });
  return gradeReportOf(subjects, subjects[0] ?? defaultScheme);
}

/** The same for a whole section, by student. One who takes no class has none. */
export async function readSectionReports(db: Db, sectionId: string): Promise<Map<string, GradeReport>> {
  const rows = await findOfSection(db, { sectionId });
  const reports = new Map<string, GradeReport>();
  for (const row of rows) {
    if (reports.has(row.studentId)) continue;
    const subjects = rows.filter(({ studentId }) => studentId === row.studentId);
    reports.set(row.studentId, gradeReportOf(subjects, row));
  }
  return reports;
}

import type { GradeReport } from '@talaan/core/grades/api';
import { gradeReportOf } from '@talaan/core/grades/rules';
import { gradingScheme } from '@talaan/core/school/api';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

const defaultScheme = gradingScheme.parse({});

const findLockedScores = prepared<{ studentId: string; yearId: string | null }>()((db, arg) =>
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
    .where('enrollments.studentId', '=', arg('studentId'))
    .where('enrollments.yearId', '=', arg('yearId'))
    .orderBy('subjects.name'),
);

/** Everything that a student is told of their grades comes from here, and it reads no draft. */
export async function readGradeReport(
  db: Db,
  studentId: string,
  yearId: string | null,
): Promise<GradeReport> {
  const subjects = await findLockedScores(db, { studentId, yearId });
  return gradeReportOf(subjects, subjects[0] ?? defaultScheme);
}

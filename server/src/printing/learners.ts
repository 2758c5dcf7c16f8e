import type { PersonName } from '@talaan/core/students/names';
import type { InferResult } from 'kysely';

import type { Db } from '../db/tables';
import { nameColumns, rosterOrder } from '../students/queries';
import { sectionHeadings } from './sections';

/** Each enrollment with what a form says of its student and section, in roster order. */
export function learners(db: Db) {
  return sectionHeadings(db)
    .innerJoin('enrollments', 'enrollments.sectionId', 'section.id')
    .innerJoin('students', 'students.id', 'enrollments.studentId')
    .select(['enrollments.studentId', 'studentNo', 'lrn', ...nameColumns, 'sex', 'birthDate'])
    .orderBy(rosterOrder);
}

export type Learner = InferResult<ReturnType<typeof learners>>[number];

/** "Dizon, Carlo Jr., Manalo": DepEd's forms spell the middle name out. */
export function registerName({ lastName, firstName, suffix, middleName }: PersonName): string {
  return [lastName, suffix ? `${firstName} ${suffix}` : firstName, middleName].filter(Boolean).join(', ');
}

import { SEARCH_PAGE_SIZE } from '@talaan/core/students/api';
import { foldedWords } from '@talaan/core/students/names';
import { sql, type Expression } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

export const nameColumns = ['firstName', 'middleName', 'lastName', 'suffix'] as const;

/** Boys, then girls, each by surname: the order of DepEd's forms and of teachers' class records. */
export const rosterOrder = sql`students.sex desc nulls last, students.search_text`;

function placementIn(db: Db, yearId: Expression<string> | string | null) {
  return jsonObjectFrom(
    db
      .selectFrom('enrollments')
      .innerJoin('sections', 'sections.id', 'enrollments.sectionId')
      .select(['gradeLevel', 'sections.name as sectionName'])
      .select(sql<boolean>`left_on is not null`.as('hasLeft'))
      .where('enrollments.studentId', '=', sql.ref<string>('students.id'))
      .where('enrollments.yearId', '=', yearId),
  ).as('placement');
}

const identityColumns = ['id', 'studentNo', 'lrn', ...nameColumns] as const;

/** What every desk may see of students, with their sections in that year. */
export function selectIdentities(db: Db, yearId: Expression<string> | string | null) {
  return db.selectFrom('students').select([...identityColumns, placementIn(db, yearId)]);
}

export function readIdentity(db: Db, id: string, yearId: string | null) {
  return selectIdentities(db, yearId).where('id', '=', id).executeTakeFirstOrThrow();
}

/** The student that a column names, for a desk's list of many students' records. */
export function identityOf(db: Db, idColumn: string, yearId: Expression<string> | string | null) {
  return jsonObjectFrom(selectIdentities(db, yearId).where('id', '=', sql.ref<string>(idColumn)))
    .$notNull()
    .as('student');
}

/** For "lopez e", Erika Lopez comes before Emmanuel Lopez Aguilar, and both before Rhea Lopez. */
const likeliestFirst = sql`starts_words desc, starts_surname desc, search_text`;

const findPage = prepared<{
  patterns: string[];
  wordStarts: string[];
  surname: string;
  sectionId?: string;
  yearId: string | null;
  offset: number;
}>()((db, arg) =>
  db
    .selectFrom(
      db
        .selectFrom('students')
        .select([...identityColumns, 'searchText'])
        .select(sql<boolean>`' ' || search_text like all (${arg('wordStarts')})`.as('startsWords'))
        .select(sql<boolean>`search_text like ${arg('surname')}`.as('startsSurname'))
        // As subqueries, so that PostgreSQL keeps one plan instead of planning for each search.
        .where(sql<boolean>`search_text like all ((select ${arg('patterns')}::text[])::text[])`)
        .where(
          sql<boolean>`((select ${arg('sectionId')}::uuid) is null
              or id in (select student_id from enrollments where section_id = ${arg('sectionId')}))`,
        )
        .orderBy(likeliestFirst)
        .limit(sql.lit(SEARCH_PAGE_SIZE + 1))
        .offset(sql<number>`(select ${arg('offset')}::int)`)
        .as('students'),
    )
    .select([...identityColumns, placementIn(db, arg('yearId'))])
    .orderBy(likeliestFirst),
);

export async function searchStudents(
  db: Db,
  yearId: string | null,
  { q, sectionId, page }: { q: string; sectionId?: string; page: number },
) {
  // Folding leaves only letters and digits, so no word holds a wildcard.
  const words = foldedWords(q);
  const found = await findPage(db, {
    patterns: words.map((word) => `%${word}%`),
    wordStarts: words.map((word) => `% ${word}%`),
    surname: `${words[0] ?? ''}%`,
    sectionId,
    yearId,
    offset: (page - 1) * SEARCH_PAGE_SIZE,
  });
  return { students: found.slice(0, SEARCH_PAGE_SIZE), hasMore: found.length > SEARCH_PAGE_SIZE };
}

export const findProfile = prepared<{ studentId: string }>()((db, arg) =>
  db
    .selectFrom('students')
    .selectAll()
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('guardians')
          .selectAll('guardians')
          .whereRef('studentId', '=', 'students.id')
          .orderBy('isPrimary', 'desc')
          .orderBy('name'),
      ).as('guardians'),
      jsonArrayFrom(
        eb
          .selectFrom('enrollments')
          .innerJoin('sections', 'sections.id', 'enrollments.sectionId')
          .innerJoin('schoolYears', 'schoolYears.id', 'enrollments.yearId')
          .selectAll('enrollments')
          .select(['gradeLevel', 'sections.name as sectionName', 'label as yearLabel'])
          .whereRef('studentId', '=', 'students.id')
          .orderBy('startsOn', 'desc'),
      ).as('enrollments'),
    ])
    .where('id', '=', arg('studentId')),
);

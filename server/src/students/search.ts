import { SEARCH_PAGE_SIZE } from '@talaan/core/students/api';
import { foldedWords } from '@talaan/core/students/names';
import { sql } from 'kysely';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { selectIdentities } from './queries';

/** For "lopez e", Erika Lopez comes before Emmanuel Lopez Aguilar, and both before Rhea Lopez. */
const likeliestFirst = sql`starts_words desc, starts_surname desc, found_text`;

const findPage = prepared<{
  firstWord: string;
  anywhere: string[];
  atWordStarts: string[];
  sectionId?: string;
  yearId: string | null;
  offset: number;
}>()((db, arg) => {
  // With its values in subqueries, PostgreSQL keeps one plan instead of planning for each search.
  const page = db
    .selectFrom('students')
    .select(['id as foundId', 'searchText as foundText'])
    .select(sql`' ' || search_text like all (${arg('atWordStarts')})`.as('startsWords'))
    .select(sql`starts_with(search_text, ${arg('firstWord')})`.as('startsSurname'))
    // One pattern rules out most names sooner than the list does.
    .where(sql<boolean>`search_text like (select '%' || ${arg('firstWord')} || '%')`)
    .where(sql<boolean>`search_text like all ((select ${arg('anywhere')}::text[])::text[])`)
    .where(
      sql<boolean>`((select ${arg('sectionId')}::uuid) is null
        or id in (select student_id from enrollments where section_id = ${arg('sectionId')}))`,
    )
    .orderBy(likeliestFirst)
    .limit(sql.lit(SEARCH_PAGE_SIZE + 1))
    .offset(sql<number>`(select ${arg('offset')}::int)`);
  return selectIdentities(db, arg('yearId'))
    .innerJoin(page.as('page'), 'foundId', 'id')
    .orderBy(likeliestFirst);
});

export async function searchStudents(
  db: Db,
  yearId: string | null,
  { q, sectionId, page }: { q: string; sectionId?: string; page: number },
) {
  // Folding leaves only letters and digits, so no word holds a wildcard.
  const words = foldedWords(q);
  const found = await findPage(db, {
    firstWord: words[0] ?? '',
    anywhere: words.map((word) => `%${word}%`),
    atWordStarts: words.map((word) => `% ${word}%`),
    sectionId,
    yearId,
    offset: (page - 1) * SEARCH_PAGE_SIZE,
  });
  return { students: found.slice(0, SEARCH_PAGE_SIZE), hasMore: found.length > SEARCH_PAGE_SIZE };
}

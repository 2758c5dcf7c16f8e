import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { coversSection } from '../http/reach';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';

export const schoolName = sql<string>`(select name from schools where id = current_school())`.as(
  'schoolName',
);

export function sectionHeadings(db: Db) {
  return db
    .selectFrom('sections as section')
    .innerJoin('schoolYears', 'schoolYears.id', 'section.yearId')
    .leftJoin('users as adviser', 'adviser.id', 'section.adviserId')
    .select(['gradeLevel', 'section.name as sectionName', 'adviser.name as adviserName', schoolName])
    .select(['section.yearId', 'label as yearLabel', 'startsOn', 'endsOn', 'quarterCount', 'finalDecimals']);
}

/** What heads a section's form, if the call's permission covers the section. */
export async function sectionInReach(call: Call, sectionId: string) {
  const { covered, ...section } = await sectionHeadings(call.db)
    .select((eb) => coversSection(call, eb.ref('section.id')).as('covered'))
    .where('section.id', '=', sectionId)
    .executeTakeFirstOrThrow();
  if (!covered) throw new Refusal(403, 'forbidden');
  return section;
}

/** The same for a file on the whole school's year. */
export function yearInReach({ db, reach, yearId }: Call) {
  if (reach !== 'school') throw new Refusal(403, 'forbidden');
  return db
    .selectFrom('schoolYears')
    .select(['id as yearId', 'label as yearLabel'])
    .where('id', '=', yearId)
    .executeTakeFirstOrThrow();
}

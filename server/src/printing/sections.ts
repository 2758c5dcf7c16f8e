import { coversSection } from '../http/reach';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';

/** What heads a section's form, if the call's permission covers the section. */
export async function sectionInReach(call: Call, sectionId: string) {
  const { covered, ...section } = await call.db
    .selectFrom('sections as section')
    .innerJoin('schoolYears', 'schoolYears.id', 'section.yearId')
    .leftJoin('users as adviser', 'adviser.id', 'section.adviserId')
    .select(['gradeLevel', 'section.name as sectionName', 'adviser.name as adviserName'])
    .select(['yearId', 'label as yearLabel'])
    .select((eb) => coversSection(call, eb.ref('section.id')).as('covered'))
    .where('section.id', '=', sectionId)
    .executeTakeFirstOrThrow();
  if (!covered) throw new Refusal(403, 'forbidden');
  return section;
}

import { sql, type Expression } from 'kysely';

import { Refusal } from './refusal';
import type { Call } from './route';

/** A condition that holds for the sections that the call's permission covers. */
export function coversSection({ caller, reach }: Call, sectionId: Expression<string | null>) {
  const advised = sql<boolean>`${sectionId} in (select id from sections where adviser_id = ${caller.id})`;
  const taught = sql<boolean>`${sectionId} in (select section_id from classes where teacher_id = ${caller.id})`;
  return {
    own: sql<boolean>`false`,
    advised,
    taught,
    sections: sql<boolean>`(${advised} or ${taught})`,
    school: sql<boolean>`true`,
  }[reach];
}

/** The student whose records this call may touch. Every read of a student's records takes its id from here. */
export async function studentInReach(call: Call, named: string | undefined): Promise<string> {
  if (call.reach === 'own') {
    const own = call.caller.studentId;
    if (!own || (named && named !== own)) throw new Refusal(403, 'forbidden');
    return own;
  }
  if (!named) throw Refusal.at('studentId', 'required');

  const { covered } = await call.db
    .selectFrom('students')
    .leftJoin('enrollments', (join) =>
      join.onRef('studentId', '=', 'students.id').on('yearId', '=', call.yearId),
    )
    .select((eb) => coversSection(call, eb.ref('enrollments.sectionId')).as('covered'))
    .where('students.id', '=', named)
    .executeTakeFirstOrThrow();
  if (!covered) throw new Refusal(403, call.reach === 'sections' ? 'notYourStudent' : 'forbidden');
  return named;
}

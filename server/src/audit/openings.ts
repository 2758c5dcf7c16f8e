import { sql } from 'kysely';

import { prepared } from '../db/prepared';
import { studentInReach } from '../http/reach';
import type { Call } from '../http/route';
import { logEvents } from './log';

type ConfidentialKind = 'health_visits' | 'guidance_sessions';

// A student's app fetches their records unasked, for offline use, so their own openings are logged once a day.
const logOwnOpening = prepared<{ actorId: string; kind: string; studentId: string }>()(
  (_db, arg) => sql`
    insert into audit_log (actor_id, action, kind, student_id, new_values)
    values (${arg('actorId')}, 'open', ${arg('kind')}, ${arg('studentId')}, '{"own": true}')
    on conflict do nothing`,
);

/** Logs that the caller is shown a student's confidential record. */
export async function logOpening({ db, caller, reach }: Call, kind: ConfidentialKind, studentId: string) {
  const opening = { actorId: caller.id, kind, studentId };
  await (reach === 'own' ? logOwnOpening(db, opening) : logEvents(db, [{ ...opening, action: 'open' }]));
}

/** Reads the confidential record of a student in reach. Nothing is returned unless the opening is logged. */
export async function openRecord<Result>(
  call: Call,
  kind: ConfidentialKind,
  named: string | undefined,
  read: (studentId: string) => Promise<Result>,
): Promise<Result> {
  const studentId = await studentInReach(call, named);
  const [record] = await Promise.all([read(studentId), logOpening(call, kind, studentId)]);
  return record;
}

/** One entry for a whole list: an entry for each student would tell the admin how many it holds. */
export async function logListOpening(
  { db, caller }: Call,
  kind: ConfidentialKind,
  rows: { studentId: string }[],
) {
  const studentIds = [...new Set(rows.map(({ studentId }) => studentId))];
  await logEvents(db, [{ actorId: caller.id, action: 'open', kind, newValues: { studentIds } }]);
}

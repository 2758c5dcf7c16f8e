import type { Received } from '@talaan/core/api/endpoint';
import type { healthApi } from '@talaan/core/health/api';
import { givenDose } from '@talaan/core/health/rules';
import { sql } from 'kysely';

import { insertMany } from '../db/bulk';
import { takeTurn } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { readSectionHealth } from './sections';

/** It never replaces a dose that was already given. */
export async function vaccinateSection(
  db: Db,
  { sectionId, givenTo, restAreDue, ...dose }: Received<typeof healthApi.vaccinate>,
) {
  await takeTurn(db, `vaccines of ${sectionId}`);
  const { students } = await readSectionHealth(db, sectionId);
  for (const id of givenTo) {
    const student = students.find(({ studentId }) => studentId === id);
    if (!student) throw new Refusal(409, 'sectionChanged');
    // A save that is sent twice finds its own dose there.
    const { date, status } = givenDose(student, dose) ?? dose;
    if (date !== dose.date || status !== dose.status) throw new Refusal(409, 'changedByOther');
  }

  const due = { ...dose, date: null, status: 'due' as const };
  const rows = students
    .map(({ studentId }) => ({ studentId, ...(givenTo.includes(studentId) ? dose : due) }))
    .filter(({ status }) => restAreDue || status !== 'due');
  await insertMany(db, 'immunizations', rows)
    .onConflict((conflict) =>
      conflict
        .expression(sql`school_id, student_id, lower(vaccine), dose`)
        .doUpdateSet({ date: dose.date, status: dose.status })
        .where(sql<boolean>`immunizations.status = 'due' and excluded.status <> 'due'`),
    )
    .execute();
}

import type { Received } from '@talaan/core/api/endpoint';
import type { Dose, healthApi, SectionMember } from '@talaan/core/health/api';
import { givenDose } from '@talaan/core/health/rules';
import { sql } from 'kysely';

import { insertMany } from '../db/bulk';
import { takeTurn } from '../db/records';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { readSectionHealth } from './sections';

/** Those who write a section's vaccines take turns. */
export async function holdVaccines(db: Db, sectionId: string): Promise<SectionMember[]> {
  await takeTurn(db, `vaccines of ${sectionId}`);
  return (await readSectionHealth(db, sectionId)).students;
}

export async function vaccinateSection(
  db: Db,
  { sectionId, givenTo, restAreDue, ...dose }: Received<typeof healthApi.vaccinate>,
) {
  const students = await holdVaccines(db, sectionId);
  for (const id of givenTo) {
    const student = students.find(({ studentId }) => studentId === id);
    if (!student) throw new Refusal(409, 'sectionChanged');
    // A save that is sent twice finds its own dose there.
    const { date, status } = givenDose(student, dose) ?? dose;
    if (date !== dose.date || status !== dose.status) throw new Refusal(409, 'changedByOther');
  }

  const given = students.filter(({ studentId }) => givenTo.includes(studentId));
  await writeDoses(db, dose, given, restAreDue ? students.filter((student) => !given.includes(student)) : []);
}

/** It never replaces a dose that was already given. */
export async function writeDoses(db: Db, dose: Dose, given: SectionMember[], due: SectionMember[]) {
  const rows = [
    ...given.map(({ studentId }) => ({ ...dose, studentId })),
    ...due.map(({ studentId }) => ({ ...dose, studentId, date: null, status: 'due' as const })),
  ];
  await insertMany(db, 'immunizations', rows)
    .onConflict((conflict) =>
      conflict
        .expression(sql`school_id, student_id, lower(vaccine), dose`)
        .doUpdateSet({ date: dose.date, status: dose.status })
        .where(sql<boolean>`immunizations.status = 'due' and excluded.status <> 'due'`),
    )
    .execute();
}

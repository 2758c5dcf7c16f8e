import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { GuardianValues } from '@talaan/core/imports/merging';
import { studentFields, type Enrollment, type StudentFields } from '@talaan/core/students/api';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { fromNewRow, insertMany } from '../db/bulk';
import { updateRecord } from '../db/records';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { enrollStudents, moveStudent } from '../students/enrollments';
import { saveStudents } from '../students/saveStudents';

/** These students by id, each with their guardians and the year's enrollment. */
export async function readStored({ db, yearId }: Call, ids: string[], { lock = false } = {}) {
  const rows = await db
    .selectFrom('students')
    .select(['id', ...studentFields.keyof().options])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('guardians')
          .select(['guardians.id', 'name', 'relation', 'guardians.phone', 'guardians.email', 'isPrimary'])
          .whereRef('studentId', '=', 'students.id')
          .orderBy('name')
          .$if(lock, (query) => query.forNoKeyUpdate()),
      ).as('guardians'),
      jsonObjectFrom(
        eb
          .selectFrom('enrollments')
          .selectAll('enrollments')
          .whereRef('studentId', '=', 'students.id')
          .where('yearId', '=', yearId)
          .$if(lock, (query) => query.forNoKeyUpdate()),
      ).as('enrollment'),
    ])
    .where(sql<boolean>`id = any (${ids})`)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .execute();
  return new Map(
    rows.map(({ id, guardians, enrollment, ...student }) => [id, { id, student, guardians, enrollment }]),
  );
}

export type StoredStudent = NonNullable<ReturnType<Awaited<ReturnType<typeof readStored>>['get']>>;

/** The last day, up to `through`, on which each of these students came to school. */
export async function readLastAttended({ db }: Call, ids: string[], through: string) {
  const rows = await db
    .selectFrom('attendanceDays')
    .select(({ fn }) => ['studentId', fn.max('date').as('date')])
    .where(sql<boolean>`student_id = any (${ids})`)
    .where('status', 'in', ['present', 'late'])
    .where('date', '<=', through)
    .groupBy('studentId')
    .execute();
  return new Map(rows.map(({ studentId, date }) => [studentId, date]));
}

/** Only what is new or changed. */
export interface StudentWrite {
  stored?: StoredStudent;
  student?: StudentFields;
  guardians: (GuardianValues & { id?: string })[];
  placement?: { yearId: string; sectionId: string };
  ending?: Pick<Enrollment, 'status' | 'leftOn'>;
}

export async function saveRoster(call: Call, batch: StudentWrite[]): Promise<void> {
  if (batch.length === 0) return;
  const writes = batch.map((write) => ({ ...write, id: write.stored?.id ?? randomUUID() }));
  const { db, caller, today } = call;
  const planned = new Map(writes.flatMap(({ id, stored }) => (stored ? [[id, stored]] : [])));
  if (!isDeepStrictEqual(await readStored(call, [...planned.keys()], { lock: true }), planned))
    throw new Refusal(409, 'previewOutdated');

  await saveStudents(
    db,
    writes.flatMap(({ id, student }) => (student ? { ...student, id } : [])),
    caller,
  );
  await insertMany(
    db,
    'guardians',
    writes.flatMap(({ id, guardians }) =>
      guardians.map((guardian) => ({ id: randomUUID(), ...guardian, studentId: id })),
    ),
  )
    .onConflict((conflict) =>
      conflict.columns(['schoolId', 'id']).doUpdateSet(fromNewRow(['name', 'relation', 'phone', 'email'])),
    )
    .execute();
  const enrolled = await enrollStudents(
    db,
    writes.flatMap(({ id, stored, placement }) =>
      placement && !stored?.enrollment ? { ...placement, studentId: id, enteredOn: null } : [],
    ),
  );
  for (const { id, stored, placement, ending } of writes) {
    if (placement && stored?.enrollment) await moveStudent(db, stored.enrollment, placement.sectionId, today);
    if (!ending) continue;
    const enrollment = stored?.enrollment ?? enrolled.find(({ studentId }) => studentId === id)!;
    await updateRecord(db, 'enrollments', enrollment.id, ending);
  }
}

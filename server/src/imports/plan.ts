import { explain } from '@talaan/core/api/errors';
import type { BadCell, Change, PreviewRow } from '@talaan/core/imports/api';
import { badCell, rowName } from '@talaan/core/imports/rowReader';
import { studentMatcher, type Account, type StudentIds } from '@talaan/core/imports/studentIds';
import type { Place } from '@talaan/core/imports/table';

import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';

/** What a file would do to the school's records. */
export interface Plan {
  batches: { rows: PreviewRow[]; save(): Promise<unknown> }[];
  badCells: BadCell[];
  notes: string[];
}

/** `changes` is null for a new record. */
export function previewRow(
  name: string,
  details: (string | null | undefined)[],
  changes: Change[] | null,
): PreviewRow {
  const outcome = changes ? (changes.length > 0 ? 'changed' : 'unchanged') : 'new';
  return { outcome, name, detail: details.filter(Boolean).join(' · '), changes: changes ?? [] };
}

export function changeOf(
  label: string,
  from: string | null | undefined,
  to: string | null | undefined,
): Change[] {
  return to && to !== from ? [{ label, from: from ?? null, to }] : [];
}

export function yearOf({ db, yearId }: Call) {
  return db
    .selectFrom('schoolYears')
    .select(['id', 'label', 'startsOn', 'endsOn'])
    .where('id', '=', yearId)
    .executeTakeFirstOrThrow(() => new Refusal(400, 'importNeedsYear'));
}

/** Gives each good row with the stored student that it names, if any. */
export async function matchStudents<Entry extends { ids: StudentIds; place: Place }>(
  { db, language }: Call,
  entries: Entry[],
) {
  const match = studentMatcher(
    await db
      .selectFrom('users')
      .leftJoin('students', 'students.id', 'users.studentId')
      .select(['login', 'name', 'studentId', 'lrn'])
      .execute(),
  );
  const matched: { entry: Entry; student?: Account }[] = [];
  const badCells: BadCell[] = [];
  const firstPlaces = new Map<Account, Place>();

  for (const entry of entries) {
    const found = match(entry.ids);
    const student = found.problem ? undefined : found.student;
    const first = student && firstPlaces.get(student);
    const [code, values] = first
      ? (['sameStudentTwice', { row: rowName(first), name: student.name }] as const)
      : (found.problem ?? []);
    if (code)
      badCells.push(
        badCell(entry.place, [entry.ids.studentNo ? 'studentNo' : 'lrn'], explain(code, language, values)),
      );
    else matched.push({ entry, student });
    if (student && !first) firstPlaces.set(student, entry.place);
  }
  return { matched, badCells };
}

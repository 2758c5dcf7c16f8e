import { explain } from '@talaan/core/api/errors';
import { formatDate } from '@talaan/core/common/formats';
import { remarkFields } from '@talaan/core/imports/leaving';
import { BATCH_ROWS, batchesOf } from '@talaan/core/imports/limits';
import { mergeGuardians, mergeStudent, type GuardianValues } from '@talaan/core/imports/merging';
import { badCell, rowName } from '@talaan/core/imports/rowReader';
import type { Learner } from '@talaan/core/imports/readRoster';
import { importWordsIn, type ImportWord } from '@talaan/core/imports/words';
import { studentFields, type StudentFields } from '@talaan/core/students/api';
import { listName } from '@talaan/core/students/names';

import type { Call } from '../http/route';
import { changeOf, matchStudents, previewRow, type Plan } from './plan';
import { enrollmentPlanner, type EnrollmentPlan } from './planEnrollment';
import { planSections } from './planSections';
import type { ReadingOf } from './readImport';
import { readStored, saveRoster, type StoredStudent, type StudentWrite } from './rosterQueries';

const fields = studentFields.keyof().options;

const describeGuardian = (guardian?: GuardianValues) =>
  guardian &&
  [`${guardian.name} (${guardian.relation})`, guardian.phone, guardian.email].filter(Boolean).join(', ');

function planLearner(
  { language }: Call,
  learner: Learner,
  stored?: StoredStudent,
  enrollment?: EnrollmentPlan,
) {
  const t = importWordsIn(language);
  const inWords = (record: StudentFields) => ({
    ...record,
    sex: record.sex && t(record.sex),
    birthDate: record.birthDate && formatDate(record.birthDate, language),
  });

  const student = stored ? mergeStudent(stored.student, learner) : learner.student;
  const [was, now] = [stored && inWords(stored.student), inWords(student)];
  const ownChanges = fields.flatMap((field) =>
    was?.[field] === now[field] ? [] : changeOf(t(field), was?.[field], now[field]),
  );
  const guardians = mergeGuardians(stored?.guardians ?? [], learner.guardians).filter(
    ({ before, after }) => describeGuardian(before) !== describeGuardian(after),
  );

  const changes = [
    ...ownChanges,
    ...(enrollment?.changes ?? []),
    ...guardians.flatMap(({ before, after }) =>
      changeOf(t('guardian'), describeGuardian(before), describeGuardian(after)),
    ),
  ];
  const details = [now.studentNo, ...(enrollment?.details ?? []), now.sex, now.birthDate];
  const write: StudentWrite = {
    stored,
    student: ownChanges.length > 0 ? student : undefined,
    guardians: guardians.map(({ after }) => after),
    ...enrollment?.write,
  };
  return {
    row: previewRow(listName(student), details, stored ? changes : null),
    write,
    hasNewLogin: !!was && was.studentNo !== now.studentNo,
  };
}

export async function planRoster(call: Call, { entries }: ReadingOf<'students'>): Promise<Plan> {
  const sections = entries.some(({ section, leaving }) => section ?? leaving)
    ? await planSections(call, entries)
    : undefined;
  const lacksLevel = (learner: Learner) =>
    !!learner.section && !learner.gradeLevel && !sections?.idOf(learner);
  const { matched, badCells } = await matchStudents(
    call,
    entries.filter((entry) => !lacksLevel(entry)),
  );
  for (const { place, section } of entries.filter(lacksLevel))
    badCells.push(
      badCell(place, ['gradeLevel', 'section'], explain('levelNeeded', call.language, { section: section! })),
    );

  const leaverIds = matched.flatMap(({ entry, student }) => (entry.leaving && student?.studentId) ?? []);
  const planEnrollment = sections && (await enrollmentPlanner(call, sections, leaverIds));
  const notedRows = new Map<ImportWord, string[]>();

  const batches: Plan['batches'] = sections ? [{ rows: [], save: sections.save }] : [];
  let newLogins = 0;
  for (const batch of batchesOf(matched, BATCH_ROWS)) {
    const stored = await readStored(
      call,
      batch.flatMap(({ student }) => student?.studentId ?? []),
    );
    const planned = batch.flatMap(({ entry, student }) => {
      const own = stored.get(student?.studentId ?? '');
      const enrollment = planEnrollment?.(entry, own?.enrollment ?? undefined);
      if (enrollment && 'objection' in enrollment) {
        badCells.push(badCell(entry.place, remarkFields, enrollment.objection));
        return [];
      }
      for (const note of enrollment?.notes ?? []) {
        if (!notedRows.has(note)) notedRows.set(note, []);
        notedRows.get(note)!.push(rowName(entry.place));
      }
      return planLearner(call, entry, own, enrollment);
    });
    const writes = planned.filter(({ row }) => row.outcome !== 'unchanged').map(({ write }) => write);
    newLogins += planned.filter(({ hasNewLogin }) => hasNewLogin).length;
    batches.push({ rows: planned.map(({ row }) => row), save: () => saveRoster(call, writes) });
  }

  const t = importWordsIn(call.language);
  const notes = [...(sections?.notes ?? [])];
  for (const [note, rows] of notedRows) notes.push(t(note, { rows: rows.join(', ') }));
  const unplaced = matched.filter(({ entry, student }) => !student && !entry.section).length;
  if (unplaced > 0) notes.push(t('unplaced', { count: unplaced }));
  if (newLogins > 0) notes.push(t('newLogins', { count: newLogins }));
  return { batches, badCells, notes };
}

import { explain } from '@talaan/core/api/errors';
import { formatDate } from '@talaan/core/common/formats';
import { BATCH_ROWS, batchesOf } from '@talaan/core/imports/limits';
import { mergeGuardians, mergeStudent, type GuardianValues } from '@talaan/core/imports/merging';
import { badCell } from '@talaan/core/imports/rowReader';
import type { Learner } from '@talaan/core/imports/readRoster';
import { importWordsIn } from '@talaan/core/imports/words';
import { studentFields, type StudentFields } from '@talaan/core/students/api';
import { listName } from '@talaan/core/students/names';

import type { Call } from '../http/route';
import { changeOf, matchStudents, previewRow, type Plan } from './plan';
import { planSections, type SectionPlan } from './planSections';
import type { ReadingOf } from './readImport';
import { readStored, saveRoster, type StoredStudent, type StudentWrite } from './rosterQueries';

const fields = studentFields.keyof().options;

const describeGuardian = (guardian?: GuardianValues) =>
  guardian &&
  [`${guardian.name} (${guardian.relation})`, guardian.phone, guardian.email].filter(Boolean).join(', ');

function planLearner({ language }: Call, learner: Learner, stored?: StoredStudent, sections?: SectionPlan) {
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
  const sectionId = sections?.idOf(learner);
  const [oldSection, section] = [stored?.enrollment?.sectionId, sectionId].map((id) =>
    sections?.names.get(id),
  );

  const changes = [
    ...ownChanges,
    ...changeOf(t('section'), oldSection, section),
    ...guardians.flatMap(({ before, after }) =>
      changeOf(t('guardian'), describeGuardian(before), describeGuardian(after)),
    ),
  ];
  const details = [now.studentNo, section ?? oldSection, now.sex, now.birthDate];
  const write: StudentWrite = {
    stored,
    student: ownChanges.length > 0 ? student : undefined,
    guardians: guardians.map(({ after }) => after),
    placement:
      sections && sectionId && section !== oldSection ? { yearId: sections.yearId, sectionId } : undefined,
  };
  return {
    row: previewRow(listName(student), details, stored ? changes : null),
    write,
    hasNewLogin: !!was && was.studentNo !== now.studentNo,
  };
}

export async function planRoster(call: Call, { entries }: ReadingOf<'students'>): Promise<Plan> {
  const sections = entries.some(({ section }) => section) ? await planSections(call, entries) : undefined;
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

  const batches: Plan['batches'] = sections ? [{ rows: [], save: sections.save }] : [];
  let newLogins = 0;
  for (const batch of batchesOf(matched, BATCH_ROWS)) {
    const stored = await readStored(
      call,
      batch.flatMap(({ student }) => student?.studentId ?? []),
    );
    const planned = batch.map(({ entry, student }) =>
      planLearner(call, entry, stored.get(student?.studentId ?? ''), sections),
    );
    const writes = planned.filter(({ row }) => row.outcome !== 'unchanged').map(({ write }) => write);
    newLogins += planned.filter(({ hasNewLogin }) => hasNewLogin).length;
    batches.push({ rows: planned.map(({ row }) => row), save: () => saveRoster(call, writes) });
  }

  const t = importWordsIn(call.language);
  const notes = [...(sections?.notes ?? [])];
  const unplaced = matched.filter(({ entry, student }) => !student && !entry.section).length;
  if (unplaced > 0) notes.push(t('unplaced', { count: unplaced }));
  if (newLogins > 0) notes.push(t('newLogins', { count: newLogins }));
  return { batches, badCells, notes };
}

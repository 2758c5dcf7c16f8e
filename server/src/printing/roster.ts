import { levelName, placementName } from '@talaan/core/school/levels';

import type { PlannedFile } from '../http/fileRoute';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { nameColumns, rosterOrder } from '../students/queries';
import { sectionInReach, yearInReach } from './sections';
import { spreadsheet } from './spreadsheet';
import { wordsIn } from './words';

function readRoster({ db }: Call, yearId: string, sectionId?: string) {
  return db
    .selectFrom('enrollments')
    .innerJoin('sections', 'sections.id', 'enrollments.sectionId')
    .innerJoin('students', 'students.id', 'enrollments.studentId')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('guardians')
          .select(['guardians.name as guardianName', 'relation', 'guardians.phone as guardianPhone'])
          .whereRef('guardians.studentId', '=', 'students.id')
          .orderBy('isPrimary', 'desc')
          .orderBy('guardians.name')
          .limit(1)
          .as('guardian'),
      (join) => join.onTrue(),
    )
    .select(['studentNo', 'lrn', ...nameColumns, 'sex', 'birthDate', 'address', 'phone', 'email'])
    .select([
      'gradeLevel',
      'sections.name as sectionName',
      'status',
      'guardianName',
      'relation',
      'guardianPhone',
    ])
    .where((eb) => (sectionId ? eb('sections.id', '=', sectionId) : eb('sections.yearId', '=', yearId)))
    .orderBy('gradeLevel')
    .orderBy('sections.name')
    .orderBy(rosterOrder)
    .execute();
}

export async function planRoster(call: Call, sectionId?: string): Promise<PlannedFile> {
  const { language } = call;
  const t = wordsIn(language);
  const section = sectionId ? await sectionInReach(call, sectionId) : undefined;
  const { yearId, yearLabel } = section ?? (await yearInReach(call));
  // Contacts are today's, so last year's teacher doesn't reach them.
  if (call.reach !== 'school' && yearId !== call.caller.activeYearId) throw new Refusal(403, 'forbidden');
  return spreadsheet({
    title: t('roster'),
    about: section ? [placementName(section, language), yearLabel] : [yearLabel],
    records: await readRoster(call, yearId, sectionId),
    namingColumns: 4,
    columns: [
      { heading: t('studentNo'), width: 14, value: (one) => one.studentNo },
      { heading: t('lrn'), width: 15, value: (one) => one.lrn },
      { heading: t('lastName'), width: 20, value: (one) => one.lastName },
      { heading: t('firstName'), width: 20, value: (one) => one.firstName },
      { heading: t('middleName'), width: 16, value: (one) => one.middleName },
      { heading: t('suffix'), width: 7, value: (one) => one.suffix },
      { heading: t('sex'), width: 9, value: (one) => one.sex && t(one.sex) },
      { heading: t('birthDate'), width: 14, kind: 'date', value: (one) => one.birthDate },
      { heading: t('gradeLevel'), width: 13, value: (one) => levelName(one.gradeLevel, language) },
      { heading: t('section'), width: 16, value: (one) => one.sectionName },
      { heading: t('status'), width: 12, value: (one) => t(one.status) },
      { heading: t('address'), width: 48, value: (one) => one.address },
      { heading: t('phone'), width: 16, value: (one) => one.phone },
      { heading: t('email'), width: 30, value: (one) => one.email },
      { heading: t('guardian'), width: 26, value: (one) => one.guardianName },
      { heading: t('relation'), width: 13, value: (one) => one.relation },
      { heading: t('guardianPhone'), width: 17, value: (one) => one.guardianPhone },
    ],
  });
}

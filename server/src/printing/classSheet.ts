import { gradeIn } from '@talaan/core/grades/progress';
import { lockedStanding, quarterName } from '@talaan/core/grades/rules';
import { placementName } from '@talaan/core/school/levels';
import { listName } from '@talaan/core/students/names';

import { readSheet } from '../grades/sheets';
import type { PlannedFile } from '../http/fileRoute';
import type { Call } from '../http/route';
import { spreadsheet } from './spreadsheet';
import { wordsIn } from './words';

/** As on the screen: drafts show, and are named as such, but count in no final. */
export async function planClassSheet(call: Call, classId: string): Promise<PlannedFile> {
  const t = wordsIn(call.language);
  const sheet = await readSheet(call, classId);
  const records = sheet.rows.map((row) => ({ ...row, ...lockedStanding(row.grades, sheet) }));
  type Student = (typeof records)[number];
  const draftsOf = (student: Student) =>
    sheet.quarters.flatMap((quarter) =>
      gradeIn(student, quarter)?.locked === false ? quarterName(quarter, sheet) : [],
    );

  return spreadsheet({
    title: t('classSheet'),
    about: [sheet.subjectName, placementName(sheet, call.language), sheet.yearLabel],
    records,
    columns: [
      { heading: t('studentNo'), width: 14, value: (one) => one.studentNo },
      { heading: t('lrn'), width: 15, value: (one) => one.lrn },
      { heading: t('name'), width: 36, value: listName },
      ...sheet.quarters.map((quarter) => ({
        heading: quarterName(quarter, sheet),
        width: 8,
        kind: 'score' as const,
        value: (one: Student) => gradeIn(one, quarter)?.score ?? null,
      })),
      {
        heading: t('final'),
        width: 16,
        kind: sheet.finalDecimals ? 'hundredths' : 'score',
        value: (one) => one.final,
      },
      { heading: t('remarks'), width: 16, value: (one) => t(one.remark) },
      { heading: t('notLocked'), width: 18, value: (one) => draftsOf(one).join(', ') },
    ],
  });
}

import { formatDate } from '@talaan/core/common/formats';
import { placementName } from '@talaan/core/school/levels';
import { listName } from '@talaan/core/students/names';

import { readFeeAccount } from '../fees/account';
import type { PlannedFile } from '../http/fileRoute';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { readIdentity } from '../students/queries';
import { inWorker } from '../workers';
import { facts, letterhead, notes } from './formParts';
import { schoolName } from './sections';
import { balanceTable, recordTables } from './statementTables';
import { wordsIn } from './words';

export async function planStatement(
  { db, yearId, today, language }: Call,
  studentId: string,
): Promise<PlannedFile> {
  const t = wordsIn(language);
  const [account, student, years] = await Promise.all([
    readFeeAccount(db, studentId, yearId, today),
    readIdentity(db, studentId, yearId),
    db.selectFrom('schoolYears').select(['id', 'label', schoolName]).orderBy('startsOn').execute(),
  ]);
  const year = years.find(({ id }) => id === yearId);
  if (!year) throw new Refusal(404, 'notFound');

  const title = [t('statement'), listName(student), year.label].join(' · ');
  const asOf = t('asOf', { date: formatDate(today, language) });
  const tables = [
    letterhead(year.schoolName, t('statement'), `${t('schoolYear')} ${year.label} · ${asOf}`),
    facts(
      [t('name'), listName(student)],
      [t('studentNo'), student.studentNo],
      [t('placement'), student.placement && placementName(student.placement, language)],
    ),
    balanceTable(account, years, language),
    notes(t('notAReceipt')),
    ...recordTables(account, language),
  ];
  const forms = [{ footer: `${student.studentNo} · ${asOf}`, tables }];
  return { name: title, write: () => inWorker('writeForms', { title, language, forms }) };
}

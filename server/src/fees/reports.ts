import { sumOf } from '@talaan/core/common/numbers';
import type { Arrears, Collections, OpenNote, Takings } from '@talaan/core/fees/api';
import { settle, timingOf } from '@talaan/core/fees/rules';

import type { Db, Row } from '../db/tables';
import { identityOf, selectIdentities } from '../students/queries';
import { ledgerOf } from './ledgers';
import { selectReceipts } from './payments';

function takingsOf(receipts: Row<'payments'>[]): Takings {
  const counted = receipts.filter(({ voidReason }) => voidReason === null);
  const byMethod = { cash: 0, bank: 0, online: 0 };
  for (const { method, amount } of counted) byMethod[method] += amount;
  return { total: sumOf(counted, ({ amount }) => amount), count: counted.length, byMethod };
}

/** `yearId` says only which year's sections the students are shown with. */
export async function readCollections(db: Db, date: string, yearId: string | null): Promise<Collections> {
  const receipts = await selectReceipts(db)
    .select(identityOf(db, 'payments.studentId', yearId))
    .where('paidOn', '=', date)
    .orderBy('recordedAt')
    .orderBy('receiptNo')
    .execute();
  const names = new Map(receipts.map(({ cashierId, cashierName }) => [cashierId, cashierName]));
  const cashiers = [...names].map(([id, name]) => ({
    id,
    name,
    ...takingsOf(receipts.filter(({ cashierId }) => cashierId === id)),
  }));
  return { date, ...takingsOf(receipts), cashiers, receipts };
}

const owedBy = (debtors: { overdue: number; earlier: number }[]) => ({
  overdue: sumOf(debtors, ({ overdue }) => overdue),
  earlier: sumOf(debtors, ({ earlier }) => earlier),
});

/** Everyone with something overdue in the year or before it, under their section of that year. */
export async function readArrears(db: Db, yearId: string | null, today: string): Promise<Arrears> {
  const years = db.selectFrom('schoolYears');
  const [unsettled, students, placements, earlierYears] = await Promise.all([
    db.selectFrom('yearLedgers').selectAll().where('balance', '<>', 0).execute(),
    selectIdentities(db, yearId).orderBy('searchText').execute(),
    db
      .selectFrom('sections')
      .select(['gradeLevel', 'name as sectionName'])
      .where('yearId', '=', yearId)
      .orderBy('gradeLevel')
      .orderBy('name')
      .execute(),
    years
      .select('id')
      .where('startsOn', '<', years.select('startsOn').where('id', '=', yearId))
      .execute(),
  ]);

  const entries = new Map(unsettled.map((year) => [year.studentId + year.yearId, year.entries]));
  const debtors = students.flatMap((student) => {
    const standingIn = (id: string | null) => settle(ledgerOf(entries.get(student.id + id)), today);
    const { overdue, overdueSince, balance } = standingIn(yearId);
    const earlier = sumOf(earlierYears, ({ id }) => standingIn(id).overdue);
    return overdue + earlier > 0 ? { student, overdue, overdueSince, balance, earlier } : [];
  });

  const sections = [...placements, null].flatMap((placement) => {
    const members = debtors.filter(
      ({ student: { placement: own } }) =>
        own?.gradeLevel === placement?.gradeLevel && own?.sectionName === placement?.sectionName,
    );
    return members.length > 0 ? { placement, ...owedBy(members), students: members } : [];
  });
  return { ...owedBy(sections), sections };
}

export async function readOpenNotes(db: Db, today: string): Promise<OpenNote[]> {
  const notes = await db
    .selectFrom('promissoryNotes as note')
    .selectAll('note')
    .select((eb) => [
      identityOf(db, 'note.studentId', eb.ref('note.yearId')),
      eb
        .selectFrom('yearLedgers')
        .select('balance')
        .whereRef('yearLedgers.studentId', '=', 'note.studentId')
        .whereRef('yearLedgers.yearId', '=', 'note.yearId')
        .as('balance'),
    ])
    .where('status', 'in', ['pending', 'approved'])
    .orderBy('promisedDate')
    .orderBy('id')
    .execute();
  return notes.map((note) => ({
    ...note,
    balance: note.balance ?? 0,
    timing: timingOf(note.promisedDate, today),
  }));
}

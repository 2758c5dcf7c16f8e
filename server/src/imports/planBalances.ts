import { explain } from '@talaan/core/api/errors';
import { sumOf } from '@talaan/core/common/numbers';
import { formatBalance, formatPesos } from '@talaan/core/fees/words';
import { BATCH_ROWS, batchesOf } from '@talaan/core/imports/limits';
import { shareAName } from '@talaan/core/imports/names';
import { badCell } from '@talaan/core/imports/rowReader';
import { importWordsIn } from '@talaan/core/imports/words';

import { readOpeningBalances, saveOpeningBalances } from '../fees/openingBalances';
import type { Call } from '../http/route';
import { changeOf, matchStudents, previewRow, yearOf, type Plan } from './plan';
import type { ReadingOf } from './readImport';

export async function planBalances(call: Call, { entries }: ReadingOf<'balances'>): Promise<Plan> {
  const { db, language } = call;
  const t = importWordsIn(language);
  const year = await yearOf(call);
  const { matched, badCells } = await matchStudents(call, entries);
  const stored = await readOpeningBalances(
    db,
    year.id,
    matched.flatMap(({ student }) => student?.studentId ?? []),
  );

  const balances = matched.flatMap(({ entry, student }) => {
    if (!student?.studentId || (entry.name && !shareAName(entry.name, student.name))) {
      const message = explain(student ? 'otherName' : 'noSuchStudent', language, {
        name: student?.name ?? '',
      });
      badCells.push(badCell(entry.place, [entry.ids.studentNo ? 'studentNo' : 'lrn'], message));
      return [];
    }
    const before = stored.get(student.studentId)?.amount ?? 0;
    const amount = entry.amount ?? before;
    const [from, to] = [before, amount].map((centavos) => formatBalance(centavos, language));
    const changes = before === 0 && amount !== 0 ? null : changeOf(t('balance'), from, to);
    return {
      studentId: student.studentId,
      amount,
      row: previewRow(student.name, [student.login, to], changes),
    };
  });

  const totalOf = (sign: number) => formatPesos(sumOf(balances, ({ amount }) => Math.max(0, sign * amount)));
  return {
    batches: batchesOf(balances, BATCH_ROWS).map((batch) => ({
      rows: batch.map(({ row }) => row),
      save: () =>
        saveOpeningBalances(
          call,
          year.id,
          batch.filter(({ row }) => row.outcome !== 'unchanged'),
        ),
    })),
    badCells,
    notes: [t('balanceTotals', { year: year.label, owed: totalOf(1), credit: totalOf(-1) })],
  };
}

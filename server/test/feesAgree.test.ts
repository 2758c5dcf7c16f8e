import { sumOf } from '@talaan/core/common/numbers';
import { feesApi } from '@talaan/core/fees/api';
import { adjustmentsApi, creditMovesApi, invoicesApi, paymentsApi } from '@talaan/core/fees/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readFeesGlance } from '../src/fees/ledgers';
import { booksOf, tuition } from './support/fees';
import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
const apis = {
  invoices: invoicesApi,
  payments: { ...paymentsApi, remove: paymentsApi.void },
  adjustments: adjustmentsApi,
  moves: creditMovesApi,
};

const step = fc.record({
  kind: fc.constantFrom('invoices', 'invoices', 'payments', 'payments', 'adjustments', 'moves'),
  action: fc.constantFrom('create', 'create', 'update', 'remove'),
  amount: fc.oneof(fc.integer({ min: 7, max: 100 }), fc.integer({ min: 7, max: 50_000_00 })),
  count: fc.integer({ min: 1, max: 7 }),
  firstDue: fc.constantFrom('2026-08-31', '2026-11-26', '2026-11-27'),
  year: fc.nat(1),
  tied: fc.boolean(),
  pick: fc.nat(),
});

/** Takes one step, and keeps in `kept` the records that the server says it has. */
async function take(
  cashier,
  kept,
  studentId,
  yearIds,
  { kind, action, amount, count, firstDue, year, tied, pick },
) {
  const picked = (records) => records[pick % records.length];
  const old = action === 'create' ? undefined : picked(kept[kind]);
  const yearId = old?.yearId ?? old?.fromYearId ?? yearIds[year];
  const invoiceId = tied ? picked(kept.invoices.filter((one) => one.yearId === yearId))?.id : null;
  const fields = {
    invoices: { yearId, ...tuition(amount, firstDue, count) },
    payments: { invoiceId, yearId: count > 5 ? yearId : null },
    adjustments: { yearId, invoiceId, kind: 'subsidy', label: 'Voucher' },
    moves: { fromYearId: yearId, toYearId: yearIds.find((id) => id !== yearId) },
  }[kind];

  const sent = { id: old?.id, version: old?.version, reason: 'A slip', studentId, amount, ...fields };
  const { status, body } = await cashier.send(apis[kind][old ? action : 'create'], sent);
  if (status !== 200) return expect(['inUse', 'moreThanCredit', 'creditWasMoved']).toContain(body.code);
  kept[kind] = kept[kind].filter((record) => record !== old);
  if (!old || action === 'update') kept[kind].push({ ...body, amount });
}

test('after any run of changes, installments, balances and reports agree to the centavo', async () => {
  const school = await workingSchool(talaan);
  const { cashier, today } = school;
  const yearIds = [school.lastYear.id, school.year.id];
  const total = (records, name = 'amount') => sumOf(records, (record) => record[name]);

  const agrees = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
    const { studentId, read } = booksOf(
      school,
      await school.addStudent('Ana', 'Reyes', { issueAccount: false }),
    );
    const reports = () => Promise.all([cashier.call(feesApi.collections), cashier.call(feesApi.arrears)]);
    const [collectedBefore, arrearsBefore] = await reports();
    const kept = { invoices: [], payments: [], adjustments: [], moves: [] };
    for (const next of steps) await take(cashier, kept, studentId, yearIds, next);

    const accounts = await Promise.all(yearIds.map(read));
    expect(total(accounts, 'balance')).toBe(
      total(kept.invoices) - total(kept.payments) - total(kept.adjustments),
    );
    for (const [index, account] of accounts.entries()) {
      const installments = account.invoices.flatMap((invoice) => invoice.installments);
      expect(total(installments, 'left')).toBe(Math.max(0, account.balance));
      expect(total(account.otherYears, 'balance')).toBe(accounts[1 - index].balance);
      expect(account).toMatchObject(
        await talaan.database.read(school.id, (db) => readFeesGlance(db, studentId, yearIds[index], today)),
      );
    }

    const [collected, arrears] = await reports();
    expect(collected.total - collectedBefore.total).toBe(total(kept.payments));
    expect([arrears.earlier - arrearsBefore.earlier, arrears.overdue - arrearsBefore.overdue]).toEqual(
      accounts.map(({ overdue }) => overdue),
    );
  });
  await fc.assert(agrees, { numRuns: 25 });
});

import { importProgress } from '@talaan/core/imports/api';

import { route, type Call } from '../http/route';
import type { SlowCall } from '../http/slowRoute';
import type { Plan } from './plan';

/** The count is committed apart from the import, so that any server process can report it meanwhile. */
export async function saveWithProgress({ transaction, caller }: SlowCall, { batches }: Plan): Promise<void> {
  let reports: Promise<unknown> = Promise.resolve();
  // The import neither waits for a report nor fails with one: every other connection may be waiting for it.
  function report(savedRows: number) {
    const store = ({ db }: Call) =>
      db
        .insertInto('importProgress')
        .values({ userId: caller.id, savedRows })
        .onConflict((conflict) => conflict.columns(['schoolId', 'userId']).doUpdateSet({ savedRows }))
        .execute();
    reports = reports.then(() => transaction(store)).catch(() => {});
  }

  let savedRows = 0;
  try {
    for (const { rows, save } of batches) {
      report(savedRows);
      await save();
      savedRows += rows.length;
    }
  } finally {
    report(0);
  }
}

export const progressRoute = route(importProgress, async ({ db, caller }) => {
  const query = db.selectFrom('importProgress').select('savedRows').where('userId', '=', caller.id);
  return (await query.executeTakeFirst()) ?? { savedRows: 0 };
});

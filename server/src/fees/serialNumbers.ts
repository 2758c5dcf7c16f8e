import { sql } from 'kysely';

import type { Db } from '../db/tables';

const series = {
  invoices: { prefix: 'INV', column: 'number' },
  payments: { prefix: 'AR', column: 'receiptNo' },
} as const;

/** The next free invoice or receipt numbers, past any that a cashier typed. The caller holds the books. */
export async function issueNumbers(db: Db, table: keyof typeof series, count: number): Promise<string[]> {
  if (count === 0) return [];
  const { prefix, column } = series[table];
  const { last } = await db
    .insertInto('serialNumbers')
    .values({ prefix, last: count })
    .onConflict((conflict) =>
      conflict
        .columns(['schoolId', 'prefix'])
        .doUpdateSet({ last: sql`serial_numbers.last + excluded.last` }),
    )
    .returning('last')
    .executeTakeFirstOrThrow();

  const next = Array.from(
    { length: count },
    (_, index) => `${prefix}-${String(last - count + index + 1).padStart(6, '0')}`,
  );
  const { rows } = await sql<{ number: string }>`
    select ${sql.ref(column)} as number from ${sql.table(table)} where ${sql.ref(column)} = any (${next})`.execute(
    db,
  );
  const taken = new Set(rows.map(({ number }) => number));
  return [...next.filter((number) => !taken.has(number)), ...(await issueNumbers(db, table, taken.size))];
}

export async function issueNumber(db: Db, table: keyof typeof series): Promise<string> {
  return (await issueNumbers(db, table, 1))[0]!;
}

import { sql, type Insertable, type InsertQueryBuilder, type InsertResult } from 'kysely';

import type { Db, Tables } from './tables';

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** For `doUpdateSet`: these columns take the values that were to be inserted. */
export const fromNewRow = (columns: string[]) =>
  Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));

/** An insert of any number of rows as one parameter. Every row has the first one's keys. */
export function insertMany<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Insertable<Tables[Name]>[],
): InsertQueryBuilder<Tables, Name, InsertResult> {
  const keys = Object.keys(rows[0] ?? { schoolId: null });
  const columns = keys.map((key) => [key, snakeCase(key)] as const);
  const json = JSON.stringify(
    rows.map((row: Record<string, unknown>) =>
      Object.fromEntries(columns.map(([key, column]) => [column, row[key]])),
    ),
  );
  return db
    .insertInto(table)
    .columns(keys as (keyof Tables[Name] & string)[])
    .expression(
      sql`select ${sql.join(keys.map(sql.ref))} from json_populate_recordset(null::${sql.table(table)}, ${json})`,
    );
}

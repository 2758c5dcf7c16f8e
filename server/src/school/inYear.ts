import { sql, type Expression } from 'kysely';

/**
 * Whether a dated record belongs to the year: the latest that started on or before its date, or else the first.
 * A school with no year yet shows them all.
 */
export function inYear(dateColumn: string, yearId: Expression<string> | string | null) {
  return sql<boolean>`(${yearId}::uuid is null or ${sql.ref(dateColumn)} <@ (
    select daterange(first_day, last_day, '[]') from year_spans where year_id = ${yearId}))`;
}

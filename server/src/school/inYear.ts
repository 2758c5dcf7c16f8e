import { sql, type Expression } from 'kysely';

/**
 * Whether a dated record belongs to the year: the latest that started on or before its date, or else the first.
 * A school with no year yet shows them all.
 */
export function inYear(dateColumn: string, yearId: Expression<string> | string | null) {
  return sql<boolean>`(${yearId}::uuid is null or ${sql.ref(dateColumn)} <@ (
    select span from (
      select id, daterange(case when lag(id) over years is not null then starts_on end, lead(starts_on) over years) as span
      from school_years window years as (order by starts_on)
    ) as spans where id = ${yearId}))`;
}

import { sql } from 'kysely';

/** A column for a query on `sections`. */
export const studentCount = sql<number>`(
  select count(*) from enrollments where section_id = sections.id and left_on is null)`.as('studentCount');

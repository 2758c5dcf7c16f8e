import { noClassDaysApi } from '@talaan/core/attendance/api';
import { sql, type Expression } from 'kysely';

import { recordRoutes } from '../http/recordRoutes';
import { route } from '../http/route';

type Value = Expression<unknown> | string;

// These are conditions on a row of no_class_days.

export const lastDayOff = sql`coalesce(no_class_days.last_date, no_class_days.date)`;

export const fallsWithin = (first: Value, last: Value = first) =>
  sql<boolean>`(no_class_days.date <= ${last} and ${lastDayOff} >= ${first})`;

/** For a query that has `sections`. */
export const appliesToSection = sql<boolean>`(grade_levels = '{}' or sections.grade_level::text = any (grade_levels))`;

/** Goes by the grade level that the student was in at the time. */
export const appliesToStudent = (studentId: Value, yearId: Value) => sql<boolean>`(grade_levels = '{}'
  or was_in_levels(${studentId}, ${yearId}, no_class_days.date, ${lastDayOff}, grade_levels))`;

export const noClassDayRoutes = [
  route(noClassDaysApi.list, ({ db, yearId }) =>
    db
      .selectFrom(['noClassDays', 'yearSpans as year'])
      .selectAll('noClassDays')
      .where('year.yearId', '=', yearId)
      .where(fallsWithin(sql`year.first_day`, sql`year.last_day`))
      .orderBy('date', 'desc')
      .orderBy('reason')
      .execute(),
  ),
  ...recordRoutes(noClassDaysApi, 'noClassDays'),
];

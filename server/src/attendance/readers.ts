import type { PackedAttendance } from '@talaan/core/attendance/api';
import { summaryOf, unpack, type Attendance } from '@talaan/core/attendance/rules';
import { datesOfMonth } from '@talaan/core/common/calendar';
import { sql, type Expression } from 'kysely';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { nameColumns, rosterOrder } from '../students/queries';
import { appliesToStudent, fallsWithin, lastDayOff } from './noClassDays';

/**
 * A student's attendance in `year`, or in its part between two dates. It comes as two values, since 200 rows
 * would cost more to decode and send than to find.
 */
function packed(studentId: Expression<unknown>, from: unknown = sql`null`, through: unknown = sql`null`) {
  // As subqueries, these can bound an index scan under row-level security.
  const first = sql`(select greatest(year.first_day, ${from}))`;
  const last = sql`(select least(year.last_day, ${through}))`;
  return [
    sql<PackedAttendance['days']>`(
      select coalesce(string_agg(concat_ws(',', date, coalesce(status, ''), late_minutes, coalesce(time_in, ''),
        coalesce(time_out, ''), coalesce(first_scan, ''), coalesce(last_scan, '')), chr(10)), '')
      from attendance_days where student_id = ${studentId} and date between ${first} and ${last})`.as('days'),
    sql<PackedAttendance['noClassDays']>`array_to_json(array(
      select array[date::text, ${lastDayOff}::text, reason] from no_class_days
      where ${fallsWithin(first, last)} and ${appliesToStudent(studentId, sql`year.year_id`)}
      order by date))`.as('noClassDays'),
  ] as const;
}

const nothing: PackedAttendance = { days: '', noClassDays: [] };

interface StudentYear {
  studentId: string;
  yearId: string | null;
}

const findYear = prepared<StudentYear>()((db, arg) =>
  db
    .selectFrom('yearSpans as year')
    .select(packed(arg('studentId')))
    .where('yearId', '=', arg('yearId')),
);

export async function readPackedYear(db: Db, studentId: string, yearId: string | null) {
  const [year = nothing] = await findYear(db, { studentId, yearId });
  return year;
}

const findGlance = prepared<StudentYear & { today: string }>()((db, arg) =>
  db
    .selectFrom('yearSpans as year')
    .leftJoin(
      sql<{ today: string }>`(select today, date_trunc('month', today::timestamp) as start
        from (select ${arg('today')}::date) as given (today))`.as('month'),
      (join) => join.on(sql<boolean>`today between year.first_day and year.last_day`),
    )
    .select([
      'today',
      ...packed(arg('studentId'), sql`start::date`, sql`(start + interval '1 month')::date - 1`),
    ])
    .where('yearId', '=', arg('yearId')),
);

/** This month's rate, or the whole year's if today is not in that year. */
export async function readAttendanceGlance(db: Db, studentId: string, yearId: string | null, today: string) {
  const [found] = await findGlance(db, { studentId, yearId, today });
  return { month: found?.today?.slice(0, 7) ?? null, rate: summaryOf(unpack(found ?? nothing)).rate };
}

/** Many students' year, by student. `summaryOf` gives the totals of the year or of any month. */
export async function readAttendanceOfStudents(
  db: Db,
  studentIds: string[],
  yearId: string,
): Promise<Map<string, Attendance>> {
  const rows = await db
    .selectFrom(['students', 'yearSpans as year'])
    .select(['students.id', ...packed(sql`students.id`)])
    .where(sql<boolean>`students.id = any (${studentIds})`)
    .where('yearId', '=', yearId)
    .execute();
  return new Map(rows.map((row) => [row.id, unpack(row)]));
}

/** Everyone who was in a section during a month (YYYY-MM), in roster order, with their days while in it. */
export async function readSectionMonth(db: Db, sectionId: string, month: string) {
  const dates = datesOfMonth(month);
  const from = sql<string>`greatest(stay.first_day, ${dates[0]})`;
  const through = sql<string>`least(stay.last_day, ${dates.at(-1)})`;
  const stays = await db
    .selectFrom('sectionStays as stay')
    .innerJoin('students', 'students.id', 'stay.studentId')
    .innerJoin('yearSpans as year', 'year.yearId', 'stay.yearId')
    .select(['studentId', 'studentNo', 'lrn', 'sex', ...nameColumns, 'stay.firstDay', 'stay.lastDay'])
    .select(packed(sql`stay.student_id`, from, through))
    .where('sectionId', '=', sectionId)
    .where(from, '<=', through)
    .orderBy(rosterOrder)
    .orderBy('stay.firstDay')
    .execute();

  // A student who moved out and back has two stays.
  const students = new Map(stays.map((stay) => [stay.studentId, stay]));
  return [...students.values()].map(({ days, noClassDays, firstDay, lastDay, ...student }) => {
    const own = stays.filter(({ studentId }) => studentId === student.studentId);
    const attendance: Attendance = {
      days: own.flatMap((stay) => unpack(stay).days),
      noClassDays: own.flatMap((stay) => stay.noClassDays),
    };
    return {
      ...student,
      attendance,
      stays: own.map((stay) => ({ firstDay: stay.firstDay, lastDay: stay.lastDay })),
    };
  });
}

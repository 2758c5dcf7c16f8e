import { LONG_ABSENCE_DAYS } from '@talaan/core/attendance/rules';
import { sql } from 'kysely';

import { coversSection } from '../http/reach';
import type { Call } from '../http/route';
import { nameColumns } from '../students/queries';
import { appliesToStudent, fallsWithin } from './noClassDays';
import { findYearOf } from './overview';

/** The absences since the last school day on which the student of `stay` was anything else. */
function runOfAbsences(yearStart: string, today: string) {
  // Without the offset this becomes a join, which looks up every student's level for every no-class day.
  const schoolDays = sql`attendance_days day
    where day.student_id = stay.student_id and day.date between ${yearStart} and ${today} and not exists (
      select from no_class_days
      where ${fallsWithin(sql`day.date`)} and ${appliesToStudent(sql`stay.student_id`, sql`stay.year_id`)} offset 0)`;
  return sql<{ days: number; since: string }>`(
    select count(*) as days, min(day.date) as since from ${schoolDays} and day.status = 'absent' and day.date > (select coalesce(
      (select day.date from ${schoolDays} and day.status <> 'absent' order by day.date desc limit 1), '-infinity')))`;
}

// The offset has these few found by their own index, and not by reading each student's year.
const unseenScans = (yearStart: string) => sql<{ studentId: string; date: string; time: string }>`(
  select student_id, date, last_scan as time from attendance_days
  where status = 'absent' and last_scan is distinct from seen_scan and date >= ${yearStart} offset 0)`;

export async function readFollowUps(call: Call) {
  const { db, today } = call;
  const [year] = await findYearOf(db, { date: today });
  if (!year) return { longAbsences: [], scannedWhileAbsent: [] };

  const students = db
    .selectFrom('sectionStays as stay')
    .innerJoin('sections', 'sections.id', 'stay.sectionId')
    .innerJoin('students', 'students.id', 'stay.studentId')
    .select(['stay.studentId', ...nameColumns, 'gradeLevel', 'sections.name as sectionName', 'adviserId'])
    .where('stay.yearId', '=', year.id)
    .where(sql<boolean>`${today} between stay.first_day and stay.last_day`)
    .where((eb) => coversSection(call, eb.ref('stay.sectionId')));

  const [longAbsences, scannedWhileAbsent] = await Promise.all([
    students
      .crossJoinLateral(runOfAbsences(year.startsOn, today).as('run'))
      .select(['run.days', 'run.since'])
      .where('run.days', '>=', LONG_ABSENCE_DAYS)
      .orderBy('run.days', 'desc')
      .orderBy('searchText')
      .execute(),
    students
      .innerJoin(unseenScans(year.startsOn).as('scan'), 'scan.studentId', 'stay.studentId')
      .select(['scan.date', 'scan.time'])
      .orderBy('scan.date', 'desc')
      .orderBy('searchText')
      .execute(),
  ]);
  return { longAbsences, scannedWhileAbsent };
}

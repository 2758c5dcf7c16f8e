import { shiftDate } from '@talaan/core/common/calendar';
import type { GradeLevel } from '@talaan/core/school/levels';
import { insertMany } from '@talaan/server/db/bulk';
import { sql } from 'kysely';

import type { RecordSeeder } from './records';

function noClassDaysOf({ startsOn }: { startsOn: string }) {
  const year = Number(startsOn.slice(0, 4));
  return [
    { date: `${year}-06-12`, reason: 'Independence Day' },
    { date: `${year}-07-23`, lastDate: `${year}-07-24`, reason: 'Typhoon signal no. 2' },
    { date: `${year}-08-21`, reason: 'Ninoy Aquino Day' },
    {
      date: `${year}-09-17`,
      reason: 'Repairs to the Grade 7 building',
      gradeLevels: ['Grade 7'] as GradeLevel[],
    },
    { date: `${year}-10-28`, lastDate: `${year}-11-02`, reason: 'Midyear break' },
    { date: `${year}-11-30`, reason: 'Bonifacio Day' },
    { date: `${year}-12-20`, lastDate: `${year + 1}-01-03`, reason: 'Christmas break' },
  ].map((day) => ({ lastDate: null, gradeLevels: [], ...day }));
}

export const seedAttendance: RecordSeeder = async (db, { today, years, sections, students, featured }) => {
  await insertMany(db, 'noClassDays', years.flatMap(noClassDaysOf)).execute();
  const firstCohort = sections.filter(({ cohort }) => cohort === 0).map(({ id }) => id);
  // Today these have gate scans but no roll call, which leaves the teacher something to do.
  const untaken = sections.filter(({ cohort }) => cohort % 4 === 0).map(({ id }) => id);

  // Made in the database: a large school has 400,000 of these.
  await sql`
    insert into attendance_days (student_id, date, status, late_minutes, first_scan, last_scan)
    select student_id, date,
      case when date = ${today} and section_id = any (${untaken}) then null else status end,
      case when status = 'late' and not (date = ${today} and section_id = any (${untaken})) then minutes else 0 end,
      came, case when date = ${today} or came is null then came else '16:' || lpad((dice % 45)::text, 2, '0') end
    from (
      select day::date as date, school_years.id as year_id, active
      from school_years, generate_series(starts_on, least(ends_on, ${today}), '1 day') as day
      where extract(isodow from day) < 6 and not exists (
        select from no_class_days where grade_levels = '{}' and day between date and coalesce(last_date, date))
    ) as calendar
    join (select student_id, section_id, year_id from enrollments) as enrolled using (year_id)
    join students on students.id = student_id,
    lateral (select hashtext(student_no || date) & 1048575 as dice offset 0) as rolled,
    lateral (select case
      when student_id = ${students.at(-1)!.id} and date > ${shiftDate(today, -24)} then 'absent'
      when student_id = ${featured.id} and extract(day from date) = 10 then 'absent'
      when student_id = ${featured.id} and extract(day from date) in (4, 20) then 'late'
      when dice % 101 < 3 then 'absent' when dice % 101 < 5 then 'excused' when dice % 101 < 12 then 'late'
      else 'present' end as status offset 0) as marked,
    lateral (select case status when 'late' then 1 + dice % 35 when 'present' then -(dice % 40) end as minutes) as lateness,
    lateral (select to_char(time '07:30' + minutes * interval '1 minute', 'HH24:MI') as came offset 0) as arrival
    where active or section_id = any (${firstCohort})
    order by date`.execute(db);
};

-- Staff write the mark and the gate writes the scans, so neither can undo the other.
create table attendance_days (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  date date not null,
  status text check (status in ('present', 'late', 'absent', 'excused')),
  late_minutes smallint not null default 0 check (late_minutes >= 0),
  time_in clock_time,
  time_out clock_time check (time_out >= time_in),
  first_scan clock_time,
  last_scan clock_time,
  -- The last scan that the person who marked the day had seen.
  seen_scan clock_time,
  -- A student's year lies on some 200 pages of the table, but on three of this index.
  primary key (school_id, student_id, date) include (status, late_minutes, time_in, time_out, first_scan, last_scan),
  foreign key (school_id, student_id) references students
);
create index on attendance_days (school_id, date) where status = 'absent' and last_scan is distinct from seen_scan;
call audit('attendance_days');

create table no_class_days (
  school_id uuid not null default current_school() references schools,
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  date date not null,
  last_date date check (last_date >= date),
  reason text not null,
  -- Empty for the whole school.
  grade_levels text[] not null,
  primary key (school_id, id)
);
create index on no_class_days (school_id, date);
call audit('no_class_days');

-- Few no-class days name grade levels. As a function, this costs a query nothing until it meets one.
create function was_in_levels(student uuid, year uuid, first date, last date, levels text[]) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from section_stays
    where student_id = student and year_id = year and greatest(first_day, first) <= least(last_day, last)
      and (select grade_level::text from sections where id = section_id) = any (levels));
end $$;

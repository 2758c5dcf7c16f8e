create table school_years (
  school_id uuid not null default current_school() references schools,
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  label text not null,
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  quarter_count smallint not null check (quarter_count in (3, 4)),
  final_decimals smallint not null check (final_decimals in (0, 2)),
  active boolean not null,
  -- Whether the year before has been carried into this one.
  rolled_over boolean not null default false,
  primary key (school_id, id),
  constraint school_years_label_key unique (school_id, label)
);
create unique index on school_years (school_id) where active;
call audit('school_years');

-- A dated record belongs to the latest year that had started by then, or else to the first.
create view year_spans with (security_invoker) as
  select school_id, id as year_id,
    case when lag(id) over years is null then '1900-01-01' else starts_on end as first_day,
    coalesce(lead(starts_on) over years - 1, '2199-12-31') as last_day
  from school_years
  window years as (partition by school_id order by starts_on);

create table subjects (
  school_id uuid not null default current_school() references schools,
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  code text not null,
  name text not null,
  units int not null check (units > 0),
  primary key (school_id, id)
);
create unique index subjects_code_key on subjects (school_id, lower(code));
call audit('subjects');

create table sections (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  year_id uuid not null,
  grade_level grade_level not null,
  name text not null,
  adviser_id uuid,
  start_time clock_time,
  primary key (school_id, id),
  foreign key (school_id, year_id) references school_years,
  foreign key (school_id, adviser_id) references users
);
create unique index sections_name_key on sections (school_id, year_id, grade_level, lower(name));
call audit('sections');

create table classes (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  section_id uuid not null,
  subject_id uuid not null,
  teacher_id uuid,
  units int not null check (units > 0),
  quarters smallint[] not null check (quarters <@ '{1,2,3,4}' and quarters <> '{}'),
  primary key (school_id, id),
  unique (school_id, section_id, subject_id),
  foreign key (school_id, section_id) references sections,
  foreign key (school_id, subject_id) references subjects,
  foreign key (school_id, teacher_id) references users
);
create index on classes (school_id, teacher_id);
call audit('classes');

create table enrollments (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  year_id uuid not null,
  section_id uuid not null,
  status text not null check (status in ('enrolled', 'dropped', 'transferred', 'completed')),
  entered_on date,
  left_on date,
  moved_on date,
  primary key (school_id, id),
  constraint enrollments_year_key unique (school_id, student_id, year_id),
  foreign key (school_id, student_id) references students,
  foreign key (school_id, year_id) references school_years,
  foreign key (school_id, section_id) references sections
);
create index on enrollments (school_id, section_id);
call audit('enrollments');

create table past_sections (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  enrollment_id uuid not null,
  student_id uuid not null,
  section_id uuid not null,
  joined_on date,
  moved_on date not null,
  primary key (school_id, id),
  foreign key (school_id, enrollment_id) references enrollments on delete cascade,
  foreign key (school_id, section_id) references sections
);
create index on past_sections (school_id, enrollment_id);
create index on past_sections (school_id, section_id);
call audit('past_sections');

-- Who was in which section, from which day through which. A stay that never began has first_day after last_day.
create view section_stays with (security_invoker) as
  select school_id, student_id, year_id, section_id,
    greatest(entered_on, moved_on, '1900-01-01') as first_day,
    least(left_on, '2199-12-31') as last_day
  from enrollments
  union all
  select e.school_id, e.student_id, e.year_id, p.section_id,
    greatest(e.entered_on, p.joined_on, '1900-01-01'),
    least(e.left_on, p.moved_on - 1)
  from past_sections p
  join enrollments e on (e.school_id, e.id) = (p.school_id, p.enrollment_id);

create table enrollment_classes (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  enrollment_id uuid not null,
  student_id uuid not null,
  class_id uuid not null,
  subject_id uuid not null,
  constraint enrollment_classes_subject_key primary key (school_id, enrollment_id, subject_id),
  foreign key (school_id, enrollment_id) references enrollments on delete cascade,
  foreign key (school_id, class_id) references classes on delete cascade
);
create index on enrollment_classes (school_id, class_id);
call audit('enrollment_classes');

-- A score belongs to a subject, not a class, so it follows a student who changes section.
create table grades (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  enrollment_id uuid not null,
  student_id uuid not null,
  subject_id uuid not null,
  quarter smallint not null check (quarter between 1 and 4),
  score smallint not null check (score between 0 and 10000),
  locked boolean not null default false,
  locked_by uuid,
  locked_at timestamptz,
  primary key (school_id, enrollment_id, subject_id, quarter),
  foreign key (school_id, enrollment_id) references enrollments,
  foreign key (school_id, subject_id) references subjects,
  foreign key (school_id, locked_by) references users
);
call audit('grades');

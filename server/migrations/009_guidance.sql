-- In a request, the date and time are those that the student would like.
create table guidance_sessions (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  counselor_id uuid,
  date date not null,
  time clock_time,
  status text not null check (status in ('requested', 'scheduled', 'completed', 'cancelled', 'no_show')),
  message text,
  notes text,
  shared_with_student boolean not null default false,
  primary key (school_id, id),
  foreign key (school_id, student_id) references students,
  foreign key (school_id, counselor_id) references users
);
create index on guidance_sessions (school_id, student_id);
create index on guidance_sessions (school_id, status);
create unique index guidance_sessions_request_key on guidance_sessions (school_id, student_id) where status = 'requested';
call audit('guidance_sessions');

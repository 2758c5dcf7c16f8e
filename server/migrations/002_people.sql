create table students (
  school_id uuid not null default current_school() references schools,
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_no text not null,
  lrn text check (lrn ~ '^\d{12}$'),
  first_name text not null,
  middle_name text,
  last_name text not null,
  suffix text,
  birth_date date,
  sex text check (sex in ('male', 'female')),
  address text,
  phone text,
  email text,
  search_text text collate "C" not null,
  primary key (school_id, id),
  constraint students_lrn_key unique (school_id, lrn)
);
create index on students (school_id, search_text);
call audit('students');

create table guardians (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  name text not null,
  relation text not null,
  phone text,
  email text,
  is_primary boolean not null,
  primary key (school_id, id),
  foreign key (school_id, student_id) references students
);
create index on guardians (school_id, student_id);
create unique index on guardians (school_id, student_id) where is_primary;
call audit('guardians');

-- Every student has a row here, so one index keeps usernames and student IDs apart.
-- It can't sign in until it has credentials.
create table users (
  school_id uuid not null default current_school() references schools,
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid,
  login text not null,
  login_key text not null,
  name text not null,
  email text,
  roles text[] not null,
  active boolean not null default true,
  primary key (school_id, id),
  constraint users_login_key unique (school_id, login_key) deferrable,
  unique (school_id, student_id),
  foreign key (school_id, student_id) references students on delete cascade,
  check (case when student_id is null then not 'student' = any (roles) else roles = '{student}' end)
);
call audit('users');

-- Secrets stay out of audited tables, and so out of the log.
create table credentials (
  school_id uuid not null default current_school(),
  user_id uuid not null,
  password_hash text not null,
  issued_at timestamptz,
  first_used_at timestamptz,
  primary key (school_id, user_id),
  foreign key (school_id, user_id) references users on delete cascade
);

create table sessions (
  school_id uuid not null default current_school(),
  token_hash text not null,
  user_id uuid not null,
  idle_seconds int not null,
  last_seen_at timestamptz not null,
  primary key (school_id, token_hash),
  foreign key (school_id, user_id) references users on delete cascade
);
create index on sessions (school_id, user_id);

create table reset_codes (
  school_id uuid not null default current_school(),
  code_hash text not null,
  user_id uuid not null,
  expires_at timestamptz not null,
  primary key (school_id, code_hash),
  foreign key (school_id, user_id) references users on delete cascade
);

-- A code arrives with no school, so whoever holds one may read that one row.
create policy holder on reset_codes for select using (code_hash = current_setting('app.reset_code', true));

create table account_notices (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  kind text not null,
  by_name text,
  at timestamptz not null default now(),
  primary key (school_id, id),
  foreign key (school_id, user_id) references users on delete cascade
);
create index on account_notices (school_id, user_id);

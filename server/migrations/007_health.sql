-- Height, weight and temperature are hundredths of a centimetre, a kilogram and a degree.
create table health_visits (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  date date not null,
  height smallint check (height > 0),
  weight smallint check (weight > 0),
  temperature smallint check (temperature between 3000 and 4500),
  pulse smallint,
  bp_systolic smallint,
  bp_diastolic smallint,
  findings text,
  entered_at timestamptz not null default now(),
  primary key (school_id, id),
  foreign key (school_id, student_id) references students
);
create index on health_visits (school_id, student_id);
call audit('health_visits');

create table health_profiles (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  blood_type text not null check (blood_type ~ '^((A|B|AB|O)[+-]|unknown)$'),
  primary key (school_id, id),
  constraint health_profiles_student_key unique (school_id, student_id),
  foreign key (school_id, student_id) references students
);
call audit('health_profiles');

create table immunizations (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  vaccine text not null,
  dose smallint not null check (dose > 0),
  date date,
  status text not null check (status in ('complete', 'partial', 'due')),
  primary key (school_id, id),
  foreign key (school_id, student_id) references students
);
create unique index immunizations_dose_key on immunizations (school_id, student_id, lower(vaccine), dose);
call audit('immunizations');

-- A student's opening of their own record is logged once a day.
create unique index on audit_log (school_id, student_id, kind, ((at at time zone 'UTC')::date))
  where action = 'open' and new_values ? 'own';

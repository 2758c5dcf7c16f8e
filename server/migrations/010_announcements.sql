create table announcements (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  -- Null if the school had no year yet. It then shows in every year.
  year_id uuid,
  author_id uuid not null,
  title text not null,
  body text not null,
  grade_level grade_level,
  published_at timestamptz not null,
  primary key (school_id, id),
  foreign key (school_id, year_id) references school_years,
  foreign key (school_id, author_id) references users
);
create index on announcements (school_id, published_at, id);
call audit('announcements');

create table announcement_reads (
  school_id uuid not null default current_school(),
  announcement_id uuid not null,
  user_id uuid not null,
  read_at timestamptz not null,
  primary key (school_id, announcement_id, user_id),
  foreign key (school_id, announcement_id) references announcements on delete cascade,
  foreign key (school_id, user_id) references users on delete cascade
);
create index on announcement_reads (school_id, user_id, announcement_id);

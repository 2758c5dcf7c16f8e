-- Either one student's news, or an announcement for its whole audience.
create table notifications (
  school_id uuid not null default current_school(),
  seq bigint generated always as identity,
  kind text not null check (kind in ('announcement', 'grades', 'payment')),
  year_id uuid,
  student_id uuid,
  announcement_id uuid,
  primary key (school_id, seq),
  foreign key (school_id, student_id) references students on delete cascade,
  foreign key (school_id, announcement_id) references announcements on delete cascade,
  check (num_nonnulls(student_id, announcement_id) = 1)
);
create index on notifications (school_id, student_id, seq);

-- A registration ends with its session.
create table devices (
  school_id uuid not null default current_school(),
  token_hash text not null,
  push_token text not null,
  platform text not null,
  -- The school's last notification when the device registered. Nothing up to it is news.
  since bigint not null,
  primary key (school_id, token_hash),
  foreign key (school_id, token_hash) references sessions on delete cascade
);

-- Tells every server process, at commit, whose streams to look at: a session's, a student's or the school's.
create function wake_streams() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' then
    perform pg_notify('streams', old.token_hash);
  else
    perform pg_notify('streams', coalesce(new.student_id, new.school_id)::text);
  end if;
  return null;
end $$;

create trigger wake_streams after insert on notifications for each row execute function wake_streams();
create trigger wake_streams after delete on sessions for each row execute function wake_streams();

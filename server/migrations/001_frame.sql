-- Every table with a school_id gets its row-level security from src/db/migrate.ts.

create function current_school() returns uuid language sql stable
  as $$ select nullif(current_setting('app.school_id', true), '')::uuid $$;

create domain clock_time as text check (value ~ '^([01]\d|2[0-3]):[0-5]\d$');

create type grade_level as enum (
  'Nursery', 'Kindergarten', 'Grade 1', 'Grade 2', 'Grade 3', 'Grade 4', 'Grade 5', 'Grade 6',
  'Grade 7', 'Grade 8', 'Grade 9', 'Grade 10', 'Grade 11', 'Grade 12'
);

create table schools (
  id uuid primary key default current_school(),
  version int not null default 1,
  code text not null unique,
  name text not null,
  partner boolean not null default true,
  time_zone text not null default 'Asia/Manila',
  start_time clock_time not null default '07:30'
);

-- Sign-in finds any school by its code, but a school changes only itself.
alter table schools enable row level security;
create policy directory on schools for select using (true);
create policy itself on schools using (id = (select current_school()));

create table audit_log (
  school_id uuid not null default current_school(),
  seq bigint generated always as identity,
  at timestamptz not null default now(),
  actor_id uuid,
  action text not null,
  kind text not null,
  record_id uuid,
  student_id uuid,
  reason text,
  old_values jsonb,
  new_values jsonb,
  primary key (school_id, seq)
);
create index on audit_log (school_id, kind, seq);
create index on audit_log (school_id, student_id, seq);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_change();

create function write_audit() returns trigger language plpgsql as $$
declare
  olds jsonb[];
  news jsonb[];
  bookkeeping constant text[] := '{school_id, id, version, search_text, login_key}';
begin
  if tg_op = 'INSERT' then
    select array_agg(to_jsonb(n)) into news from new_rows n;
  elsif tg_op = 'DELETE' then
    select array_agg(to_jsonb(o)) into olds from old_rows o;
  else
    -- Paired by sorting: a join's plan is cached from the first call, and can be quadratic on a larger one.
    select array_agg(to_jsonb(o) order by o.id) into olds from old_rows o;
    select array_agg(to_jsonb(n) order by n.id) into news from new_rows n;
  end if;

  insert into audit_log (school_id, actor_id, action, kind, record_id, student_id, reason, old_values, new_values)
  select
    coalesce(latest ->> 'school_id', latest ->> 'id')::uuid,
    nullif(current_setting('app.actor_id', true), '')::uuid,
    coalesce(nullif(current_setting('app.action', true), ''), replace(lower(tg_op), 'insert', 'create')),
    tg_table_name,
    (latest ->> 'id')::uuid,
    (latest ->> case tg_table_name when 'students' then 'id' else 'student_id' end)::uuid,
    nullif(current_setting('app.reason', true), ''),
    was - bookkeeping,
    became - bookkeeping
  from unnest(olds, news) as change (was, became), lateral (select coalesce(became, was) as latest) as known
  where was is distinct from became;
  return null;
end $$;

create function raise_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  return new;
end $$;

-- Logs every change to a table that has an id and a version, in the transaction that makes it.
create procedure audit(target regclass) language plpgsql as $$
begin
  execute format(
    'create trigger raise_version before update on %1$s
       for each row when (old is distinct from new) execute function raise_version();
     create trigger audit_insert after insert on %1$s referencing new table as new_rows
       for each statement execute function write_audit();
     create trigger audit_update after update on %1$s referencing old table as old_rows new table as new_rows
       for each statement execute function write_audit();
     create trigger audit_delete after delete on %1$s referencing old table as old_rows
       for each statement execute function write_audit()',
    target);
end $$;

call audit('schools');

create table throttles (
  key text primary key,
  hits timestamptz[] not null,
  expires_at timestamptz not null
);

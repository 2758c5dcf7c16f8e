-- No foreign key: its check would wait for a staff import that is changing this very user.
create table import_progress (
  school_id uuid not null default current_school(),
  user_id uuid not null,
  saved_rows int not null,
  primary key (school_id, user_id)
);

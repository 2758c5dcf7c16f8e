create table loans (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  accession_no text not null,
  book_title text not null,
  borrowed_at date not null,
  due_at date not null check (due_at >= borrowed_at),
  returned_at date check (returned_at >= borrowed_at),
  primary key (school_id, id),
  foreign key (school_id, student_id) references students
);
create index on loans (school_id, student_id, returned_at);
create index on loans (school_id, accession_no);
create unique index loans_open_key on loans (school_id, accession_no) where returned_at is null;
call audit('loans');

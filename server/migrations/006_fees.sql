create domain centavos as int check (value > 0);

create function total_of(installments jsonb[]) returns bigint language sql immutable
  as $$ select sum((one ->> 'amount')::int) from unnest(installments) as one $$;

-- Installments, each {dueDate, amount}, are saved, versioned and logged with their invoice.
-- What is left on each is worked out on reading.
create table invoices (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  year_id uuid not null,
  number text not null,
  description text not null,
  amount centavos not null,
  issued_on date not null,
  installments jsonb[] not null check (total_of(installments) is not distinct from amount),
  is_opening boolean not null default false,
  primary key (school_id, id),
  constraint invoices_number_key unique (school_id, number),
  foreign key (school_id, student_id) references students,
  foreign key (school_id, year_id) references school_years
);
create index on invoices (school_id, student_id, year_id);
call audit('invoices');

-- One row is one receipt. Its year and invoice are what the cashier chose, if anything.
create table payments (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  year_id uuid,
  invoice_id uuid,
  receipt_no text not null,
  amount centavos not null,
  method text not null check (method in ('cash', 'bank', 'online')),
  reference text,
  paid_on date not null,
  cashier_id uuid not null,
  recorded_at timestamptz not null,
  void_reason text,
  primary key (school_id, id),
  constraint payments_receipt_no_key unique (school_id, receipt_no),
  foreign key (school_id, student_id) references students,
  foreign key (school_id, year_id) references school_years,
  foreign key (school_id, invoice_id) references invoices,
  foreign key (school_id, cashier_id) references users
);
create index on payments (school_id, student_id);
create index on payments (school_id, paid_on);
call audit('payments');

-- What a payment gives to each year. A voided payment has none, so no balance can count it.
create table payment_shares (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  year_id uuid not null,
  payment_id uuid not null,
  invoice_id uuid,
  amount centavos not null,
  primary key (school_id, student_id, year_id, payment_id) include (invoice_id, amount),
  foreign key (school_id, payment_id) references payments,
  foreign key (school_id, year_id) references school_years
);
call audit('payment_shares');

create table adjustments (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  year_id uuid not null,
  invoice_id uuid,
  kind text not null check (kind in ('subsidy', 'discount')),
  label text not null,
  amount centavos not null,
  primary key (school_id, id),
  foreign key (school_id, student_id) references students,
  foreign key (school_id, year_id) references school_years,
  foreign key (school_id, invoice_id) references invoices
);
create index on adjustments (school_id, student_id, year_id);
call audit('adjustments');

-- With no from_year_id, it is an opening credit: money that was paid before the school used Talaan.
create table credit_moves (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  from_year_id uuid,
  to_year_id uuid not null check (to_year_id <> from_year_id),
  amount centavos not null,
  moved_on date not null,
  primary key (school_id, id),
  foreign key (school_id, student_id) references students,
  foreign key (school_id, from_year_id) references school_years,
  foreign key (school_id, to_year_id) references school_years
);
create index on credit_moves (school_id, student_id);
call audit('credit_moves');

create table promissory_notes (
  school_id uuid not null default current_school(),
  id uuid not null default gen_random_uuid(),
  version int not null default 1,
  student_id uuid not null,
  year_id uuid not null,
  amount centavos not null,
  promised_date date not null,
  reason text not null,
  status text not null check (status in ('pending', 'approved', 'settled', 'defaulted')),
  primary key (school_id, id),
  foreign key (school_id, student_id) references students,
  foreign key (school_id, year_id) references school_years
);
create index on promissory_notes (school_id, student_id, year_id);
call audit('promissory_notes');

-- Not a sequence: a save that fails must leave no gap in the receipt numbers.
create table serial_numbers (
  school_id uuid not null default current_school() references schools,
  prefix text not null,
  last int not null,
  primary key (school_id, prefix)
);

-- Everything that counts in a balance. An invoice raises it, and the rest lower it.
create view fee_entries with (security_invoker) as
  select student_id, year_id, 'invoices' as kind, id as invoice_id, amount::int, installments from invoices
  union all
  select student_id, year_id, 'payments', invoice_id, amount::int, null::jsonb[] from payment_shares
  union all
  select student_id, year_id, 'adjustments', invoice_id, amount::int, null::jsonb[] from adjustments
  union all
  select student_id, to_year_id, 'moved', null::uuid, amount::int, null::jsonb[] from credit_moves
  union all
  select student_id, from_year_id, 'moved', null::uuid, -amount, null::jsonb[] from credit_moves
  where from_year_id is not null;

create view year_ledgers with (security_invoker) as
  select student_id, year_id,
    sum(case kind when 'invoices' then amount else -amount end) as balance,
    json_agg(json_build_array(kind, invoice_id, amount, installments)) as entries
  from fee_entries
  group by student_id, year_id;

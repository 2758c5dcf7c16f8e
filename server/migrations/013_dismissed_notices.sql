-- Whoever resets a password can also dismiss its notice, so a dismissed one is kept, to be shown again.
alter table account_notices add dismissed_at timestamptz;

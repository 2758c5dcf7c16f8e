import { readdir, readFile } from 'node:fs/promises';

import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type pg from 'pg';

import { migrationsFolder } from '../migrationsFolder';
import { causeOf, SetupError } from '../settings';

/** A superuser skips row-level security, so its connections switch to this role. */
export const PLAIN_ROLE = 'talaan_app';

// Under FORCE, a migration's backfill would see no school and silently change no rows.
const liftSecurity = `do $$
  declare target regclass;
  begin
    for target in select oid from pg_class where relnamespace = current_schema::regnamespace and relforcerowsecurity
    loop
      execute format('alter table %s no force row level security', target);
    end loop;
  end $$`;

const applySecurity = `do $$
  declare target regclass;
  begin
    for target in
      select c.oid from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attname = 'school_id'
      where c.relnamespace = current_schema::regnamespace and c.relkind = 'r' and not c.relrowsecurity
    loop
      execute format('alter table %1$s enable row level security;
        create policy own_school on %1$s using (school_id = (select current_school()))', target);
    end loop;
    for target in select oid from pg_class where relnamespace = current_schema::regnamespace and relrowsecurity
    loop
      execute format('alter table %s force row level security', target);
    end loop;
  end $$`;

async function readMigrations(folder: URL): Promise<Record<string, Migration>> {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.sql'));
  const migrationOf = (file: string): Migration => ({
    async up(db) {
      const script = await readFile(new URL(file, folder), 'utf8');
      for (const step of [liftSecurity, script, applySecurity]) await sql.raw(step).execute(db);
    },
  });
  return Object.fromEntries(files.map((file) => [file, migrationOf(file)]));
}

/** Runs the missing migrations in one transaction. */
export async function migrate(pool: pg.Pool, folder = migrationsFolder): Promise<void> {
  const { error, results } = await new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: () => readMigrations(folder) },
  }).migrateToLatest();
  if (!error) return;
  const failed = results?.find(({ status }) => status === 'Error');
  if (failed) {
    throw new SetupError(
      `Migration ${failed.migrationName} failed (${causeOf(error)}), so the database is as it was.`,
    );
  }
  if (causeOf(error).startsWith('corrupted migrations')) {
    throw new SetupError(
      'Another version of Talaan has migrated this database: run that version, or restore a backup.',
    );
  }
  throw error;
}

async function preparePlainRole(pool: pg.Pool): Promise<void> {
  await pool.query(`do $$
    begin
      begin
        create role ${PLAIN_ROLE};
      exception when duplicate_object or unique_violation then
        null;
      end;
      if not pg_has_role('${PLAIN_ROLE}', 'usage') then grant ${PLAIN_ROLE} to current_user; end if;
      execute format('grant usage on schema %1$I to ${PLAIN_ROLE};
        grant select, insert, update, delete on all tables in schema %1$I to ${PLAIN_ROLE}', current_schema);
    end $$`);
}

/** Brings the tables, the job queue and the plain role up to date. Processes that start together take turns. */
export async function prepareDatabase(pool: pg.Pool, needsPlainRole: boolean): Promise<void> {
  const turn = await pool.connect();
  try {
    await turn.query(`select pg_advisory_lock(hashtext('talaan setup'))`);
    await migrate(pool);
    await runMigrations({ pgPool: pool });
    if (needsPlainRole) await preparePlainRole(pool);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    throw new SetupError(
      `Can’t set up the database (${causeOf(error)}): check that DATABASE_URL names its owner.`,
    );
  } finally {
    // Closing the connection gives up its lock.
    turn.release(true);
  }
}

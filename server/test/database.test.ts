import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';

import { recordKinds } from '@talaan/core/audit/kinds';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { queryOnce } from '../../dev/server/databases';
import { migrate } from '../src/db/migrate';
import { migrationsFolder } from '../src/migrationsFolder';
import { emptySchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
const names = async (query) => (await queryOnce(talaan.databaseUrl, query)).map(({ name }) => name).sort();
const ours = `relnamespace = 'public'::regnamespace and relname not like 'kysely%'`;

test('every table but the throttles forces row-level security, and every view runs as its reader', async () => {
  expect(
    await names(`select relname as name from pg_class where ${ours} and (
      relkind in ('r', 'p', 'm') and not (relrowsecurity and relforcerowsecurity)
      or relkind = 'v' and not coalesce('security_invoker=true' = any (reloptions), false))`),
  ).toEqual(['throttles']);
});

test('every key and foreign key of a school’s data starts with school_id', async () => {
  expect(
    await names(`select distinct relname as name from pg_constraint
      join pg_class on pg_class.oid = conrelid
      join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where ${ours} and contype in ('p', 'u', 'f') and attname <> 'school_id'`),
  ).toEqual(['schools', 'throttles']);
});

test('every audited table says who may read its entries', async () => {
  expect(
    await names(`select tgrelid::regclass::text as name from pg_trigger where tgname = 'audit_insert'`),
  ).toEqual(Object.keys(recordKinds).sort());
});

test('a connection sees and writes one school’s rows only', async () => {
  const [one, other] = await Promise.all([emptySchool(talaan), emptySchool(talaan)]);
  const usersSeen = (schoolId) =>
    talaan.database.read(schoolId, (db) => db.selectFrom('users').select('schoolId').execute());
  const turns = Array.from({ length: 300 }, (_, turn) => [one.id, other.id, null][turn % 3]);
  expect(await Promise.all(turns.map(usersSeen))).toEqual(
    turns.map((schoolId) => (schoolId ? [{ schoolId }] : [])),
  );

  const intrusion = talaan.database.write(one.id, null, (db) =>
    db.insertInto('subjects').values({ schoolId: other.id, code: 'X', name: 'X', units: 100 }).execute(),
  );
  await expect(intrusion).rejects.toThrow('row-level security');
});

test('brief reads share a connection, and each sees its own school at every step', async () => {
  const [one, other] = await Promise.all([emptySchool(talaan), emptySchool(talaan)]);
  const look = sql`select pg_backend_pid() as pid, array(select school_id::text from users) as seen`;
  const turns = Array.from({ length: 300 }, (_, turn) => [one.id, other.id, null][turn % 3]);
  const looks = await Promise.all(
    turns.map((schoolId) =>
      talaan.database.readBriefly(schoolId, async (db) => [
        ...(await look.execute(db)).rows,
        ...(await look.execute(db)).rows,
      ]),
    ),
  );
  expect(looks.map((steps) => steps.flatMap(({ seen }) => seen))).toEqual(
    turns.map((schoolId) => (schoolId ? [schoolId, schoolId] : [])),
  );
  expect(looks[0][0].pid).toBe(looks[1][0].pid);
});

test('a brief read that fails, or whose school can’t be set, gets no rows and spares the others', async () => {
  const { id } = await emptySchool(talaan);
  const logins = (db) => db.selectFrom('users').select('login').execute();
  const outcomes = await Promise.allSettled([
    talaan.database.readBriefly(id, (db) => sql`select 1 / 0`.execute(db)),
    talaan.database.readBriefly(id, logins),
    talaan.database.readBriefly('\0', logins),
    talaan.database.readBriefly('\0', logins),
    talaan.database.readBriefly(id, logins),
  ]);
  const rows = [{ login: 'admin' }];
  expect(outcomes.map(({ value }) => value)).toEqual([undefined, rows, undefined, undefined, rows]);
});

test('a query that outlives its request is refused', async () => {
  const { db } = await talaan.database.read(null, async (lent) => ({ db: lent }));
  await expect(sql`select`.execute(db)).rejects.toThrow('after its request');
});

test('the audit log is append-only', async () => {
  const school = await emptySchool(talaan);
  for (const statement of [sql`delete from audit_log`, sql`update audit_log set reason = 'x'`]) {
    await expect(talaan.database.write(school.id, null, (db) => statement.execute(db))).rejects.toThrow(
      'append-only',
    );
  }
});

test('a migration’s backfill reaches every school', async () => {
  const school = await emptySchool(talaan);
  const folder = pathToFileURL(`${await mkdtemp(`${tmpdir()}/talaan-`)}/`);
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(migrationsFolder, folder, { recursive: true });
  await writeFile(new URL('999_backfill.sql', folder), `update users set name = 'Filled'`);
  await migrate(talaan.database.ownerPool, folder);
  expect(
    await talaan.database.read(school.id, (db) => db.selectFrom('users').select('name').execute()),
  ).toEqual([{ name: 'Filled' }]);
});

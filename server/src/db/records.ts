import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Saved } from '@talaan/core/api/records';
import { recordKinds } from '@talaan/core/audit/kinds';
import { sql, type Insertable, type Kysely, type Updateable } from 'kysely';
import pg from 'pg';

import { Refusal } from '../http/refusal';
import type { Db, Row, Tables } from './tables';

export type RecordName = { [Name in keyof Tables]: Row<Name> extends Saved ? Name : never }[keyof Tables];

export const FOREIGN_KEY_VIOLATION = '23503';

// Kysely can't type a query on a table that is a type parameter. The signatures below keep callers typed.
const untyped = (db: Db) => db as unknown as Kysely<Record<string, Record<string, unknown>>>;

/** Makes the school's other transactions on this topic wait until this one ends. */
export async function takeTurn(db: Db, topic: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(current_school() || ${topic}::text, 0))`.execute(
    db,
  );
}

async function findLocked<Name extends RecordName>(db: Db, table: Name, id: string) {
  const query = untyped(db).selectFrom<string>(table).selectAll().where('id', '=', id).forNoKeyUpdate();
  return (await query.executeTakeFirst()) as (Row<Name> & Saved) | undefined;
}

/** Holds a record until the transaction ends. With a version, refuses if someone has changed it since. */
export async function lockRecord<Name extends RecordName>(db: Db, table: Name, id: string, version?: number) {
  const current = await findLocked(db, table, id);
  if (!current) throw new Refusal(404, 'notFound');
  if (version !== undefined && version !== current.version)
    throw new Refusal(409, 'changedByOther', { current });
  return current;
}

/**
 * The row that an earlier sending of this create made, if any. Refuses if the two differ.
 * `filledIn` are the fields that the server fills in when they are left empty.
 */
export async function findRepeat<Name extends RecordName>(
  db: Db,
  table: Name,
  sent: { id?: string },
  filledIn: string[] = [],
) {
  if (!sent.id) return undefined;
  await takeTurn(db, sent.id);
  const current = await findLocked(db, table, sent.id);
  const given = Object.entries(sent).filter(([name, value]) => value !== null || !filledIn.includes(name));
  if (current && !isDeepStrictEqual({ ...current, ...Object.fromEntries(given) }, current)) {
    throw new Refusal(409, 'alreadySaved', { current });
  }
  return current;
}

export async function insertRecord<Name extends RecordName>(
  db: Db,
  table: Name,
  values: Insertable<Tables[Name]>,
) {
  const query = untyped(db).insertInto<string>(table).values(values).returningAll();
  return (await query.executeTakeFirstOrThrow()) as Row<Name>;
}

export async function updateRecord<Name extends RecordName>(
  db: Db,
  table: Name,
  id: string,
  values: Updateable<Tables[Name]>,
) {
  const query = untyped(db).updateTable<string>(table).set(values).where('id', '=', id).returningAll();
  return (await query.executeTakeFirstOrThrow()) as Row<Name>;
}

export function inUseBy(table: string): Refusal {
  const { name = table, confidential } = recordKinds[table] ?? {};
  // The office must not learn this way that a student has been to the clinic or the counselor.
  const dependents = confidential
    ? (['those of another desk', 'mga rekord ng ibang tanggapan'] as const)
    : name;
  return new Refusal(409, 'inUse', { values: { dependents } });
}

export async function deleteRecord(db: Db, table: RecordName, id: string): Promise<void> {
  try {
    await untyped(db)
      .deleteFrom<string>(table)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow();
  } catch (error) {
    const dependent =
      error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION && error.table;
    throw dependent ? inUseBy(dependent) : error;
  }
}

/** A version for a whole list: it changes when a record joins, leaves or changes. */
export function revisionOf(records: Saved[]): string {
  return hash(
    'sha1',
    records
      .map(({ id, version }) => id + version)
      .sort()
      .join(),
  );
}

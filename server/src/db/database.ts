import pg from 'pg';

import { SetupError } from '../settings';
import { lend } from './lend';
import { migrate, PLAIN_ROLE, preparePlainRole } from './migrate';
import type { Db } from './tables';

type Work<Result> = (db: Db) => Promise<Result>;

export interface Database {
  /** Runs outside a transaction, seeing one school's rows, or none with null. Queries sent together share a round trip. */
  read<Result>(schoolId: string | null, work: Work<Result>): Promise<Result>;
  /** The same in a transaction. The audit log names the actor; null is the operator. */
  write<Result>(schoolId: string | null, actorId: string | null, work: Work<Result>): Promise<Result>;
  /** For the job queue and LISTEN. It may skip row-level security, so it never touches a school's data. */
  ownerPool: pg.Pool;
  close(): Promise<void>;
}

// Dates stay as text, so that the server's time zone can't shift them.
const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

function poolOf(config: pg.PoolConfig): pg.Pool {
  // A lost connection also fails its queries, which report it, and the pool then replaces it.
  const ignore = () => {};
  return new pg.Pool({ connectionTimeoutMillis: 10_000, application_name: 'talaan', ...config })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
}

async function skipsRowSecurity(pool: pg.Pool): Promise<boolean> {
  const { rowCount } = await pool
    .query('select from pg_roles where rolname = current_user and (rolsuper or rolbypassrls)')
    .catch((error: NodeJS.ErrnoException) => {
      throw new SetupError(
        `Can’t connect to PostgreSQL (${error.message || error.code}): check DATABASE_URL.`,
      );
    });
  return rowCount === 1;
}

/** Connects and migrates. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const ownerPool = poolOf({ connectionString, max: 5 });
  const needsPlainRole = await skipsRowSecurity(ownerPool);
  await migrate(ownerPool);
  if (needsPlainRole) await preparePlainRole(ownerPool);

  const pool = poolOf({
    connectionString,
    types,
    pipeline: true,
    idleTimeoutMillis: 300_000,
    onConnect: (client) =>
      client.query(
        `set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off; ${needsPlainRole ? `set role ${PLAIN_ROLE}` : ''}`,
      ),
  });
  const schoolOf = new WeakMap<pg.ClientBase, string | null>();

  async function enterSchool(client: pg.ClientBase, schoolId: string | null) {
    if (schoolOf.get(client) === schoolId) return;
    schoolOf.delete(client);
    await client.query({ name: 'school', text: `select set_config('app.school_id', $1, false)` }, [
      schoolId ?? '',
    ]);
    schoolOf.set(client, schoolId);
  }

  return {
    ownerPool,

    async read(schoolId, work) {
      const client = await pool.connect();
      // The school is set in the round trip of the first query, and nothing is returned unless it took.
      const [entered, worked] = await Promise.allSettled([enterSchool(client, schoolId), lend(client, work)]);
      client.release();
      if (entered.status === 'rejected') throw entered.reason;
      if (worked.status === 'rejected') throw worked.reason;
      return worked.value;
    },

    async write(schoolId, actorId, work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await Promise.all([
          enterSchool(client, schoolId),
          client.query('begin'),
          client.query({ name: 'actor', text: `select set_config('app.actor_id', $1, true)` }, [
            actorId ?? '',
          ]),
        ]);
        const result = await lend(client, work);
        const { command } = await client.query('commit');
        if (command !== 'COMMIT') throw new Error('A failed statement was ignored, so nothing was saved');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },

    async close() {
      await Promise.all([pool.end(), ownerPool.end()]);
    },
  };
}

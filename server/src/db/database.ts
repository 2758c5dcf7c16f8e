import pg from 'pg';

import { Refusal } from '../http/refusal';
import { causeOf, SetupError } from '../settings';
import { BatchingSocket } from './batchingSocket';
import { lend } from './lend';
import { PLAIN_ROLE, prepareDatabase } from './migrate';
import type { Db } from './tables';

type Work<Result> = (db: Db) => Promise<Result>;

export interface Database {
  /** Runs outside a transaction, seeing one school's rows, or none with null. Queries sent together run in order, in one round trip. */
  read<Result>(schoolId: string | null, work: Work<Result>): Promise<Result>;
  /**
   * The same in a transaction. The audit log names the actor; null is the operator.
   * After a deadlock `work` runs again, so it must change nothing outside the database.
   */
  write<Result>(schoolId: string | null, actorId: string | null, work: Work<Result>): Promise<Result>;
  /** For the job queue and LISTEN. It may skip row-level security, so it never touches a school's data. */
  ownerPool: pg.Pool;
  close(): Promise<void>;
}

/** PostgreSQL is out of reach or too busy. The same request may work in a moment. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

const DEADLOCK = '40P01';
const MOST_TRIES = 3;
/** Frees a connection, and its locks, when the network drops it without a word. */
const SILENCE_TIMEOUT = 180_000;

// Dates stay as text, so that the server's time zone can't shift them.
const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

function poolOf(config: pg.PoolConfig): pg.Pool {
  // A lost connection also fails its queries, which report it, and the pool then replaces it.
  const ignore = () => {};
  return new pg.Pool({
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    application_name: 'talaan',
    ...config,
  })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
}

async function skipsRowSecurity(pool: pg.Pool): Promise<boolean> {
  try {
    const { rowCount } = await pool.query(
      'select from pg_roles where rolname = current_user and (rolsuper or rolbypassrls)',
    );
    return rowCount === 1;
  } catch (error) {
    throw new SetupError(`Can’t connect to PostgreSQL (${causeOf(error)}): check DATABASE_URL.`);
  }
}

/** Gives the error to throw. Whether one more statement works tells a lost connection from any other failure. */
async function releaseAfter(
  error: unknown,
  client: pg.PoolClient,
  statement: string | null,
): Promise<unknown> {
  try {
    if (statement) await client.query(statement);
  } catch {
    client.release(true);
    return new DatabaseUnavailable(error);
  }
  client.release();
  return error;
}

/** Connects and migrates. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const ownerPool = poolOf({ connectionString, max: 5 });
  const needsPlainRole = await skipsRowSecurity(ownerPool);
  await prepareDatabase(ownerPool, needsPlainRole);

  const pool = poolOf({
    connectionString,
    types,
    pipeline: true,
    stream: () => new BatchingSocket(),
    idleTimeoutMillis: 300_000,
    query_timeout: SILENCE_TIMEOUT,
    onConnect: (client) =>
      client.query(
        `set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off;
        set idle_in_transaction_session_timeout = ${SILENCE_TIMEOUT}; ${needsPlainRole ? `set role ${PLAIN_ROLE}` : ''}`,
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

  function connect() {
    return pool.connect().catch((cause) => Promise.reject(new DatabaseUnavailable(cause)));
  }

  return {
    ownerPool,

    async read(schoolId, work) {
      const client = await connect();
      // The school is set in the round trip of the first query, and nothing is returned unless it took.
      const [entered, worked] = await Promise.allSettled([enterSchool(client, schoolId), lend(client, work)]);
      if (entered.status === 'rejected') throw await releaseAfter(entered.reason, client, 'select');
      if (worked.status === 'rejected')
        throw await releaseAfter(worked.reason, client, worked.reason instanceof Refusal ? null : 'select');
      client.release();
      return worked.value;
    },

    async write(schoolId, actorId, work) {
      for (let tries = 1; ; tries++) {
        const client = await connect();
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
          client.release();
          return result;
        } catch (error) {
          const failure = await releaseAfter(error, client, 'rollback');
          if (!(failure instanceof pg.DatabaseError && failure.code === DEADLOCK)) throw failure;
          if (tries === MOST_TRIES) throw new DatabaseUnavailable(failure);
        }
      }
    },

    async close() {
      await Promise.all([pool.end(), ownerPool.end()]);
    },
  };
}

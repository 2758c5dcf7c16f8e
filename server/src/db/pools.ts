import pg from 'pg';

import { causeOf, SetupError } from '../settings';
import { BatchingSocket } from './batchingSocket';
import { PLAIN_ROLE, prepareDatabase } from './migrate';

/** Frees a connection, and its locks, when the network drops it without a word. */
const SILENCE_TIMEOUT = 180_000;

// Dates stay as text, so that the server's time zone can't shift them.
const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

// The default page cost is a spinning disk's. With it, PostgreSQL scans a small school's payments for each student.
const sessionSettings = `set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off; set random_page_cost = 1.1;
  set idle_in_transaction_session_timeout = ${SILENCE_TIMEOUT};`;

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

/** Connects and migrates. Row-level security holds every connection of `pool`. */
export async function openPools(connectionString: string) {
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
    onConnect: (client) => client.query(sessionSettings + (needsPlainRole ? `set role ${PLAIN_ROLE}` : '')),
  });
  return { pool, ownerPool };
}

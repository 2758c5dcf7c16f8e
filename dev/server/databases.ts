import { randomBytes } from 'node:crypto';

import { databaseUrlOrLocal, SetupError } from '@talaan/server/settings';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

function withDatabaseName(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Runs one statement as the user that the address names, with no school set. */
export async function queryOnce(url: string, statement: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect().catch(async (cause: NodeJS.ErrnoException) => {
    await client.end();
    const advice =
      'set DATABASE_URL to a server where you may create databases, as in postgres://user:password@localhost/talaan';
    throw new SetupError(`Can’t connect to PostgreSQL (${cause.message || cause.code}): ${advice}.`, {
      cause,
    });
  });
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabase(url: string, name: string): Promise<void> {
  await queryOnce(withDatabaseName(url, 'postgres'), `create database ${pg.escapeIdentifier(name)}`).catch(
    (error) => {
      if (!(error instanceof pg.DatabaseError)) throw error;
      throw new SetupError(`Can’t create a database (${error.message}): set DATABASE_URL to a user who may.`);
    },
  );
}

/** Only a superuser can force an autovacuum worker out, but a plain drop cancels one by itself. */
function dropDatabase(url: string, name: string) {
  return queryOnce(url, `drop database ${name} with (force)`).catch(() =>
    queryOnce(url, `drop database ${name}`),
  );
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await queryOnce(url, 'select').catch((error: Error) => {
    if (!(error.cause instanceof pg.DatabaseError && error.cause.code === NO_SUCH_DATABASE)) throw error;
    return createDatabase(url, new pg.Client(url).database ?? '');
  });
}

/** An empty database of its own for a test file or a benchmark. */
export async function createScratchDatabase(purpose: string) {
  const serverUrl = databaseUrlOrLocal();
  const name = `talaan_${purpose}_${randomBytes(5).toString('hex')}`;
  await createDatabase(serverUrl, name);
  return {
    name,
    url: withDatabaseName(serverUrl, name),
    drop: () => dropDatabase(withDatabaseName(serverUrl, 'postgres'), name),
  };
}

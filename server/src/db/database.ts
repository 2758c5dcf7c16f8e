import DataLoader from 'dataloader';
import pg from 'pg';

import { Refusal } from '../http/refusal';
import { enterSchool, lend } from './lend';
import { openPools } from './pools';
import type { Db } from './tables';

type Work<Result> = (db: Db) => Promise<Result>;
type Read = [schoolId: string | null, work: Work<unknown>];

export interface Database {
  /** Runs outside a transaction, seeing one school's rows, or none with null. Queries sent together run in order, in one round trip. */
  read<Result>(schoolId: string | null, work: Work<Result>): Promise<Result>;
  /** The same for a millisecond's work. Those that come together share a connection and its round trips, and end together. */
  readBriefly: Database['read'];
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
/** More would save Node little, and leave PostgreSQL's other cores idle. */
const READS_PER_CONNECTION = 8;

/** Whether one more statement works tells a lost connection from any other failure. */
async function releaseAfter(error: unknown, client: pg.PoolClient, statement: string): Promise<void> {
  try {
    await client.query(statement);
  } catch {
    client.release(true);
    throw new DatabaseUnavailable(error);
  }
  client.release();
}

function resultOf<Result>(outcome: PromiseSettledResult<unknown>): Result {
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value as Result;
}

/** Connects and migrates. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const { pool, ownerPool } = await openPools(connectionString);
  const connect = () => pool.connect().catch((cause) => Promise.reject(new DatabaseUnavailable(cause)));

  async function readTogether(reads: readonly Read[]) {
    const client = await connect();
    const outcomes = await Promise.allSettled(reads.map((read) => lend(client, ...read)));
    const errors = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? outcome.reason : []));
    const failure = errors.find((error) => !(error instanceof Refusal));
    if (failure) await releaseAfter(failure, client, 'select');
    else client.release();
    return outcomes;
  }

  const briefReads = new DataLoader(readTogether, {
    cache: false,
    maxBatchSize: READS_PER_CONNECTION,
    // By then Node has read every request that was waiting.
    batchScheduleFn: setImmediate,
  });

  return {
    ownerPool,
    read: async (...read) => resultOf((await readTogether([read]))[0]!),
    readBriefly: async (...read) => resultOf(await briefReads.load(read)),

    async write(schoolId, actorId, work) {
      for (let tries = 1; ; tries++) {
        const client = await connect();
        try {
          await Promise.all([
            // Before the transaction, since a rollback would undo it.
            enterSchool(client, schoolId),
            client.query('begin'),
            client.query({ name: 'actor', text: `select set_config('app.actor_id', $1, true)` }, [
              actorId ?? '',
            ]),
          ]);
          const result = await lend(client, schoolId, work);
          const { command } = await client.query('commit');
          if (command !== 'COMMIT') throw new Error('A failed statement was ignored, so nothing was saved');
          client.release();
          return result;
        } catch (error) {
          await releaseAfter(error, client, 'rollback');
          if (!(error instanceof pg.DatabaseError && error.code === DEADLOCK)) throw error;
          if (tries === MOST_TRIES) throw new DatabaseUnavailable(error);
        }
      }
    },

    async close() {
      await Promise.all([pool.end(), ownerPool.end()]);
    },
  };
}

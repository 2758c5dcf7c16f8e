import {
  CamelCasePlugin,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';

import type { Db } from './tables';

const IN_FAILED_TRANSACTION = '25P02';

/** Kysely's own driver neither names statements nor lets one connection pipeline them. */
class LentClient extends DummyDriver implements DatabaseConnection {
  client?: pg.ClientBase;
  private failure?: unknown;

  override async acquireConnection() {
    return this;
  }

  async executeQuery<Result>(query: CompiledQuery & { name?: string }): Promise<QueryResult<Result>> {
    if (!this.client) throw new Error('A query came after its request had ended');
    try {
      const result = await this.client.query({
        name: query.name,
        text: query.sql,
        values: [...query.parameters],
      });
      return { rows: result.rows, numAffectedRows: BigInt(result.rowCount ?? 0) };
    } catch (error) {
      // Queries sent behind a failed one fail too, and any of them may be the first that the caller sees.
      if ((error as pg.DatabaseError).code !== IN_FAILED_TRANSACTION) this.failure = error;
      throw this.failure ?? error;
    }
  }

  streamQuery(): never {
    throw new Error('A pipelined connection has no cursors');
  }
}

const adapter = new PostgresAdapter();
const compiler = new PostgresQueryCompiler();
const plugins = [new CamelCasePlugin()];

/** Lets `work` use the client until it settles. A straggling query can't then run as the next school. */
export async function lend<Result>(
  client: pg.ClientBase,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const driver = new LentClient();
  driver.client = client;
  const db: Db = new Kysely({
    plugins,
    dialect: {
      createDriver: () => driver,
      createAdapter: () => adapter,
      createQueryCompiler: () => compiler,
      createIntrospector: (any) => new PostgresIntrospector(any),
    },
  });
  try {
    return await work(db);
  } finally {
    driver.client = undefined;
  }
}

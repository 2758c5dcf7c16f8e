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

const lastEntered = new WeakMap<pg.ClientBase, { schoolId: string | null; entered: Promise<unknown> }>();

/** Sets the school of the statements that are sent next. Their results may be used only if this succeeds. */
export function enterSchool(client: pg.ClientBase, schoolId: string | null): Promise<unknown> {
  const last = lastEntered.get(client);
  if (last?.schoolId === schoolId) return last.entered;

  const text = `select set_config('app.school_id', $1, false)`;
  const entered = client.query({ name: 'school', text }, [schoolId ?? '']);
  lastEntered.set(client, { schoolId, entered });
  entered.catch(() => lastEntered.delete(client));
  return entered;
}

/** Kysely's own driver neither names statements nor lets one connection pipeline them. */
class LentClient extends DummyDriver implements DatabaseConnection {
  private failure?: unknown;

  constructor(
    public client: pg.ClientBase | undefined,
    private readonly schoolId: string | null,
  ) {
    super();
  }

  override async acquireConnection() {
    return this;
  }

  async executeQuery<Result>(query: CompiledQuery & { name?: string }): Promise<QueryResult<Result>> {
    if (!this.client) throw new Error('A query came after its request had ended');
    try {
      const [, result] = await Promise.all([
        enterSchool(this.client, this.schoolId),
        this.client.query({ name: query.name, text: query.sql }, [...query.parameters]),
      ]);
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

/** Lets `work` use the client until it settles. Each of its statements sees its school, whoever else has the client. */
export async function lend<Result>(
  client: pg.ClientBase,
  schoolId: string | null,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const driver = new LentClient(client, schoolId);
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

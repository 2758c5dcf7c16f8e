import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';

import type { Db } from './tables';

class Slot {
  constructor(readonly name: PropertyKey) {}
}

export type Arg<Args> = <Name extends keyof Args>(name: Name) => RawBuilder<NonNullable<Args[Name]>>;

let statementCount = 0;

/**
 * For queries on a hot path: built once in Node, and planned once per connection.
 * `prepared<{ id: string }>()((db, arg) => db.selectFrom('students').where('id', '=', arg('id')).selectAll())`
 */
export function prepared<Args>() {
  return <Result>(build: (db: Db, arg: Arg<Args>) => Compilable<Result> | RawBuilder<Result>) => {
    const name = `prepared_${++statementCount}`;
    let compiled: CompiledQuery<Result> | undefined;

    return async (db: Db, args: Args): Promise<Result[]> => {
      compiled ??= build(db, (argName) => sql`${new Slot(argName)}`).compile(db);
      const parameters = compiled.parameters.map((value) =>
        value instanceof Slot ? args[value.name as keyof Args] : value,
      );
      const statement = { ...compiled, name, parameters };
      return (await db.executeQuery<Result>(statement)).rows;
    };
  };
}

import type { Compilable, CompiledQuery, Kysely, RawBuilder } from 'kysely';
import { sql } from 'kysely';
import type { Connection } from './database.ts';
import type { ServerTables } from './tables.ts';

class Placeholder {
  readonly key: PropertyKey;

  constructor(key: PropertyKey) {
    this.key = key;
  }
}

type Bind<Parameters> = <Key extends keyof Parameters>(key: Key) => RawBuilder<Parameters[Key]>;

export type Statement<Parameters, Row> = (
  connection: Connection,
  parameters: Parameters,
) => Promise<Row[]>;

/** Compiles a query once per dialect. On hot paths, building a query costs more than running it. */
export function defineStatement<Parameters, Row = unknown>(
  buildQuery: (db: Kysely<ServerTables>, bind: Bind<Parameters>) => Compilable<Row>,
): Statement<Parameters, Row> {
  const queryByDialect = new Map<string, CompiledQuery>();
  return (connection, parameters) => {
    let query = queryByDialect.get(connection.dialectName);
    if (!query) {
      query = buildQuery(connection.db, (key) => sql`${new Placeholder(key)}`).compile();
      queryByDialect.set(connection.dialectName, query);
    }
    const values = query.parameters.map((value) =>
      value instanceof Placeholder ? parameters[value.key as keyof Parameters] : value,
    );
    return connection.execute(query.sql, values) as Promise<Row[]>;
  };
}

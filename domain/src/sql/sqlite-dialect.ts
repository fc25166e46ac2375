import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqlRow } from './rows.ts';

export type ExecuteSql = (sql: string, parameters: readonly unknown[]) => Promise<SqlRow[]>;

function rejectUnsupported(): never {
  throw new Error('This dialect runs single statements; transactions and streams are unsupported');
}

/** The owner of `execute` manages transactions. */
export function createStatementDriver(execute: ExecuteSql): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>(query: CompiledQuery): Promise<QueryResult<Row>> => ({
      rows: (await execute(query.sql, query.parameters)) as Row[],
    }),
    streamQuery: rejectUnsupported,
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
    beginTransaction: rejectUnsupported,
    commitTransaction: rejectUnsupported,
    rollbackTransaction: rejectUnsupported,
  };
}

/** A Kysely dialect over any SQLite binding. */
export function createSqliteDialect(execute: ExecuteSql): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createStatementDriver(execute),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

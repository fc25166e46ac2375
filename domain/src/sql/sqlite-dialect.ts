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

/** Kysely would otherwise hold each statement back until the previous one's rows have arrived. */
class PipelinedSqliteAdapter extends SqliteAdapter {
  override get supportsMultipleConnections(): boolean {
    return true;
  }
}

/** A Kysely dialect over any SQLite binding. `execute` must run its calls in order. */
export function createSqliteDialect(execute: ExecuteSql): Dialect {
  return {
    createAdapter: () => new PipelinedSqliteAdapter(),
    createDriver: () => createStatementDriver(execute),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

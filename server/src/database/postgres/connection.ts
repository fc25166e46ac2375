import { decodeRows, type SqlRow } from '@crm/domain/sql/rows';
import { createStatementDriver, type ExecuteSql } from '@crm/domain/sql/sqlite-dialect';
import { type Dialect, Kysely, PostgresAdapter, PostgresQueryCompiler } from 'kysely';
import { DatabaseError, Pool, type PoolClient, TypeOverrides, types } from 'pg';
import { type Connection, DatabaseUnavailableError } from '../database.ts';
import { createIntrospector } from './introspector.ts';

/** For a request's first statement, which is how an unresponsive server is noticed. */
export const SHORT_TIMEOUT_MS = 4000;
export const STATEMENT_TIMEOUT_MS = 60_000;
export const NO_TIMEOUT = 0;
export const LOCK_TIMEOUT_MS = 2000;

// SQLSTATE: connection, read-only, idle timeout, authorisation, missing database, deadlock,
// resources, lock, shutdown and I/O errors.
const UNAVAILABLE_STATE_PATTERN = /^(08|25006|25P03|28|3D|40|53|55|57|58)/;

/** Every error that the server itself did not send is a network failure or a timeout. */
function rethrowError(error: unknown): never {
  const isUnavailable =
    !(error instanceof DatabaseError) || UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  throw isUnavailable ? new DatabaseUnavailableError(error) : error;
}

export function createPool(databaseUrl: string, maxConnections: number): Pool {
  const numberTypes = new TypeOverrides();
  numberTypes.setTypeParser(types.builtins.INT8, Number);
  numberTypes.setTypeParser(types.builtins.NUMERIC, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    types: numberTypes,
    connectionTimeoutMillis: SHORT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // A broken connection rejects its query and leaves the pool. Its event needs only a listener.
  return pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
}

export function createExecutor(client: Pool | PoolClient, timeoutMs: number): ExecuteSql {
  return async (text, parameters) => {
    const query = { text, values: [...parameters], query_timeout: timeoutMs };
    const { rows } = await client.query<SqlRow>(query).catch(rethrowError);
    return decodeRows(rows);
  };
}

export function createConnection(execute: ExecuteSql): Connection {
  const dialect: Dialect = {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => createStatementDriver(execute),
    createIntrospector: () => createIntrospector(execute),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  };
  return { dialectName: 'postgres', db: new Kysely({ dialect }), execute };
}

export async function runPoolTransaction<Result>(
  pool: Pool,
  statementTimeoutMs: number,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowError);
  const executeQuickly = createExecutor(client, SHORT_TIMEOUT_MS);
  const execute = createExecutor(client, statementTimeoutMs);
  let hasEnded = false;
  try {
    await executeQuickly('begin', []);
    const result = await work(createConnection(execute));
    await execute('commit', []);
    hasEnded = true;
    return result;
  } catch (error) {
    if (error instanceof DatabaseUnavailableError) throw error;
    await executeQuickly('rollback', []);
    hasEnded = true;
    throw error;
  } finally {
    // Destroying the connection rolls back a transaction that has not ended.
    client.release(!hasEnded);
  }
}

/** A transaction without timeouts on a connection of its own, for migrations and backups. */
export async function runMaintenanceTransaction<Result>(
  databaseUrl: string,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, 1);
  return runPoolTransaction(pool, NO_TIMEOUT, async (connection) => {
    for (const name of ['lock', 'statement', 'idle_in_transaction_session']) {
      await connection.execute(`set local ${name}_timeout = ${NO_TIMEOUT}`, []);
    }
    return work(connection);
  }).finally(() => pool.end());
}

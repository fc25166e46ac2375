import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { setImmediate } from 'node:timers/promises';
import { decodeRows, type SqlRow, toSqliteValue } from '@crm/domain/sql/rows';
import { createSqliteDialect } from '@crm/domain/sql/sqlite-dialect';
import { Kysely } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Connection, DatabaseUnavailableError } from '../database.ts';
import { ReusableQueryCompiler } from './query-compiler.ts';

// node:sqlite waits for a lock synchronously, so the timeout blocks every other request too.
const BUSY_TIMEOUT_MS = 100;
const MAX_CACHED_STATEMENTS = 500;
const MAX_BLOCKED_MS = 20;

// SQLITE_BUSY, LOCKED, NOMEM, READONLY, IOERR, CORRUPT, FULL, CANTOPEN, PROTOCOL and NOTADB.
const UNAVAILABLE_RESULT_CODES = new Set([5, 6, 7, 8, 10, 11, 13, 14, 15, 26]);

export interface SqliteConnection extends Connection {
  handle: DatabaseSync;
}

interface PreparedStatement {
  statement: StatementSync;
  columnNames: string[];
  /** Copying it keeps a wide row out of V8's slow dictionary mode. */
  emptyRow: SqlRow;
}

function isUnavailable(error: unknown): boolean {
  if (!(error instanceof Error && 'errcode' in error)) return false;
  const primaryResultCode = Number(error.errcode) & 0xff;
  return UNAVAILABLE_RESULT_CODES.has(primaryResultCode);
}

function prepareStatement(handle: DatabaseSync, sql: string): PreparedStatement {
  const statement = handle.prepare(sql);
  // Objects built here are faster to create and serialise than the ones node:sqlite returns.
  statement.setReturnArrays(true);
  const columnNames = statement.columns().map((column) => column.name);
  const emptyRow = Object.fromEntries(columnNames.map((name) => [name, null]));
  return { statement, columnNames, emptyRow };
}

function runStatement(
  { statement, columnNames, emptyRow }: PreparedStatement,
  parameters: readonly unknown[],
): SqlRow[] {
  return statement.all(...parameters.map(toSqliteValue)).map((values) => {
    const row = { ...emptyRow };
    columnNames.forEach((name, index) => {
      row[name] = values[index];
    });
    return row;
  });
}

export function openSqliteConnection(
  filePath: string,
  options: { readOnly: boolean },
): SqliteConnection {
  const handle = new DatabaseSync(filePath, { ...options, timeout: BUSY_TIMEOUT_MS });
  const statements = new LRUCache<string, PreparedStatement>({
    max: MAX_CACHED_STATEMENTS,
    memoMethod: (sql): PreparedStatement => prepareStatement(handle, sql),
  });

  let blockedMs = 0;

  async function execute(sql: string, parameters: readonly unknown[]): Promise<SqlRow[]> {
    const startTime = performance.now();
    try {
      return decodeRows(runStatement(statements.memo(sql), parameters));
    } catch (error) {
      throw !handle.isOpen || isUnavailable(error) ? new DatabaseUnavailableError(error) : error;
    } finally {
      blockedMs += performance.now() - startTime;
      // A long transaction lets the event loop answer reads between its statements.
      if (blockedMs > MAX_BLOCKED_MS && !options.readOnly) {
        blockedMs = 0;
        await setImmediate();
      }
    }
  }

  return {
    dialectName: 'sqlite',
    db: new Kysely({
      dialect: {
        ...createSqliteDialect(execute),
        createQueryCompiler: () => new ReusableQueryCompiler(),
      },
    }),
    execute,
    handle,
  };
}

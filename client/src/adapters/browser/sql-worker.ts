// Bundled by scripts/build-web-assets.mts, because SQLite's OPFS storage works only in a worker.
import type { SqlRow } from '@crm/domain/sql/rows';
import initializeSqlite, {
  type Database,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type { SqlCommand, SqlRequest, SqlResponse, SqlStorage } from './sql-messages.ts';

const OPEN_ATTEMPT_COUNT = 20;
const OPEN_RETRY_DELAY_MS = 250;
/** An upper bound. It holds the indexes that a search or a sync page of a large workspace touches. */
const PAGE_CACHE_KIB = 64 * 1024;
/** A tab never closes the database, so each start reads the whole write-ahead log. This is 4 MB. */
const MAX_LOG_PAGE_COUNT = 128;

/** Resolves once the previous owner's worker has ended. This worker holds the lock until it ends. */
function acquireFileLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('copy-file', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

/** The browser may close a terminated worker's files slightly after it releases its locks. */
async function openFilePool(sqlite: Sqlite3Static): Promise<SAHPoolUtil> {
  const options = { preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
  await acquireFileLock();
  for (let attempt = 1; ; attempt++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(options);
    } catch (error) {
      if (attempt === OPEN_ATTEMPT_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, OPEN_RETRY_DELAY_MS));
    }
  }
}

async function openDatabase(storage: SqlStorage): Promise<Database> {
  const sqlite = await initializeSqlite();
  if (storage === 'memory') return new sqlite.oo1.DB(':memory:');
  const pool = await openFilePool(sqlite);
  const database = new pool.OpfsSAHPoolDb('/copy.sqlite');
  // This storage has no shared memory, so nothing may read the file before `locking_mode` is set.
  database.exec(`
    pragma page_size = 32768;
    pragma locking_mode = exclusive;
    pragma journal_mode = wal;
    pragma synchronous = normal;
    pragma cache_size = -${PAGE_CACHE_KIB};
    pragma wal_autocheckpoint = ${MAX_LOG_PAGE_COUNT};
  `);
  return database;
}

const openedDatabase = openDatabase(self.name as SqlStorage);
// Raises the worker's `error` event, so that the next request starts a new worker.
openedDatabase.catch(reportError);

function runCommand(database: Database, command: SqlCommand): SqlRow[] {
  if ('query' in command)
    return database.selectObjects(command.query.sql, command.query.parameters);
  database.transaction(() => {
    for (const { sql, parameters } of command.transaction) database.exec({ sql, bind: parameters });
  });
  return [];
}

async function answerRequest(request: SqlRequest): Promise<SqlResponse> {
  try {
    return { id: request.id, rows: runCommand(await openedDatabase, request) };
  } catch (error) {
    return { id: request.id, error: String(error) };
  }
}

self.addEventListener('message', (event: MessageEvent<SqlRequest>) => {
  void answerRequest(event.data).then((response) => self.postMessage(response));
});

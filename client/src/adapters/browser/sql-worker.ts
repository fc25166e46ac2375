// Bundled by scripts/build-web-assets.ts, because SQLite's OPFS storage works only in a worker.
import type { SqlRow } from '@crm/domain/sql/rows';
import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlCommand, SqlRequest, SqlResponse } from './sql-messages.ts';

async function openDatabase(): Promise<Database> {
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ preserveOnInitFailure: true });
  const database = new pool.OpfsSAHPoolDb('/copy.sqlite');
  database.exec(`
    pragma page_size = 32768;
    pragma locking_mode = exclusive;
    pragma journal_mode = wal;
    pragma synchronous = normal;
  `);
  return database;
}

const openedDatabase = openDatabase();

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

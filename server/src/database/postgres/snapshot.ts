// A backup is a SQLite file on either engine, so it needs no pg_dump and restores to either.
import { DatabaseSync } from 'node:sqlite';
import type { SqlRow } from '@crm/domain/sql/rows';
import { OperatorError } from '../../operator-error.ts';
import type { Connection } from '../database.ts';
import {
  applyMigrations,
  createMigrationsTable,
  listAppliedMigrations,
  migrateToLatest,
} from '../migrate.ts';
import type { SnapshotWork } from '../snapshot.ts';
import { openSqliteConnection } from '../sqlite/connection.ts';
import type { ServerTables } from '../tables.ts';
import { runMaintenanceTransaction } from './connection.ts';

const ROWS_PER_STATEMENT = 500;

/** Rows are transferred as JSON, so that their values are copied as stored instead of being decoded. */
async function exportTable(
  source: Connection,
  target: Connection,
  table: keyof ServerTables,
): Promise<void> {
  await target.db.deleteFrom(table).execute();
  await source.execute(
    `declare exported cursor for select to_json(t) as "storedRow" from "${table}" t`,
    [],
  );
  for (;;) {
    const rows = await source.execute(`fetch ${ROWS_PER_STATEMENT} from exported`, []);
    if (rows.length === 0) break;
    await target.db
      .insertInto(table)
      .values(rows.map((row) => row.storedRow as SqlRow))
      .execute();
  }
  await source.execute('close exported', []);
}

async function exportDatabase(source: Connection, filePath: string): Promise<void> {
  const target = openSqliteConnection(filePath, { readOnly: false });
  using handle = target.handle;
  handle.exec('begin');
  await createMigrationsTable(target.db);
  await applyMigrations(target.db, await listAppliedMigrations(source.db));
  for (const { name } of await target.db.introspection.getTables()) {
    await exportTable(source, target, name as keyof ServerTables);
  }
  handle.exec('commit');
}

export function readPostgresSnapshot<Result>(
  databaseUrl: string,
  work: SnapshotWork<Result>,
): Promise<Result> {
  return runMaintenanceTransaction(databaseUrl, async (source) => {
    await source.execute('set transaction isolation level repeatable read, read only', []);
    return work({ db: source.db, saveAsSqliteFile: (path) => exportDatabase(source, path) });
  });
}

async function importTable(source: DatabaseSync, target: Connection, table: string): Promise<void> {
  await target.execute(`delete from "${table}"`, []);
  const selectPage = source.prepare(
    `select rowid, * from "${table}" where rowid > ? order by rowid limit ${ROWS_PER_STATEMENT}`,
  );
  let rows = selectPage.all(0);
  while (rows.length > 0) {
    await target.execute(
      `insert into "${table}" select * from json_populate_recordset(null::"${table}", $1)`,
      [JSON.stringify(rows)],
    );
    rows = selectPage.all(Number(rows.at(-1)?.rowid));
  }
  await target.execute(`analyze "${table}"`, []);
}

/** The SQLite file at `filePath` must have the latest schema. */
export async function importSqliteFile(databaseUrl: string, filePath: string): Promise<void> {
  using source = new DatabaseSync(filePath, { readOnly: true });
  await runMaintenanceTransaction(databaseUrl, async (target) => {
    if ((await target.db.introspection.getTables()).length > 0) {
      throw new OperatorError(
        'The database at DATABASE_URL has tables, so restore into a new one.',
      );
    }
    await migrateToLatest(target.db);
    for (const { name } of await target.db.introspection.getTables()) {
      await importTable(source, target, name);
    }
  });
}

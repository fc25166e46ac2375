import { join } from 'node:path';
import { backup } from 'node:sqlite';
import type { SnapshotWork } from '../snapshot.ts';
import { openSqliteConnection } from './connection.ts';
import { SQLITE_FILE_NAME } from './open-database.ts';

export async function readSqliteSnapshot<Result>(
  dataDirectory: string,
  work: SnapshotWork<Result>,
): Promise<Result> {
  const source = openSqliteConnection(join(dataDirectory, SQLITE_FILE_NAME), { readOnly: true });
  using handle = source.handle;
  // `backup` copies what the connection's open read transaction sees.
  handle.exec('begin');
  return await work({ db: source.db, saveAsSqliteFile: (filePath) => backup(handle, filePath) });
}

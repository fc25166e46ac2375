import { existsSync } from 'node:fs';
import { cp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { FILES_DIRECTORY_NAME } from '../config/data-directory.ts';
import type { DatabaseLocation } from '../database/open-database.ts';
import { markWorkspacesRestored } from '../database/restore-marker.ts';
import { openSqliteDatabase, SQLITE_FILE_NAME } from '../database/sqlite/open-database.ts';
import { OperatorError } from '../operator-error.ts';
import { copyIntoDirectory, fillEmptyDirectory } from './directories.ts';

/** Migrates, verifies and marks the SQLite file in `directory`. */
async function prepareDatabase(directory: string, now: Date): Promise<void> {
  const database = await openSqliteDatabase(directory);
  try {
    const [check] = await database.reader.execute('pragma quick_check', []);
    if (check?.quick_check !== 'ok') throw new OperatorError("The backup's database is damaged.");
    await database.runTransaction((connection) => markWorkspacesRestored(connection, now));
  } finally {
    await database.close();
  }
}

export async function restoreBackup(
  { dataDirectory, databaseUrl }: DatabaseLocation,
  backupDirectory: string,
  now: Date,
): Promise<void> {
  if (!existsSync(join(backupDirectory, SQLITE_FILE_NAME))) {
    throw new OperatorError(`The directory ${backupDirectory} does not hold a complete backup.`);
  }
  await fillEmptyDirectory(dataDirectory, async () => {
    const stagingDirectory = join(dataDirectory, 'restoring');
    await copyIntoDirectory(backupDirectory, stagingDirectory, SQLITE_FILE_NAME);
    await prepareDatabase(stagingDirectory, now);

    const filesDirectory = join(backupDirectory, FILES_DIRECTORY_NAME);
    if (existsSync(filesDirectory)) {
      await cp(filesDirectory, join(dataDirectory, FILES_DIRECTORY_NAME), { recursive: true });
    }

    const stagedPath = join(stagingDirectory, SQLITE_FILE_NAME);
    if (databaseUrl) {
      const { importSqliteFile } = await import('../database/postgres/snapshot.ts');
      await importSqliteFile(databaseUrl, stagedPath);
    } else {
      await rename(stagedPath, join(dataDirectory, SQLITE_FILE_NAME));
    }
    await rm(stagingDirectory, { recursive: true });
  });
}

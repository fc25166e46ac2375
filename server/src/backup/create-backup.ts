import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { FILES_DIRECTORY_NAME } from '../config/data-directory.ts';
import { assertKnownMigrations } from '../database/migrate.ts';
import type { DatabaseLocation } from '../database/open-database.ts';
import type { Snapshot, SnapshotWork } from '../database/snapshot.ts';
import { SQLITE_FILE_NAME } from '../database/sqlite/open-database.ts';
import { readSqliteSnapshot } from '../database/sqlite/snapshot.ts';
import { describeCause, OperatorError } from '../operator-error.ts';
import { copyIntoDirectory, fillEmptyDirectory } from './directories.ts';

const MAX_SNAPSHOT_COUNT = 1000;

async function readSnapshot<Result>(
  { databaseUrl, dataDirectory }: DatabaseLocation,
  work: SnapshotWork<Result>,
): Promise<Result> {
  if (!databaseUrl) return readSqliteSnapshot(dataDirectory, work);
  const { readPostgresSnapshot } = await import('../database/postgres/snapshot.ts');
  return readPostgresSnapshot(databaseUrl, work);
}

/** The paths are relative to the data directory. */
async function listRequiredPaths({ db }: Snapshot): Promise<Set<string>> {
  const blobs = await db
    .selectFrom('blobs')
    .select(['workspaceId', 'blobKey'])
    .where('status', 'in', ['uploaded', 'attached'])
    .execute();
  return new Set(blobs.map((blob) => join(FILES_DIRECTORY_NAME, blob.workspaceId, blob.blobKey)));
}

/** Returns the paths that do not exist. */
async function copyFiles(source: string, target: string, paths: Set<string>): Promise<Set<string>> {
  const missingPaths = new Set<string>();
  for (const path of paths) {
    await copyIntoDirectory(source, target, path).catch((error: unknown) => {
      if (describeCause(error) !== 'ENOENT') throw error;
      missingPaths.add(path);
    });
  }
  return missingPaths;
}

/**
 * Copies a snapshot and exactly the files that it refers to. A file is deleted only after its
 * record, so a missing one calls for a newer snapshot; if that still refers to it, it is lost.
 * Returns the paths of the lost files.
 */
export function createBackup(location: DatabaseLocation, directory: string): Promise<string[]> {
  let copiedPaths = new Set<string>();
  let missingPaths = new Set<string>();

  async function trySnapshot(snapshot: Snapshot): Promise<boolean> {
    await assertKnownMigrations(snapshot.db);
    const requiredPaths = await listRequiredPaths(snapshot);
    const earlierMissingPaths = missingPaths;
    missingPaths = await copyFiles(
      location.dataDirectory,
      directory,
      requiredPaths.difference(copiedPaths),
    );
    for (const path of copiedPaths.difference(requiredPaths)) await rm(join(directory, path));
    copiedPaths = requiredPaths.difference(missingPaths);
    if (!missingPaths.isSubsetOf(earlierMissingPaths)) return false;

    // The database gets its name last, so an interrupted backup cannot be restored.
    const filePath = join(directory, SQLITE_FILE_NAME);
    await snapshot.saveAsSqliteFile(`${filePath}.partial`);
    await rename(`${filePath}.partial`, filePath);
    return true;
  }

  return fillEmptyDirectory(directory, async () => {
    for (let snapshotCount = 0; snapshotCount < MAX_SNAPSHOT_COUNT; snapshotCount++) {
      if (await readSnapshot(location, trySnapshot)) return [...missingPaths];
    }
    throw new OperatorError('Files were deleted faster than they could be copied, so try again.');
  });
}

import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { backup } from 'node:sqlite';
import { createChangeChannel } from '../change-channel.ts';
import type { Database } from '../database.ts';
import { migrateToLatest } from '../migrate.ts';
import { openSqliteConnection } from './connection.ts';
import { GroupCommitQueue } from './group-commit.ts';
import { writePlannerStatistics } from './planner-statistics.ts';
import { createRequestCounter } from './request-counter.ts';

export const SQLITE_FILE_NAME = 'crm.sqlite';

const PAGE_CACHE_KIB = 16 * 1024;

export async function openSqliteDatabase(dataDirectory: string): Promise<Database> {
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  const filePath = join(dataDirectory, SQLITE_FILE_NAME);

  const writer = openSqliteConnection(filePath, { readOnly: false });
  writer.handle.exec(
    'pragma journal_mode = wal; pragma synchronous = full; pragma temp_store = memory',
  );
  const queue = new GroupCommitQueue(writer);

  // A separate connection never sees a write before its commit.
  const reader = openSqliteConnection(filePath, { readOnly: true });
  await queue.runTransaction(async ({ db }) => {
    await migrateToLatest(db, (name) => backup(reader.handle, `${filePath}.before-${name}`));
    writePlannerStatistics(writer.handle);
  });
  // This pragma reads the schema, so it has to follow the statistics.
  for (const { handle } of [writer, reader]) handle.exec(`pragma cache_size = -${PAGE_CACHE_KIB}`);

  return {
    ...createChangeChannel(),
    reader,
    getWorkspaceReader: () => reader,
    runTransaction: (work, workspaceId) => queue.runTransaction(work, workspaceId),
    countRequest: createRequestCounter(),
    async close() {
      await queue.waitUntilIdle();
      reader.handle[Symbol.dispose]();
      writer.handle[Symbol.dispose]();
    },
  };
}

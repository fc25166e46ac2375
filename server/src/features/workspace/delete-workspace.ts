import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Transaction } from '../../records/transaction.ts';
import type { Services } from '../../services.ts';
import { assertCurrentOwner } from '../members/owner-guard.ts';
import { releaseFirstWorkspace } from './first-workspace.ts';

/** The tables come from the database's own catalog, so that tables added later are included. */
export async function deleteWorkspaceRows(transaction: Transaction): Promise<void> {
  assertCurrentOwner(transaction);
  const { workspaceId } = transaction;

  const { db } = transaction.connection;
  for (const { name, columns } of await db.introspection.getTables()) {
    if (!columns.some((column) => column.name === 'workspaceId')) continue;
    await sql`delete from ${sql.table(name)} where "workspaceId" = ${workspaceId}`.execute(db);
    // SQLite runs on this thread, so other workspaces' reads are answered between tables.
    await setImmediate();
  }
  await releaseFirstWorkspace(transaction);
  await db.insertInto('deleted-workspaces').values({ id: workspaceId }).execute();
}

/** A row outlives its workspace's files, so a crash leaves the work for the next run. */
export async function deleteOrphanedFiles({ database, files }: Services): Promise<void> {
  const workspaces = await database.reader.db
    .selectFrom('deleted-workspaces')
    .select('id')
    .execute();
  for (const { id } of workspaces) {
    await files.deleteWorkspaceFiles(id);
    await database.runTransaction(({ db }) =>
      db.deleteFrom('deleted-workspaces').where('id', '=', id).execute(),
    );
  }
}

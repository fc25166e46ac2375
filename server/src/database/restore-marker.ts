import type { Connection } from './database.ts';
import type { Store } from './store.ts';

export async function markWorkspacesRestored({ db }: Connection, now: Date): Promise<void> {
  await db.updateTable('change-counters').set({ restoredAt: now.toISOString() }).execute();
}

/** When the workspace was last restored from a backup, or null. Later writes were lost then. */
export async function findRestoredAt({ connection, workspaceId }: Store): Promise<string | null> {
  const counter = await connection.db
    .selectFrom('change-counters')
    .select('restoredAt')
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  return counter?.restoredAt ?? null;
}

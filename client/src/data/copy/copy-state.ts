import type { SqlDatabase, SqlStatement } from '../ports/ports.ts';

/** Stored in the same transaction as each sync page. */
export interface CopyState {
  memberId: string;
  cursor: string | null;
  /** Increases with each refill. Rows of older generations are deleted when the refill ends. */
  generation: number;
  /** The completed fraction of a refill; null when the copy is complete. */
  progress: number | null;
  lastSyncedAt: string | null;
}

interface Metadata {
  state: CopyState;
  schemaSignature: string;
}

export async function readMetadata(database: SqlDatabase): Promise<Partial<Metadata>> {
  await database.runQuery({
    sql: 'create table if not exists metadata (key text primary key, value text)',
  });
  const rows = await database.runQuery({ sql: 'select key, value from metadata' });
  return Object.fromEntries(rows.map(({ key, value }) => [String(key), JSON.parse(String(value))]));
}

export function buildMetadataStatement<Key extends keyof Metadata>(
  key: Key,
  value: Metadata[Key],
): SqlStatement {
  return {
    sql: 'insert or replace into metadata values (?, ?)',
    parameters: [key, JSON.stringify(value)],
  };
}

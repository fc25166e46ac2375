import type { Kysely } from 'kysely';
import type { ServerTables } from './tables.ts';

/** The database at one instant, while other processes go on writing. */
export interface Snapshot {
  db: Kysely<ServerTables>;
  saveAsSqliteFile(filePath: string): Promise<unknown>;
}

export type SnapshotWork<Result> = (snapshot: Snapshot) => Promise<Result>;

import type { ExecuteSql } from '@crm/domain/sql/sqlite-dialect';
import type { Kysely } from 'kysely';
import type { ServerTables } from './tables.ts';

export interface Connection {
  /** Precompiled statements are cached per dialect. */
  dialectName: string;
  db: Kysely<ServerTables>;
  execute: ExecuteSql;
}

/** What a database engine provides. The SQL above this interface runs on every engine. */
export interface Database {
  /** Reads committed data. */
  reader: Connection;
  /** Resolves after a durable commit. `work` must await nothing but SQL on its own connection. */
  runTransaction<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  publishChange(workspaceId: string): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToChanges(workspaceId: string, listener: () => void): () => void;
  close(): Promise<void>;
}

/** The database is locked, full or unreachable; the request may succeed later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
    this.name = 'DatabaseUnavailableError';
  }
}

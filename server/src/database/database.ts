import type { ExecuteSql } from '@crm/domain/sql/sqlite-dialect';
import type { Kysely } from 'kysely';
import type { ServerTables } from './tables.ts';

export interface Connection {
  /** Precompiled statements are cached per dialect. */
  dialectName: string;
  db: Kysely<ServerTables>;
  execute: ExecuteSql;
}

export const REQUEST_WINDOW_MS = 60_000;

/** The queue of the transactions that belong to no workspace. */
export const NO_WORKSPACE = '';

export interface RequestWindow {
  requestCount: number;
  endsAtMs: number;
}

/** What a database engine provides. The SQL above this interface runs on every engine. */
export interface Database {
  /** Reads committed data. For short look-ups, such as a session by its id. */
  reader: Connection;
  /** Reads committed data within the workspace's share of the connections. */
  getWorkspaceReader(workspaceId: string): Connection;
  /**
   * Resolves after a durable commit. `work` must await nothing but SQL on its own connection.
   * Each `workspaceId` has its own queue, so that its backlog does not delay other workspaces.
   */
  runTransaction<Result>(
    work: (connection: Connection) => Promise<Result>,
    workspaceId?: string,
  ): Promise<Result>;
  /** Adds a request to the member's current window, which all processes share. */
  countRequest(member: { id: string; workspaceId: string }, nowMs: number): Promise<RequestWindow>;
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

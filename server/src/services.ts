import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Settings } from './config/settings.ts';
import type { Database } from './database/database.ts';
import type { FileStore } from './ports/file-store.ts';
import type { Mailer } from './ports/mailer.ts';
import type { Hooks } from './records/hooks.ts';

export interface Clock {
  now(): Date;
}

/** What an entry point passes to the server. No port has a default. */
export interface ServerPorts {
  database: Database;
  files: FileStore;
  /** Null when the server sends no mail. */
  mailer: Mailer | null;
  clock: Clock;
  logger: Logger;
}

/** The dependencies of route handlers and background jobs. */
export interface Services extends ServerPorts {
  settings: Settings;
  /** The base of absolute URLs, without a trailing slash. */
  publicUrl: string;
  signingKey: KeyObject;
  hooks: readonly Hooks[];
  /** Aborted when the server begins to shut down. */
  shutdownSignal: AbortSignal;
}

import type { SqliteValue, SqlRow } from '@crm/domain/sql/rows';
import type { ComponentType, Ref } from 'react';
import type { AddressBook } from './address-book.ts';
import type { AppCache } from './app-cache.ts';
import type { FileViewers } from './file-viewers.ts';
import type { Files } from './files.ts';
import type { Notifications } from './notifications.ts';
import type { QrScanner } from './qr-scanner.ts';
import type { Tabs } from './tabs.ts';
import type { TextSharing } from './text-sharing.ts';
import type { Transport } from './transport.ts';

export interface SqlStatement {
  sql: string;
  parameters?: SqliteValue[];
}

/** The device's SQLite database. Calls run one at a time, in order. */
export interface SqlDatabase {
  runQuery(statement: SqlStatement): Promise<SqlRow[]>;
  runTransaction(statements: SqlStatement[]): Promise<void>;
}

/** Holds one secret of at most 2 KB. */
export interface SecretStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

/** Device settings that are not secret and outlive a sign-out. */
export interface Preferences {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export interface DateTimeInputHandle {
  /** True while the typed text is not a complete value, which `onChange` reports as null. */
  isIncomplete(): boolean;
}

export interface DateTimeInputProps {
  /** Only an input that accepts typing sets it. */
  ref?: Ref<DateTimeInputHandle>;
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`. */
  value: string | null;
  onChange: (value: string | null) => void;
  onSubmit?: () => void;
}

/** What an entry point passes to the app. No port has a default. */
export interface Ports {
  transport: Transport;
  sql: SqlDatabase;
  secrets: SecretStore;
  preferences: Preferences;
  files: Files;
  fileViewers: FileViewers;
  qrScanner: QrScanner;
  /** Null in browsers, which cannot read one. */
  addressBook: AddressBook | null;
  tabs: Tabs;
  /** Absent where the app's files are installed, or cannot be stored. */
  appCache?: AppCache;
  /** A hint to check the connection. Returns a function that unsubscribes. */
  subscribeToNetworkChanges: (listener: () => void) => () => void;
  textSharing: TextSharing;
  notifications: Notifications;
  /** Runs a task periodically while the app is closed; it resolves to its success. Null in browsers. */
  registerBackgroundTask: ((runTask: () => Promise<boolean>) => void) | null;
  /** The locale's first day of the week, from 0 (Sunday) to 6. */
  getFirstWeekday: () => number;
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** The device's country, if it reports one. */
  getRegion: () => string | null;
  /** The platform's own date or time picker. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
}

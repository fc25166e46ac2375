/** What the tab that syncs reports to the other tabs. */
export interface SyncStatus {
  /**
   * `offline` means that the last sync request failed, whatever the device reports.
   * `unverified` means that certificate pinning blocks every request.
   */
  connection: 'online' | 'offline' | 'unverified';
  lastSyncedAt: string | null;
  /** The completed fraction of an initial sync; null when the copy is complete. */
  progress: number | null;
  /** The change number that the screens' queries reflect. */
  position: number;
}

export type TabMessage =
  | { type: 'sync-requested' }
  | { type: 'sync-status'; status: SyncStatus; changedTables: string[] };

export type TabEvent = TabMessage | { type: 'ownership-changed' } | { type: 'credentials-changed' };

/** The instances of the app that share one device's copy and credentials. A phone has one. */
export interface Tabs {
  /** Only the tab that owns the copy syncs. */
  isCopyOwner(): boolean;
  /** Reaches the other tabs that read the same copy. */
  broadcastMessage(message: TabMessage): void;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (event: TabEvent) => void): () => void;
  /** Operations with one `lockName` run one at a time across all tabs. Not reentrant. */
  runExclusively<Result>(lockName: string, operation: () => Promise<Result>): Promise<Result>;
}

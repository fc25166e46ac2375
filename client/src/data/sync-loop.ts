import type { SyncPage } from '@crm/domain/api/sync';
import { ENTITY_NAMES } from '@crm/domain/schema/registry';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Api, isApiError } from './api.ts';
import type { Copy } from './copy/copy.ts';
import { PinningError } from './pinning.ts';
import type { SyncStatus, TabEvent, Tabs } from './ports/tabs.ts';
import type { QueryCache } from './query-cache.ts';
import { waitForAbort, waitForState, waitForTimeout } from './wait.ts';

const LONG_POLL_SECONDS = 25;
const RESPONSE_TIMEOUT_MS = 10_000;
/** A full page over a slow connection takes far longer than a small response. */
const FULL_PAGE_TIMEOUT_MS = 90_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5000;
/** Rerunning the screens' queries after every page would take longer than storing the pages. */
const BACKFILL_PUBLISH_INTERVAL_MS = 1000;

interface FetchOptions {
  isHeld?: boolean;
  expectsFullPage: boolean;
  signal: AbortSignal;
}

export interface SyncState extends SyncStatus {
  /** The change number of this device's latest write. */
  awaitedPosition: number;
  /** The tables that changed with the latest status. */
  changedTables: string[];
}

/** While this is true the copy lacks records, so its counts and totals are too low. */
export function isInitialSync({ progress }: SyncState): boolean {
  return progress !== null;
}

const INITIAL_STATE: SyncState = {
  connection: 'online',
  lastSyncedAt: null,
  progress: null,
  position: 0,
  awaitedPosition: 0,
  changedTables: [],
};

/**
 * Keeps one sync request in flight and applies each page to the copy. In a tab that does not own
 * the copy, it mirrors the owner's status instead.
 */
export class SyncLoop {
  readonly store: StoreApi<SyncState> = createStore(() => INITIAL_STATE);
  readonly #api: Api;
  readonly #copy: Copy;
  readonly #queries: QueryCache;
  readonly #tabs: Tabs;
  /** Another tab may have written the copy since this one read its cursor. */
  #isCopyStateStale = false;
  /** The previous owner may have stored a page without reporting it. */
  #areQueriesStale = false;
  /** The tables that have changed since the queries were last rerun. */
  readonly #unpublishedTables: string[] = [];
  #publishTimestamp = 0;
  /** Set by each page after which the server has no more. */
  readonly #isCurrent = createStore(() => false);
  #attempt = new AbortController();
  #isRunning = false;
  #loop: Promise<void> = Promise.resolve();

  constructor(api: Api, copy: Copy, queries: QueryCache, tabs: Tabs) {
    this.#api = api;
    this.#copy = copy;
    this.#queries = queries;
    this.#tabs = tabs;
  }

  start(): void {
    if (this.#isRunning) return;
    const { lastSyncedAt, progress } = this.#copy.state;
    this.store.setState({ ...INITIAL_STATE, lastSyncedAt, progress });
    this.#isRunning = true;
    const unsubscribe = this.#tabs.subscribe((event) => void this.#handleTabEvent(event));
    this.#loop = this.#runLoop().finally(unsubscribe);
  }

  async stop(): Promise<void> {
    this.#isRunning = false;
    this.#attempt.abort();
    await this.#loop;
  }

  /** Abandons the held request or the retry delay, and asks again at once. */
  reconnect(): void {
    this.#attempt.abort();
  }

  /** Resolves to false when the change is still not in the copy after `timeoutMs`. */
  waitForChange(changeNumber: number, timeoutMs: number): Promise<boolean> {
    if (changeNumber > 0) this.store.setState({ awaitedPosition: changeNumber });
    return waitForState(this.store, ({ position }) => position >= changeNumber, timeoutMs);
  }

  /** Asks the server now. Resolves to false when pages are still missing after `timeoutMs`. */
  waitUntilCurrent(timeoutMs: number): Promise<boolean> {
    this.#isCurrent.setState(false);
    this.reconnect();
    return waitForState(this.#isCurrent, (isCurrent) => isCurrent, timeoutMs);
  }

  async #handleTabEvent(event: TabEvent): Promise<void> {
    const isCopyOwner = this.#tabs.isCopyOwner();
    if (event.type === 'sync-status' && !isCopyOwner) {
      await this.#applyStatus(event.status, event.changedTables);
    } else if (event.type === 'sync-requested' && isCopyOwner) {
      this.#isCopyStateStale = true;
      this.reconnect();
      await this.#publishStatus(this.store.getState());
    } else if (event.type === 'ownership-changed') {
      this.#isCopyStateStale = true;
      this.#areQueriesStale = true;
      this.reconnect();
    }
  }

  async #applyStatus(status: SyncStatus, changedTables: string[]): Promise<void> {
    await this.#queries.invalidateTables(new Set(changedTables));
    this.store.setState({ ...status, changedTables });
  }

  async #publishStatus({
    connection,
    position,
  }: Pick<SyncStatus, 'connection' | 'position'>): Promise<void> {
    const changedTables = this.#unpublishedTables.splice(0);
    const { lastSyncedAt, progress } = this.#copy.state;
    const status = { connection, position, lastSyncedAt, progress };
    this.#tabs.broadcastMessage({ type: 'sync-status', status, changedTables });
    await this.#applyStatus(status, changedTables);
    this.#publishTimestamp = Date.now();
  }

  async #runLoop(): Promise<void> {
    let failureCount = 0;
    let isCaughtUp = false;
    while (this.#isRunning) {
      this.#attempt = new AbortController();
      const { signal } = this.#attempt;
      if (!this.#tabs.isCopyOwner()) {
        this.#tabs.broadcastMessage({ type: 'sync-requested' });
        await waitForAbort(signal);
        continue;
      }
      // The first request after a start or a failure is not held, so the status updates at once.
      const isHeld: boolean = isCaughtUp;
      try {
        isCaughtUp = await this.#syncPages({ isHeld, expectsFullPage: failureCount > 0, signal });
        failureCount = 0;
      } catch (error) {
        isCaughtUp = false;
        // Proxies drop idle connections, so a failed held request is retried before it counts.
        if (signal.aborted || isHeld) continue;
        await this.#publishStatus({
          connection: error instanceof PinningError ? 'unverified' : 'offline',
          position: this.store.getState().position,
        });
        await waitForTimeout(
          Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS),
          signal,
        );
      }
    }
  }

  async #fetchPage(cursor: string | null, options: FetchOptions): Promise<SyncPage> {
    const waitSeconds = options.isHeld ? LONG_POLL_SECONDS : 0;
    const { body } = await this.#api.send<SyncPage>({
      method: 'GET',
      path: `/v1/sync?since=${encodeURIComponent(cursor ?? '')}&wait=${waitSeconds}`,
      timeoutMs:
        waitSeconds * 1000 + (options.expectsFullPage ? FULL_PAGE_TIMEOUT_MS : RESPONSE_TIMEOUT_MS),
      signal: options.signal,
    });
    return body;
  }

  async #storePage(page: SyncPage): Promise<void> {
    const pageTables = await this.#copy.applyPage(page);
    this.#unpublishedTables.push(...pageTables, ...(this.#areQueriesStale ? ENTITY_NAMES : []));
    this.#areQueriesStale = false;
    const { connection, position } = this.store.getState();
    const isBackfillOnly = page.more && page.position === position && connection === 'online';
    if (isBackfillOnly && Date.now() - this.#publishTimestamp < BACKFILL_PUBLISH_INTERVAL_MS)
      return;
    await this.#publishStatus({ connection: 'online', position: page.position });
    this.#isCurrent.setState(!page.more);
  }

  /**
   * Syncs until the server has no more, fetching each page while the previous one is stored.
   * Returns false when the attempt was aborted or a refill has started.
   */
  async #syncPages(options: FetchOptions): Promise<boolean> {
    if (this.#isCopyStateStale) {
      await this.#copy.open(this.#copy.state.memberId);
      this.#isCopyStateStale = false;
    }
    const { signal } = options;
    try {
      let page = await this.#fetchPage(this.#copy.state.cursor, options);
      while (page.more) {
        const fetching = this.#fetchPage(page.cursor, { expectsFullPage: true, signal });
        const storing = this.#storePage(page);
        // A failed request must not start the next attempt while the copy is being written.
        await Promise.allSettled([storing, fetching]);
        await storing;
        page = await fetching;
        // Otherwise each statement of a screen's query would wait behind another page.
        await this.#queries.waitForRunningQueries();
        if (signal.aborted) return false;
      }
      await this.#storePage(page);
      return true;
    } catch (error) {
      if (!isApiError(error, 'resync') || this.#copy.state.cursor === null) throw error;
      await this.#copy.startRefill();
      return false;
    }
  }
}

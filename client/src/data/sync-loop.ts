import type { SyncPage } from '@crm/domain/api/sync';
import { ENTITY_NAMES } from '@crm/domain/schema/registry';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Api, isApiError } from './api.ts';
import type { Copy } from './copy/copy.ts';
import { PinningError } from './pinning.ts';
import type { QueryCache } from './query-cache.ts';
import type { SyncStatus, TabEvent, Tabs } from './tabs.ts';
import { waitForAbort, waitForState, waitForTimeout } from './wait.ts';

const LONG_POLL_SECONDS = 25;
const RESPONSE_TIMEOUT_MS = 10_000;
/** A full page over a slow connection takes far longer than a small response. */
const FULL_PAGE_TIMEOUT_MS = 90_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5000;

export interface SyncState extends SyncStatus {
  /** The change number of this device's latest write. */
  awaitedPosition: number;
}

const INITIAL_STATE: SyncState = {
  connection: 'online',
  lastSyncedAt: null,
  progress: null,
  position: 0,
  awaitedPosition: 0,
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
    this.store.setState(status);
  }

  #publishStatus(
    { connection, position }: Pick<SyncStatus, 'connection' | 'position'>,
    changedTables: string[] = [],
  ): Promise<void> {
    const { lastSyncedAt, progress } = this.#copy.state;
    const status = { connection, position, lastSyncedAt, progress };
    this.#tabs.broadcastMessage({ type: 'sync-status', status, changedTables });
    return this.#applyStatus(status, changedTables);
  }

  async #runLoop(): Promise<void> {
    let failureCount = 0;
    let previousPage: SyncPage | null = null;
    while (this.#isRunning) {
      this.#attempt = new AbortController();
      const { signal } = this.#attempt;
      if (!this.#tabs.isCopyOwner()) {
        this.#tabs.broadcastMessage({ type: 'sync-requested' });
        await waitForAbort(signal);
        continue;
      }
      // The first request after a start or a failure is not held, so the status updates at once.
      const isHeld: boolean = previousPage?.more === false;
      const expectsFullPage: boolean = previousPage?.more === true || failureCount > 0;
      try {
        previousPage = await this.#syncPage({ isHeld, expectsFullPage, signal });
        failureCount = 0;
      } catch (error) {
        previousPage = null;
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

  /** Returns null when the server no longer knows the cursor and a refill has started. */
  async #syncPage(options: {
    isHeld: boolean;
    expectsFullPage: boolean;
    signal: AbortSignal;
  }): Promise<SyncPage | null> {
    if (this.#isCopyStateStale) {
      await this.#copy.open(this.#copy.state.memberId);
      this.#isCopyStateStale = false;
    }
    const waitSeconds = options.isHeld ? LONG_POLL_SECONDS : 0;
    const since = encodeURIComponent(this.#copy.state.cursor ?? '');
    try {
      const { body: page } = await this.#api.send<SyncPage>({
        method: 'GET',
        path: `/v1/sync?since=${since}&wait=${waitSeconds}`,
        timeoutMs:
          waitSeconds * 1000 +
          (options.expectsFullPage ? FULL_PAGE_TIMEOUT_MS : RESPONSE_TIMEOUT_MS),
        signal: options.signal,
      });
      const pageTables = await this.#copy.applyPage(page);
      const changedTables = [...pageTables, ...(this.#areQueriesStale ? ENTITY_NAMES : [])];
      this.#areQueriesStale = false;
      await this.#publishStatus({ connection: 'online', position: page.position }, changedTables);
      this.#isCurrent.setState(!page.more);
      return page;
    } catch (error) {
      if (!isApiError(error, 'resync') || since === '') throw error;
      await this.#copy.startRefill();
      return null;
    }
  }
}

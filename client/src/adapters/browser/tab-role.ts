import { createStore, type StoreApi } from 'zustand/vanilla';
import { waitForAbort } from '../../data/wait.ts';

const OWNER_LOCK_NAME = 'copy-owner';
const OWNER_TIMEOUT_MS = 8000;

export type TabRole =
  /** Has the stored copy open. `ownerId` is new each time that a tab takes over. */
  | { name: 'owner'; ownerId: string }
  /** Forwards its SQL to the owner. `ownerId` is null until an owner has announced itself. */
  | { name: 'follower'; ownerId: string | null }
  /** Cannot reach the stored copy, and syncs one of its own in memory. */
  | { name: 'standalone' };

type ElectionMessage = { type: 'owner-requested' } | { type: 'owner-announced'; ownerId: string };

/** False over plain HTTP, and in the private windows of Safari and Firefox. */
async function canStoreFiles(): Promise<boolean> {
  try {
    await navigator.storage.getDirectory();
    return true;
  } catch {
    return false;
  }
}

/** Only one tab can open the stored copy: the one that holds a Web Lock. */
class OwnerElection {
  readonly role = createStore<TabRole>(() => ({ name: 'follower', ownerId: null }));
  readonly #channel = new BroadcastChannel('copy-owner');
  #lockRequest: AbortController | null = null;
  #ownerTimeout: ReturnType<typeof setTimeout> | undefined;

  async start(): Promise<void> {
    if (!(await canStoreFiles())) return this.#setRole({ name: 'standalone' });
    this.#channel.addEventListener('message', ({ data }: MessageEvent<ElectionMessage>) => {
      if (data.type === 'owner-requested') this.#announceOwner();
      else if (this.#isFollower()) this.#setRole({ name: 'follower', ownerId: data.ownerId });
    });
    document.addEventListener('freeze', () => this.#releaseLock());
    window.addEventListener('pagehide', () => this.#releaseLock());
    document.addEventListener('resume', () => void this.#requestLock());
    window.addEventListener('pageshow', () => void this.#requestLock());
    document.addEventListener('visibilitychange', () => this.#checkOwner());
    await this.#requestLock();
  }

  #isFollower(): boolean {
    return this.role.getState().name === 'follower';
  }

  #setRole(role: TabRole): void {
    clearTimeout(this.#ownerTimeout);
    this.role.setState(role, true);
  }

  async #requestLock(): Promise<void> {
    if (this.#lockRequest || !this.#isFollower()) return;
    this.#lockRequest = new AbortController();
    const { signal } = this.#lockRequest;
    this.#checkOwner();
    try {
      await navigator.locks.request(OWNER_LOCK_NAME, { signal }, async () => {
        if (signal.aborted) return;
        this.#setRole({ name: 'owner', ownerId: crypto.randomUUID() });
        this.#announceOwner();
        await waitForAbort(signal);
      });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  #releaseLock(): void {
    clearTimeout(this.#ownerTimeout);
    if (this.role.getState().name === 'owner') this.#setRole({ name: 'follower', ownerId: null });
    this.#lockRequest?.abort();
    this.#lockRequest = null;
  }

  #announceOwner(): void {
    const role = this.role.getState();
    if (role.name === 'owner')
      this.#postMessage({ type: 'owner-announced', ownerId: role.ownerId });
  }

  /** Safari suspends a background tab without a `freeze` event, so a silent owner keeps the lock. */
  #checkOwner(): void {
    clearTimeout(this.#ownerTimeout);
    if (!this.#isFollower()) return;
    this.#postMessage({ type: 'owner-requested' });
    if (document.hidden) return;
    this.#ownerTimeout = setTimeout(() => {
      this.#releaseLock();
      this.#setRole({ name: 'standalone' });
    }, OWNER_TIMEOUT_MS);
  }

  #postMessage(message: ElectionMessage): void {
    this.#channel.postMessage(message);
  }
}

export function trackTabRole(): StoreApi<TabRole> {
  const election = new OwnerElection();
  void election.start();
  return election.role;
}

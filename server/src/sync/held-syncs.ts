import { MAX_SYNC_WAIT_SECONDS, type SyncPage } from '@crm/domain/api/sync';
import { requireActiveSession } from '../http/authenticate.ts';
import { RateLimitError } from '../http/rate-limit-error.ts';
import type { MemberRequest } from '../http/route.ts';
import { readSyncPage } from './read-page.ts';

export const MAX_HELD_SYNCS_PER_MEMBER = 100;

type SyncRequest = MemberRequest<{ since?: string; wait: number; limit: number }>;

/** Counted per process, since sockets and memory are what the limit protects. */
const heldCountByMemberId = new Map<string, number>();

/** Returns the function that releases the slot. */
function acquireSlot(memberId: string): () => void {
  const getCount = (): number => heldCountByMemberId.get(memberId) ?? 0;
  if (getCount() >= MAX_HELD_SYNCS_PER_MEMBER) {
    throw new RateLimitError(
      'Too many devices are connected to this account. Close the app on some of them.',
      MAX_SYNC_WAIT_SECONDS * 1000,
    );
  }
  heldCountByMemberId.set(memberId, getCount() + 1);
  return () => {
    if (getCount() > 1) heldCountByMemberId.set(memberId, getCount() - 1);
    else heldCountByMemberId.delete(memberId);
  };
}

const listenersBySignal = new WeakMap<AbortSignal, Set<() => void>>();

/** Replaces `addEventListener`, whose time grows with the number of listeners. */
function getAbortListeners(signal: AbortSignal): Set<() => void> {
  const existingListeners = listenersBySignal.get(signal);
  if (existingListeners) return existingListeners;
  const listeners = new Set<() => void>();
  listenersBySignal.set(signal, listeners);
  signal.addEventListener('abort', () => listeners.forEach((listener) => listener()));
  return listeners;
}

const sharedPageByKey = new Map<string, Promise<SyncPage>>();

/** The syncs that one change wakes usually have the same cursor, and then share one read. */
function readSharedPage({ store, query: { since, limit } }: SyncRequest): Promise<SyncPage> {
  const key = [store.workspaceId, limit, since].join();
  let page = sharedPageByKey.get(key);
  if (!page) {
    page = readSyncPage(store, since, limit);
    sharedPageByKey.set(key, page);
    // A sync that wakes any later must read for itself, because this read may precede its change.
    queueMicrotask(() => sharedPageByKey.delete(key));
  }
  return page;
}

/** Holds an empty page until a change, the timeout, a disconnect or a shutdown. */
export async function waitForPage(request: SyncRequest): Promise<SyncPage> {
  const { services, session, store, query, http } = request;
  const releaseSlot = acquireSlot(session.member.id);
  let wakeUp = Promise.withResolvers<void>();
  let isWaiting = !services.shutdownSignal.aborted && !http.env.outgoing.closed;
  const stopWaiting = (): void => {
    isWaiting = false;
    wakeUp.resolve();
  };
  // Subscribed before the first read, so that no change can fall between the two.
  const unsubscribe = services.database.subscribeToChanges(store.workspaceId, () =>
    wakeUp.resolve(),
  );
  const timeout = setTimeout(stopWaiting, query.wait * 1000);
  http.env.outgoing.once('close', stopWaiting);
  const shutdownListeners = getAbortListeners(services.shutdownSignal).add(stopWaiting);
  try {
    let page = await readSyncPage(store, query.since, query.limit);
    // Another process's notification may arrive after its change has been synced.
    while (isWaiting && page.cursor === query.since) {
      await wakeUp.promise;
      wakeUp = Promise.withResolvers();
      page = await readSharedPage(request).finally(() =>
        requireActiveSession(services, session.id),
      );
    }
    return page;
  } finally {
    releaseSlot();
    unsubscribe();
    clearTimeout(timeout);
    shutdownListeners.delete(stopWaiting);
  }
}

import type { StoreApi } from 'zustand/vanilla';
import type { TabMessage, Tabs } from '../../data/ports/tabs.ts';
import { createSingleTab } from '../single-tab.ts';
import type { TabRole } from './tab-role.ts';

/** `credentialsKey` is the `localStorage` key of the credentials. */
export function createBrowserTabs(role: StoreApi<TabRole>, credentialsKey: string): Tabs {
  const channel = new BroadcastChannel('sync');
  const singleTab = createSingleTab();
  const isCopyShared = (): boolean => role.getState().name !== 'standalone';

  return {
    isCopyOwner: () => role.getState().name !== 'follower',
    broadcastMessage(message) {
      if (isCopyShared()) channel.postMessage(message);
    },
    subscribe(listener) {
      function handleMessage({ data }: MessageEvent<TabMessage>): void {
        if (isCopyShared()) listener(data);
      }
      // Unlike a broadcast, this event cannot arrive before the new value is readable.
      function handleStorage({ key }: StorageEvent): void {
        if (key === credentialsKey || key === null) listener({ type: 'credentials-changed' });
      }
      // A page in the back/forward cache misses storage events.
      function handlePageShow({ persisted }: PageTransitionEvent): void {
        if (persisted) listener({ type: 'credentials-changed' });
      }

      const subscription = new AbortController();
      const { signal } = subscription;
      channel.addEventListener('message', handleMessage, { signal });
      window.addEventListener('storage', handleStorage, { signal });
      window.addEventListener('pageshow', handlePageShow, { signal });
      const unsubscribeFromRole = role.subscribe((current, previous) => {
        if (current.name !== previous.name) listener({ type: 'ownership-changed' });
      });
      return () => {
        subscription.abort();
        unsubscribeFromRole();
      };
    },
    // Web Locks do not exist over plain HTTP.
    runExclusively: (lockName, operation) =>
      isSecureContext
        ? navigator.locks.request(lockName, operation)
        : singleTab.runExclusively(lockName, operation),
  };
}

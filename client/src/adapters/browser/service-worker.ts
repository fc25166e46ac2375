// Bundled by scripts/build-service-worker.mts, which also fills in the list of files.
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// TypeScript cannot load its worker types beside the DOM's.
declare const self: EventTarget & {
  __WB_MANIFEST: PrecacheEntry[];
  clients: {
    claim(): Promise<void>;
    matchAll(options: { includeUncontrolled: boolean }): Promise<{ url: string }[]>;
  };
  skipWaiting(): Promise<void>;
};

/** The API and the public pages. */
const SERVER_PATH_PATTERN = /^\/(v1|s)\//;

/** Another open tab runs the previous version and still needs its files. */
async function activateIfOnlyTab(): Promise<void> {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  const appTabs = tabs.filter(({ url }) => !SERVER_PATH_PATTERN.test(new URL(url).pathname));
  if (appTabs.length <= 1) await self.skipWaiting();
}

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PATH_PATTERN] }),
);
self.addEventListener('activate', () => void self.clients.claim());
self.addEventListener('message', () => void activateIfOnlyTab());

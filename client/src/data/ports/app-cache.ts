import type { SyncLoop } from '../sync-loop.ts';

/** Keeps the app's own files in a browser, so that it starts without a network. */
export interface AppCache {
  storeFiles(): Promise<unknown>;
}

/** The files are large, so only a signed-in device downloads them. */
export function storeAppFilesAfterSync(sync: SyncLoop, appCache: AppCache): void {
  sync.store.subscribe((current, previous) => {
    const isFirstPage = previous.position === 0 && current.position > 0;
    // This repeats a download that lost its connection.
    const hasReconnected = previous.connection !== 'online' && current.connection === 'online';
    if (isFirstPage || hasReconnected) appCache.storeFiles().catch(console.warn);
  });
}

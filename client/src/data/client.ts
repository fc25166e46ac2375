import { createStore, type StoreApi } from 'zustand/vanilla';
import { Api } from './api.ts';
import { storeAppFilesAfterSync } from './app-cache.ts';
import { Copy } from './copy/copy.ts';
import type { PendingUpdates } from './optimistic-updates.ts';
import type { Ports } from './ports.ts';
import { QueryCache } from './query-cache.ts';
import { endSession, type SessionState } from './session.ts';
import { SyncLoop } from './sync-loop.ts';

/** The app's data layer. It does not depend on React, so a background task can use it too. */
export interface Client {
  ports: Ports;
  api: Api;
  copy: Copy;
  queries: QueryCache;
  sync: SyncLoop;
  session: StoreApi<SessionState>;
  pendingUpdates: StoreApi<PendingUpdates>;
}

export function createClient(ports: Ports): Client {
  const api = new Api(ports, () => void endSession(client, 'expired'));
  const copy = new Copy(ports.sql);
  const queries = new QueryCache(copy);
  const client: Client = {
    ports,
    api,
    copy,
    queries,
    sync: new SyncLoop(api, copy, queries, ports.tabs),
    session: createStore<SessionState>(() => ({ status: 'loading' })),
    pendingUpdates: createStore<PendingUpdates>(() => ({})),
  };
  if (ports.appCache) storeAppFilesAfterSync(client.sync, ports.appCache);
  return client;
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import { Api } from './api.ts';
import { AttachmentCache } from './attachments/attachment-cache.ts';
import { sendAttachment } from './attachments/send-attachment.ts';
import { UploadQueue } from './attachments/upload-queue.ts';
import { Copy } from './copy/copy.ts';
import type { PendingUpdates } from './optimistic-updates.ts';
import { storeAppFilesAfterSync } from './ports/app-cache.ts';
import type { Ports } from './ports/ports.ts';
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
  attachmentCache: AttachmentCache;
  uploads: UploadQueue;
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
    attachmentCache: new AttachmentCache(api, ports),
    uploads: new UploadQueue(ports, (...args) => sendAttachment(client, ...args)),
    session: createStore<SessionState>(() => ({ status: 'loading' })),
    pendingUpdates: createStore<PendingUpdates>(() => ({})),
  };
  client.sync.store.subscribe((status, previousStatus) =>
    client.uploads.retryAfterSync(status, previousStatus),
  );
  if (ports.appCache) storeAppFilesAfterSync(client.sync, ports.appCache);
  return client;
}

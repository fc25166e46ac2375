import { queryInChunks, type Reader } from '@crm/domain/sql/reader';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api.ts';
import type { Copy } from '../copy/copy.ts';
import { receiveBytes, toServerPath } from '../file-transfers.ts';
import { createOperationQueue } from '../operation-queue.ts';
import type { FileContent, FileDirectory } from '../ports/files.ts';
import type { Ports } from '../ports/ports.ts';
import { getStoredId, getStoredName, type StoredFileKey, storeFile } from './stored-files.ts';

export interface AttachmentCacheState {
  storedNames: ReadonlySet<string>;
  /** The completed fraction of each download in flight, by attachment id. */
  progressById: Record<string, number | undefined>;
}

const INITIAL_STATE: AttachmentCacheState = { storedNames: new Set(), progressById: {} };

/** Keeps each downloaded attachment on the device, so that it opens again offline. */
export class AttachmentCache {
  readonly store: StoreApi<AttachmentCacheState> = createStore(() => INITIAL_STATE);
  readonly #api: Api;
  readonly #ports: Ports;
  readonly #directory: FileDirectory;
  readonly #loadById = new Map<string, Promise<FileContent>>();
  #session = new AbortController();
  readonly #enqueueDownload = createOperationQueue();

  constructor(api: Api, ports: Ports) {
    this.#api = api;
    this.#ports = ports;
    this.#directory = ports.files.openDirectory('attachments');
  }

  /**
   * Reads the stored file. A missing one is copied from `localSource` if that is given, and
   * otherwise downloaded. Concurrent calls share one download.
   */
  loadFile(attachment: StoredFileKey, localSource?: FileContent): Promise<FileContent> {
    const { id } = attachment;
    const load =
      this.#loadById.get(id) ??
      this.#findOrStoreFile(attachment, localSource).finally(() => {
        this.#loadById.delete(id);
        this.#setProgress(id, undefined);
      });
    this.#loadById.set(id, load);
    return load;
  }

  /** Downloads one file at a time, so that a list's thumbnails never delay other requests. */
  loadFileInBackground(
    attachment: StoredFileKey,
    signal: AbortSignal,
  ): Promise<FileContent | null> {
    if (this.store.getState().storedNames.has(getStoredName(attachment)))
      return this.loadFile(attachment);
    return this.#enqueueDownload(async () => (signal.aborted ? null : this.loadFile(attachment)));
  }

  /** Deletes the files whose record is gone, then reads which files are stored. */
  async scanFiles({ db, state }: Copy): Promise<void> {
    const isCopyComplete = state.progress === null;
    if (isCopyComplete) await this.#deleteOrphanedFiles(db);
    this.store.setState({ storedNames: new Set(await this.#directory.listNames()) });
  }

  async erase(): Promise<void> {
    this.#session.abort();
    await Promise.allSettled(this.#loadById.values());
    this.#session = new AbortController();
    for (const name of await this.#directory.listNames()) await this.#directory.deleteFile(name);
    await this.#ports.files.deleteTemporaryFiles();
    this.store.setState(INITIAL_STATE);
  }

  async #deleteOrphanedFiles(db: Reader): Promise<void> {
    const names = await this.#directory.listNames();
    const attachments = await queryInChunks(names.map(getStoredId), (ids) =>
      db.selectFrom('attachments').select('id').where('id', 'in', ids).execute(),
    );
    const existingIds = new Set(attachments.map(({ id }) => id));
    for (const name of names) {
      if (!existingIds.has(getStoredId(name))) await this.#directory.deleteFile(name);
    }
  }

  async #findOrStoreFile(
    attachment: StoredFileKey,
    localSource?: FileContent,
  ): Promise<FileContent> {
    const name = getStoredName(attachment);
    const content =
      (await this.#directory.findFile(name)) ??
      (await storeFile(
        this.#directory,
        attachment,
        localSource ?? (await this.#downloadFile(attachment)),
      ));
    const { storedNames } = this.store.getState();
    if (!storedNames.has(name))
      this.store.setState({ storedNames: new Set(storedNames).add(name) });
    return content;
  }

  async #downloadFile(attachment: StoredFileKey): Promise<ArrayBuffer> {
    const { signal } = this.#session;
    this.#setProgress(attachment.id, 0);
    const { body } = await this.#api.send<{ url: string }>({
      method: 'GET',
      path: `/v1/attachments/${attachment.id}/download-url`,
      signal,
    });
    const { content } = await receiveBytes(this.#ports.transport, {
      path: toServerPath(body.url),
      signal,
      onProgress: (fraction) => this.#setProgress(attachment.id, fraction),
    });
    return content;
  }

  #setProgress(id: string, fraction: number | undefined): void {
    this.store.setState(({ progressById }) => ({
      progressById: { ...progressById, [id]: fraction },
    }));
  }
}

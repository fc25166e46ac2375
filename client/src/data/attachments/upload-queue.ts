import { ApiError, type ErrorCode, UserFacingError } from '@crm/domain/api/errors';
import { MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TransferOptions } from '../file-transfers.ts';
import type { FileContent, FileDirectory } from '../ports/files.ts';
import type { Ports } from '../ports/ports.ts';
import type { SyncStatus } from '../ports/tabs.ts';
import type { Upload } from './send-attachment.ts';
import { getStoredName, storeFile } from './stored-files.ts';

const MIN_RETRY_DELAY_MS = 20_000;
/** An attempt can send 20 MB over mobile data. */
const MAX_RETRY_DELAY_MS = MILLISECONDS_PER_HOUR;
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['rate_limited', 'internal', 'unavailable'];

export interface QueuedUpload {
  upload: Upload;
  /** The fraction sent; null while the upload waits for a retry. */
  progress: number | null;
  /** Why the server refused the last attempt. Only the user retries a refused upload. */
  refusal: string | null;
  failureCount: number;
  /** The earliest time of the next automatic retry. */
  retryTimestamp: number;
}

type SendUpload = (upload: Upload, content: FileContent, options: TransferOptions) => Promise<void>;

function createItem(upload: Upload): QueuedUpload {
  return { upload, progress: null, refusal: null, failureCount: 0, retryTimestamp: 0 };
}

function applyFailure({ upload, failureCount }: QueuedUpload, error: unknown): QueuedUpload {
  const isRefusal = error instanceof ApiError && !TRANSIENT_ERROR_CODES.includes(error.code);
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return {
    upload,
    progress: null,
    refusal: isRefusal ? error.message : null,
    failureCount: failureCount + 1,
    retryTimestamp: Date.now() + delayMs,
  };
}

/** A member's unsent files. Each stays on the device until it is sent or discarded. */
export class UploadQueue {
  readonly store: StoreApi<{ items: QueuedUpload[] }> = createStore(() => ({
    items: [] as QueuedUpload[],
  }));
  readonly #ports: Ports;
  readonly #directory: FileDirectory;
  readonly #sendUpload: SendUpload;
  readonly #attemptById = new Map<string, AbortController>();
  #preferenceKey = '';
  #isOpen = false;

  constructor(ports: Ports, sendUpload: SendUpload) {
    this.#ports = ports;
    this.#directory = ports.files.openDirectory('uploads');
    this.#sendUpload = sendUpload;
  }

  /** Restores the uploads that `memberId` left unsent. Other members' uploads stay hidden. */
  open(memberId: string): void {
    this.close();
    this.#preferenceKey = `uploads/${memberId}`;
    this.#isOpen = true;
    this.#loadMissingItems();
  }

  /** Stops sending, and keeps the files. */
  close(): void {
    this.#isOpen = false;
    for (const attempt of this.#attemptById.values()) attempt.abort();
    this.#attemptById.clear();
    this.store.setState({ items: [] });
  }

  /** Unlike `store`, this includes what other browser tabs have added since the last sync. */
  listUploads(): Upload[] {
    return JSON.parse(this.#ports.preferences.getItem(this.#preferenceKey) ?? '[]') as Upload[];
  }

  /** Resolves once the file is stored on the device; sending continues in the background. */
  async addUpload(upload: Upload, content: FileContent): Promise<void> {
    await storeFile(this.#directory, upload, content);
    this.#saveUploads([...this.listUploads(), upload]);
    this.store.setState(({ items }) => ({
      items: [...items, { ...createItem(upload), progress: 0 }],
    }));
    this.startUpload(upload);
  }

  /** Files are sent one at a time across all tabs, so that on a slow connection each one finishes. */
  startUpload(upload: Upload): void {
    if (this.#attemptById.has(upload.id)) return;
    const attempt = new AbortController();
    this.#attemptById.set(upload.id, attempt);
    this.#updateItem(upload, (item) => ({ ...item, progress: 0, refusal: null }));
    void this.#ports.tabs.runExclusively('uploads', () => this.#runAttempt(upload, attempt.signal));
  }

  /** A successful sync shows that the server is reachable. A reconnection skips the retry delay. */
  retryAfterSync(status: SyncStatus, previousStatus: SyncStatus): void {
    const hasSynced = status.position > 0 && status.lastSyncedAt !== previousStatus.lastSyncedAt;
    if (!this.#isOpen || !hasSynced) return;
    const hasReconnected = previousStatus.connection !== 'online';
    this.#loadMissingItems();
    for (const { upload, refusal, retryTimestamp } of this.store.getState().items) {
      const isDue = hasReconnected || retryTimestamp <= Date.now();
      if (refusal === null && isDue) this.startUpload(upload);
    }
  }

  async getContent(upload: Upload): Promise<FileContent> {
    const content = await this.#directory.findFile(getStoredName(upload));
    if (!content) throw new UserFacingError('The file is no longer on this device.');
    return content;
  }

  /** Cancels the upload if it is in flight. */
  async removeUpload(upload: Upload): Promise<void> {
    this.#attemptById.get(upload.id)?.abort();
    await this.#directory.deleteFile(getStoredName(upload));
    this.#saveUploads(this.listUploads().filter(({ id }) => id !== upload.id));
    this.#attemptById.delete(upload.id);
    this.store.setState(({ items }) => ({
      items: items.filter((item) => item.upload.id !== upload.id),
    }));
  }

  async erase(): Promise<void> {
    for (const upload of this.listUploads()) await this.removeUpload(upload);
  }

  async #runAttempt(upload: Upload, signal: AbortSignal): Promise<void> {
    try {
      const content = await this.#directory.findFile(getStoredName(upload));
      // The file is missing when another tab has sent or discarded it.
      if (content) {
        await this.#sendUpload(upload, content, {
          signal,
          onProgress: (progress) => this.#updateItem(upload, (item) => ({ ...item, progress })),
        });
      }
      await this.removeUpload(upload);
    } catch (error) {
      if (signal.aborted) return;
      this.#attemptById.delete(upload.id);
      this.#updateItem(upload, (item) => applyFailure(item, error));
    }
  }

  /** Another tab may have added an upload and closed before sending it. */
  #loadMissingItems(): void {
    const { items } = this.store.getState();
    const loadedIds = new Set(items.map(({ upload }) => upload.id));
    const missingUploads = this.listUploads().filter(({ id }) => !loadedIds.has(id));
    if (missingUploads.length > 0)
      this.store.setState({ items: [...items, ...missingUploads.map(createItem)] });
  }

  #saveUploads(uploads: Upload[]): void {
    this.#ports.preferences.setItem(this.#preferenceKey, JSON.stringify(uploads));
  }

  #updateItem({ id }: Upload, applyChange: (item: QueuedUpload) => QueuedUpload): void {
    this.store.setState(({ items }) => ({
      items: items.map((item) => (item.upload.id === id ? applyChange(item) : item)),
    }));
  }
}

import { ApiError } from '@crm/domain/api/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TransferOptions } from '../file-transfers.ts';
import type { FileContent, FileDirectory } from '../files.ts';
import type { Ports, Preferences } from '../ports.ts';
import type { Upload } from './send-attachment.ts';
import { getStoredName, storeFile } from './stored-files.ts';

export interface QueuedUpload {
  upload: Upload;
  /** The fraction sent; null while the upload waits for the user to retry it. */
  progress: number | null;
  /** Why the server refused the last attempt, if it did. */
  refusal: string | null;
}

type SendUpload = (upload: Upload, content: FileContent, options: TransferOptions) => Promise<void>;

/** A member's unsent files. Each stays on the device until it is sent or discarded. */
export class UploadQueue {
  readonly store: StoreApi<{ items: QueuedUpload[] }> = createStore(() => ({
    items: [] as QueuedUpload[],
  }));
  readonly #directory: FileDirectory;
  readonly #preferences: Preferences;
  readonly #sendUpload: SendUpload;
  readonly #attemptById = new Map<string, AbortController>();
  #preferenceKey = '';
  #lastAttempt: Promise<unknown> = Promise.resolve();

  constructor({ files, preferences }: Ports, sendUpload: SendUpload) {
    this.#directory = files.openDirectory('uploads');
    this.#preferences = preferences;
    this.#sendUpload = sendUpload;
  }

  /** Restores the uploads that `memberId` left unsent. Other members' uploads stay hidden. */
  open(memberId: string): void {
    this.close();
    this.#preferenceKey = `uploads/${memberId}`;
    const items = this.listUploads().map((upload) => ({ upload, progress: null, refusal: null }));
    this.store.setState({ items });
  }

  /** Stops sending, and keeps the files. */
  close(): void {
    for (const attempt of this.#attemptById.values()) attempt.abort();
    this.store.setState({ items: [] });
  }

  /** Unlike `store`, this includes what other browser tabs have added. */
  listUploads(): Upload[] {
    return JSON.parse(this.#preferences.getItem(this.#preferenceKey) ?? '[]') as Upload[];
  }

  /** Resolves once the file is stored on the device; sending continues in the background. */
  async addUpload(upload: Upload, content: FileContent): Promise<void> {
    await storeFile(this.#directory, upload, content);
    this.#saveUploads([...this.listUploads(), upload]);
    this.store.setState(({ items }) => ({
      items: [...items, { upload, progress: 0, refusal: null }],
    }));
    this.startUpload(upload);
  }

  /** Files are sent one at a time, so that on a slow connection each one finishes. */
  startUpload(upload: Upload): void {
    if (this.#attemptById.has(upload.id)) return;
    const attempt = new AbortController();
    this.#attemptById.set(upload.id, attempt);
    this.#updateItem(upload, { progress: 0, refusal: null });
    this.#lastAttempt = this.#lastAttempt.then(() => this.#runAttempt(upload, attempt.signal));
  }

  async getContent(upload: Upload): Promise<FileContent> {
    const content = await this.#directory.findFile(getStoredName(upload));
    if (!content) throw new ApiError('not_found', 'The file is no longer on this device.');
    return content;
  }

  /** Cancels the upload if it is in flight. */
  async removeUpload(upload: Upload): Promise<void> {
    this.#attemptById.get(upload.id)?.abort();
    this.store.setState(({ items }) => ({
      items: items.filter((item) => item.upload.id !== upload.id),
    }));
    await this.#directory.deleteFile(getStoredName(upload));
    this.#saveUploads(this.listUploads().filter(({ id }) => id !== upload.id));
  }

  async erase(): Promise<void> {
    for (const upload of this.listUploads()) await this.removeUpload(upload);
  }

  async #runAttempt(upload: Upload, signal: AbortSignal): Promise<void> {
    try {
      await this.#sendUpload(upload, await this.getContent(upload), {
        signal,
        onProgress: (progress) => this.#updateItem(upload, { progress }),
      });
      await this.removeUpload(upload);
    } catch (error) {
      this.#updateItem(upload, {
        progress: null,
        refusal: error instanceof ApiError ? error.message : null,
      });
    } finally {
      this.#attemptById.delete(upload.id);
    }
  }

  #saveUploads(uploads: Upload[]): void {
    this.#preferences.setItem(this.#preferenceKey, JSON.stringify(uploads));
  }

  #updateItem({ id }: Upload, changes: Partial<QueuedUpload>): void {
    this.store.setState(({ items }) => ({
      items: items.map((item) => (item.upload.id === id ? { ...item, ...changes } : item)),
    }));
  }
}

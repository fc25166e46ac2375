export interface BlobAddress {
  workspaceId: string;
  blobKey: string;
}

/** Stores the attachments' bytes. Several server processes may share one store. */
export interface FileStore {
  /**
   * Stores `chunks` durably, unless they or `validateFile` throw. Files are immutable: when
   * `address` already holds one, that file is kept and the result is false.
   */
  createFile(
    address: BlobAddress,
    chunks: AsyncIterable<Uint8Array>,
    validateFile: (file: Blob) => Promise<void>,
  ): Promise<boolean>;
  /** Resolves to null when there is no such file. */
  readFile(address: BlobAddress): Promise<ReadableStream<Uint8Array> | null>;
  /** Succeeds when there is no such file. */
  deleteFile(address: BlobAddress): Promise<void>;
  deleteWorkspaceFiles(workspaceId: string): Promise<void>;
  /** Deletes what `createFile` left behind in a process that crashed. */
  deletePartialFiles(): Promise<void>;
}

/** The store is full or not writable; the request may succeed later. */
export class FileStoreUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The file store is unavailable', { cause });
    this.name = 'FileStoreUnavailableError';
  }
}

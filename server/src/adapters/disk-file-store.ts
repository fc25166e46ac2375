import { randomUUID } from 'node:crypto';
import { createReadStream, openAsBlob } from 'node:fs';
import { link, mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import { DIRECTORY_OPTIONS, FILES_DIRECTORY_NAME } from '../config/data-directory.ts';
import {
  type BlobAddress,
  type FileStore,
  FileStoreUnavailableError,
} from '../ports/file-store.ts';

const UNAVAILABLE_ERROR_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG', 'EROFS', 'EACCES', 'EIO', 'EMFILE'];
/** Longer than any pause in a live upload, which another process may be receiving. */
const PARTIAL_FILE_MAX_AGE_MS = MILLISECONDS_PER_HOUR;

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

function ignoreMissingFile(error: unknown): null {
  if (hasErrorCode(error, 'ENOENT')) return null;
  throw error;
}

async function syncDirectory(path: string): Promise<void> {
  await using directory = await open(path);
  await directory.sync();
}

/** Atomic like a rename, but it never replaces `path`: it returns false instead. */
async function linkExclusively(existingPath: string, path: string): Promise<boolean> {
  try {
    await link(existingPath, path);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'EEXIST')) return false;
    throw error;
  }
}

/** Opens the file on the first read, so that a stream which is never read holds no descriptor. */
async function* readChunks(path: string): AsyncGenerator<Uint8Array> {
  yield* createReadStream(path);
}

/** Keeps each file at `dataDirectory/files/<workspaceId>/<blobKey>`. */
export function createDiskFileStore(dataDirectory: string): FileStore {
  const rootDirectory = join(dataDirectory, FILES_DIRECTORY_NAME);
  const partialDirectory = join(rootDirectory, '.partial');
  const getPath = ({ workspaceId, blobKey }: BlobAddress): string =>
    join(rootDirectory, workspaceId, blobKey);

  async function publishFile(partialPath: string, path: string): Promise<boolean> {
    await mkdir(dirname(path), DIRECTORY_OPTIONS);
    const isCreated = await linkExclusively(partialPath, path);
    // A new file or directory is durable only once the directory that lists it is synced.
    await Promise.all([dirname(path), rootDirectory, dataDirectory].map(syncDirectory));
    return isCreated;
  }

  return {
    async createFile(address, chunks, validateFile) {
      const partialPath = join(partialDirectory, randomUUID());
      try {
        await mkdir(partialDirectory, DIRECTORY_OPTIONS);
        await writeFile(partialPath, chunks, { flush: true, mode: 0o600 });
        await validateFile(await openAsBlob(partialPath));
        return await publishFile(partialPath, getPath(address));
      } catch (error) {
        const isUnavailable = hasErrorCode(error, ...UNAVAILABLE_ERROR_CODES);
        throw isUnavailable ? new FileStoreUnavailableError(error) : error;
      } finally {
        await rm(partialPath, { force: true });
      }
    },
    async readFile(address) {
      const path = getPath(address);
      const stats = await stat(path).catch(ignoreMissingFile);
      return stats && ReadableStream.from(readChunks(path));
    },
    deleteFile: (address) => rm(getPath(address), { force: true }),
    deleteWorkspaceFiles: (workspaceId) =>
      rm(join(rootDirectory, workspaceId), { recursive: true, force: true }),
    async deletePartialFiles() {
      const names = await readdir(partialDirectory).catch(ignoreMissingFile);
      for (const name of names ?? []) {
        const path = join(partialDirectory, name);
        const stats = await stat(path).catch(ignoreMissingFile);
        if (stats && Date.now() - stats.mtimeMs > PARTIAL_FILE_MAX_AGE_MS)
          await rm(path, { force: true });
      }
    },
  };
}

import { UserFacingError } from '@crm/domain/api/errors';
import { getFileExtension } from '@crm/domain/rules/attachment-files';
import type { FileContent, FileDirectory } from '../ports/files.ts';

export interface StoredFileKey {
  /** The attachment's id. */
  id: string;
  mimeType: string;
}

/** The extension matters: the iOS viewer takes a local file's type from it. */
export function getStoredName({ id, mimeType }: StoredFileKey): string {
  return `${id}.${getFileExtension(mimeType)}`;
}

export function getStoredId(storedName: string): string {
  return storedName.replace(/\.\w+$/, '');
}

export function storeFile(
  directory: FileDirectory,
  key: StoredFileKey,
  source: FileContent | ArrayBuffer,
): Promise<FileContent> {
  return directory.writeFile(getStoredName(key), source).catch((error: unknown) => {
    console.warn(error);
    throw new UserFacingError(
      'The file could not be saved on this device. Check its free space and try again.',
    );
  });
}

import { getDownloadName } from '@crm/domain/rules/attachment-files';
import { toSafeFileName } from '@crm/domain/rules/safe-file-name';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { FileStore } from '../../../ports/file-store.ts';
import type { ZipEntry } from '../files/zip-file.ts';

/** Leaves room in a file name for the attachment's own name. */
const MAX_PARENT_NAME_LENGTH = 50;

interface ArchivedFile extends Pick<RecordOf<'attachments'>, 'id' | 'workspaceId' | 'blobKey'> {
  path: string;
}

/** The attachments of one archive, each under a readable path of its own. */
export class AttachmentEntries {
  readonly files: ArchivedFile[] = [];
  readonly #useCountByPath = new Map<string, number>();

  /** Returns the file's path. Users' text never adds a directory level to it. */
  addAttachment(
    attachment: RecordOf<'attachments'>,
    directory: string,
    parentName: string,
  ): string {
    const prefix = Array.from(parentName).slice(0, MAX_PARENT_NAME_LENGTH).join('');
    const path = this.#reservePath(directory, prefix, getDownloadName(attachment));
    const { id, workspaceId, blobKey } = attachment;
    this.files.push({ id, workspaceId, blobKey, path });
    return path;
  }

  /** A file that the store no longer has is listed, so that it does not block all the others. */
  async *readEntries(fileStore: FileStore): AsyncGenerator<ZipEntry> {
    const missingPaths: string[] = [];
    for (const file of this.files) {
      const chunks = await fileStore.readFile(file);
      if (chunks) yield { path: file.path, chunks };
      else missingPaths.push(file.path);
    }
    if (missingPaths.length > 0)
      yield { path: 'Missing files.txt', chunks: [missingPaths.join('\n')] };
  }

  #reservePath(directory: string, prefix: string, fileName: string): string {
    const path = `${directory}/${toSafeFileName(`${prefix} - ${fileName}`)}`;
    // Most file systems ignore letter case and Unicode normalisation.
    const key = path.normalize().toLowerCase();
    const useCount = (this.#useCountByPath.get(key) ?? 0) + 1;
    this.#useCountByPath.set(key, useCount);
    return useCount === 1
      ? path
      : this.#reservePath(directory, `${prefix} (${useCount})`, fileName);
  }
}

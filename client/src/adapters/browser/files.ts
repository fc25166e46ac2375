import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileContent, FileDirectory, Files } from '../../data/ports/files.ts';
import { FileDropTarget } from './file-drop-target.tsx';
import { pickDocuments, pickPhotos, releasePickedFiles, takePhoto } from './file-pickers.ts';

/** Safari reads a download's URL only after the user has confirmed it. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function toBlob(source: FileContent | ArrayBuffer, type?: string): Blob {
  const part = 'uri' in source ? source.blob : source;
  if (!part) throw new Error('source.blob is required in a browser');
  return new Blob([part], { type });
}

/** One IndexedDB database per directory. */
function openDirectory(directoryName: string): FileDirectory {
  const store = createStore(directoryName, 'files');
  const urlByName = new Map<string, string>();

  async function findFile(name: string): Promise<FileContent | null> {
    const blob = await get<Blob>(name, store);
    if (!blob) return null;
    const uri = urlByName.get(name) ?? URL.createObjectURL(blob);
    urlByName.set(name, uri);
    return { uri, blob };
  }

  return {
    async writeFile(name, source) {
      // A picked File only refers to the user's own file, which may move, so its bytes are copied.
      await set(name, new Blob([await toBlob(source).arrayBuffer()]), store);
      // The stored Blob is on disk, where the one above is in memory.
      const content = await findFile(name);
      if (!content) throw new Error(`The file "${name}" was deleted while it was being written`);
      return content;
    },
    findFile,
    listNames: () => keys<string>(store),
    async deleteFile(name) {
      await del(name, store);
      URL.revokeObjectURL(urlByName.get(name) ?? '');
      urlByName.delete(name);
    },
  };
}

export function createBrowserFiles(): Files {
  return {
    pickDocuments,
    hasPhotoPickers: matchMedia('(pointer: coarse)').matches,
    pickPhotos,
    takePhoto,
    // A reloaded page has no access to what its file chooser returned.
    findPhotosTakenSince: async () => [],
    DropTarget: FileDropTarget,
    openDirectory,
    async shareFile({ fileName, mimeType, content }) {
      const href = URL.createObjectURL(toBlob(content, mimeType));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
    },
    deleteTemporaryFiles: async () => releasePickedFiles(),
  };
}

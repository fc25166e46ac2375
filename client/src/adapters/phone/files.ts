import { toSafeFileName } from '@crm/domain/rules/safe-file-name';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileContent, FileDirectory, Files } from '../../data/ports/files.ts';
import {
  findPhotosTakenSince,
  IMAGE_PICKER_DIRECTORY_NAME,
  pickDocuments,
  pickPhotos,
  takePhoto,
} from './file-pickers.ts';

const TEMPORARY_DIRECTORY_NAME = 'temporary-files';
/** Where Expo's modules put their results, inside the cache directory. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', IMAGE_PICKER_DIRECTORY_NAME, 'ImageManipulator'];
const CREATE_OPTIONS = { intermediates: true, idempotent: true };

/** Android rejects a second share while one is open. */
let isSharing = false;

async function writeTemporaryFile(name: string, source: FileContent | ArrayBuffer): Promise<File> {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create(CREATE_OPTIONS);
  const file = new File(directory, name);
  if ('uri' in source) await new File(source.uri).copy(file);
  else await file.write(new Uint8Array(source));
  return file;
}

/** In the document directory, because the system purges the cache directory. */
function openDirectory(directoryName: string): FileDirectory {
  const directory = new Directory(Paths.document, directoryName);
  return {
    async writeFile(name, source) {
      const temporaryFile = await writeTemporaryFile(name, source);
      directory.create(CREATE_OPTIONS);
      const file = new File(directory, name);
      await temporaryFile.move(file, { overwrite: true });
      return { uri: file.uri };
    },
    async findFile(name) {
      const file = new File(directory, name);
      return file.exists ? { uri: file.uri } : null;
    },
    listNames: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
  };
}

export const phoneFiles: Files = {
  pickDocuments,
  hasPhotoPickers: true,
  pickPhotos,
  takePhoto,
  findPhotosTakenSince,
  DropTarget: ({ children }) => children,
  openDirectory,
  async shareFile({ fileName, mimeType, content }) {
    if (isSharing) return;
    isSharing = true;
    try {
      const file = await writeTemporaryFile(toSafeFileName(fileName), content);
      await shareAsync(file.uri, {
        // Given a type, iOS appends its preferred extension: "receipt.jpg.jpeg".
        mimeType: Platform.OS === 'android' ? mimeType : undefined,
        dialogTitle: fileName,
      });
    } finally {
      isSharing = false;
    }
  },
  async deleteTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

/** `file` is `{ fileName, mimeType, bytes }`. Its content carries the bytes for `TestTransport`. */
function toLocalFile({ fileName, mimeType, bytes }) {
  const content = { uri: `file:///picked/${fileName}`, bytes };
  return { fileName, mimeType, sizeBytes: bytes.length, content };
}

function readBytes(source) {
  return Buffer.from(source.bytes ?? source);
}

/** The `files` port in memory. */
export class TestFiles {
  hasPhotoPickers = true;
  isCameraDenied = false;
  /** The `{ fileName, mimeType, bytes }` that the next picker returns. Empty means cancelled. */
  nextPickedFiles = [];
  /** The `{ fileName, mimeType, bytes }` of everything handed to the share sheet. */
  sharedFiles = [];
  /** Keyed by `directory/name`. */
  storedFiles = new Map();
  DropTarget = ({ children }) => children;

  async pickDocuments() {
    return this.nextPickedFiles.splice(0).map(toLocalFile);
  }

  pickPhotos() {
    return this.pickDocuments();
  }

  async takePhoto() {
    return this.isCameraDenied ? 'denied' : this.pickDocuments();
  }

  findPhotosTakenSince() {
    return this.pickDocuments();
  }

  openDirectory(directoryName) {
    const prefix = `${directoryName}/`;
    return {
      writeFile: async (name, source) => {
        const content = { uri: `file:///${prefix}${name}`, bytes: readBytes(source) };
        this.storedFiles.set(prefix + name, content);
        return content;
      },
      findFile: async (name) => this.storedFiles.get(prefix + name) ?? null,
      listNames: async () =>
        [...this.storedFiles.keys()]
          .filter((path) => path.startsWith(prefix))
          .map((path) => path.slice(prefix.length)),
      deleteFile: async (name) => void this.storedFiles.delete(prefix + name),
    };
  }

  async shareFile({ fileName, mimeType, content }) {
    this.sharedFiles.push({ fileName, mimeType, bytes: readBytes(content) });
  }

  async deleteTemporaryFiles() {
    this.sharedFiles = [];
  }
}

import { createFieldError } from '../api/errors.ts';
import { formatFileSize, MEGABYTE } from '../format/file-size.ts';

export const MAX_ATTACHMENT_BYTES = 20 * MEGABYTE;

export type FileKind = 'image' | 'pdf' | 'document' | 'spreadsheet' | 'presentation';

interface FileType {
  kind: FileKind;
  mimeType: string;
  /** The first is the preferred one. */
  extensions: string[];
}

export interface FileDescription {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

const OPEN_XML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** SVG and HTML are absent because they can contain scripts. */
const FILE_TYPES: FileType[] = [
  { kind: 'image', mimeType: 'image/jpeg', extensions: ['jpg', 'jpeg', 'jfif'] },
  { kind: 'image', mimeType: 'image/png', extensions: ['png'] },
  { kind: 'image', mimeType: 'image/gif', extensions: ['gif'] },
  { kind: 'image', mimeType: 'image/webp', extensions: ['webp'] },
  { kind: 'image', mimeType: 'image/avif', extensions: ['avif'] },
  { kind: 'image', mimeType: 'image/heic', extensions: ['heic'] },
  { kind: 'image', mimeType: 'image/heif', extensions: ['heif'] },
  { kind: 'image', mimeType: 'image/bmp', extensions: ['bmp'] },
  { kind: 'image', mimeType: 'image/tiff', extensions: ['tiff', 'tif'] },
  { kind: 'pdf', mimeType: 'application/pdf', extensions: ['pdf'] },
  { kind: 'document', mimeType: 'application/msword', extensions: ['doc'] },
  { kind: 'document', mimeType: `${OPEN_XML}.wordprocessingml.document`, extensions: ['docx'] },
  { kind: 'document', mimeType: `${OPEN_DOCUMENT}.text`, extensions: ['odt'] },
  { kind: 'document', mimeType: 'application/rtf', extensions: ['rtf'] },
  { kind: 'spreadsheet', mimeType: 'application/vnd.ms-excel', extensions: ['xls'] },
  { kind: 'spreadsheet', mimeType: `${OPEN_XML}.spreadsheetml.sheet`, extensions: ['xlsx'] },
  { kind: 'spreadsheet', mimeType: `${OPEN_DOCUMENT}.spreadsheet`, extensions: ['ods'] },
  { kind: 'presentation', mimeType: 'application/vnd.ms-powerpoint', extensions: ['ppt'] },
  {
    kind: 'presentation',
    mimeType: `${OPEN_XML}.presentationml.presentation`,
    extensions: ['pptx'],
  },
  { kind: 'presentation', mimeType: `${OPEN_DOCUMENT}.presentation`, extensions: ['odp'] },
];

export const ATTACHMENT_MIME_TYPES = FILE_TYPES.map((type) => type.mimeType);

function findTypeByMimeType(mimeType: string): FileType | undefined {
  return FILE_TYPES.find((type) => type.mimeType === mimeType);
}

function findTypeByFileName(fileName: string): FileType | undefined {
  const lowerCaseName = fileName.toLowerCase();
  return FILE_TYPES.find(({ extensions }) =>
    extensions.some((extension) => lowerCaseName.endsWith(`.${extension}`)),
  );
}

/** Returns null for a type that cannot be attached. */
export function getFileKind(mimeType: string): FileKind | null {
  return findTypeByMimeType(mimeType)?.kind ?? null;
}

export function getFileExtension(mimeType: string): string {
  return findTypeByMimeType(mimeType)?.extensions[0] ?? 'bin';
}

/** Pickers report no type or a generic one for some files, so a known extension takes precedence. */
export function resolveMimeType({ fileName, mimeType }: FileDescription): string {
  return findTypeByFileName(fileName)?.mimeType ?? mimeType;
}

/** Appends the type's extension where it is missing, so that the file opens in the right program. */
export function getDownloadName({ fileName, mimeType }: FileDescription): string {
  const hasExtension = findTypeByFileName(fileName)?.kind === getFileKind(mimeType);
  return hasExtension ? fileName : `${fileName}.${getFileExtension(mimeType)}`;
}

/** The app calls this before sending, and the server before it issues an upload URL. */
export function assertAttachable({ fileName, mimeType, sizeBytes }: FileDescription): void {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    const limit = formatFileSize(MAX_ATTACHMENT_BYTES);
    const message = `“${fileName}” is ${formatFileSize(sizeBytes)}. Files can be up to ${limit}.`;
    throw createFieldError('too_large', 'sizeBytes', message);
  }
  if (getFileKind(mimeType) === null) {
    const message = `“${fileName}” cannot be attached. Choose a photo, a PDF or an Office document.`;
    throw createFieldError('unsupported_type', 'mimeType', message);
  }
  if (sizeBytes === 0) throw createFieldError('invalid', 'sizeBytes', `“${fileName}” is empty.`);
}

import { ApiError } from '@crm/domain/api/errors';
import { formatFileSize } from '@crm/domain/format/file-size';
import { getFileKind, MAX_ATTACHMENT_BYTES } from '@crm/domain/rules/attachment-files';
import type { BlobRow } from './blobs.ts';

/** Enough to recognise every accepted format, or its container. */
const HEADER_BYTES = 4100;
/** The container of .doc, .xls and .ppt files, and of any password-protected Office file. */
const COMPOUND_FILE_TYPE = 'application/x-cfb';
/** The container of the newer Office formats, which only the complete archive tells apart. */
const ZIP_TYPE = 'application/zip';

async function assertDetectedType(
  content: Blob,
  declaredType: string,
  officeContainerTypes: string[],
): Promise<void> {
  // Imported on first use, to keep the idle server small.
  const { fileTypeFromBlob } = await import('file-type');
  const detectedType = (await fileTypeFromBlob(content))?.mime.replace('/apng', '/png') ?? '';
  const declaredKind = getFileKind(declaredType);
  if (getFileKind(detectedType) === declaredKind) return;
  const isOfficeFile = declaredKind !== 'image' && declaredKind !== 'pdf';
  if (isOfficeFile && officeContainerTypes.includes(detectedType)) return;
  throw new ApiError(
    'unsupported_type',
    'This file is not what its name says. Attach a photo, a PDF or an Office document.',
  );
}

export function assertFileType({ mimeType }: BlobRow, file: Blob): Promise<void> {
  return assertDetectedType(file, mimeType, [COMPOUND_FILE_TYPE]);
}

export function assertNotOversized({ sizeBytes }: BlobRow, byteCount: number): void {
  if (byteCount <= sizeBytes) return;
  throw new ApiError(
    'too_large',
    `This file is larger than announced. Files can be up to ${formatFileSize(MAX_ATTACHMENT_BYTES)}.`,
  );
}

/** Yields `chunks`, and throws as soon as they contradict the declared type or size of `blob`. */
export async function* validateChunks(
  blob: BlobRow,
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const header = new Uint8Array(HEADER_BYTES);
  let byteCount = 0;
  for await (const chunk of chunks) {
    const offset = byteCount;
    byteCount += chunk.length;
    assertNotOversized(blob, byteCount);
    if (offset < HEADER_BYTES) {
      header.set(chunk.subarray(0, HEADER_BYTES - offset), offset);
      if (byteCount >= HEADER_BYTES)
        await assertDetectedType(new Blob([header]), blob.mimeType, [COMPOUND_FILE_TYPE, ZIP_TYPE]);
    }
    yield chunk;
  }
  if (byteCount < blob.sizeBytes)
    throw new ApiError('invalid', 'Only part of the file arrived. Try again.');
}

import type { AttachmentParent } from '@crm/domain/entities/attachment';
import type { FileDescription } from '@crm/domain/rules/attachment-files';
import { isApiError } from '../api.ts';
import type { Client } from '../client.ts';
import { sendBytes, toServerPath, type TransferOptions } from '../file-transfers.ts';
import type { FileContent } from '../ports/files.ts';
import { sendWrite } from '../writes.ts';

export interface Upload extends AttachmentParent, FileDescription {
  /** Becomes the record's id, so that a retry after a lost response creates no second record. */
  id: string;
}

/** Returns the blob's key. */
async function uploadBlob(
  { api, ports }: Client,
  upload: Upload,
  content: FileContent,
  options: TransferOptions,
): Promise<string> {
  const { body } = await api.send<{ blobKey: string; url: string }>({
    method: 'POST',
    path: '/v1/attachments/upload-url',
    body: upload,
    signal: options.signal,
  });
  await sendBytes(ports.transport, {
    ...options,
    method: 'PUT',
    path: toServerPath(body.url),
    body: { ...upload, content },
  });
  return body.blobKey;
}

/** Creates the record only after the upload has succeeded. An expired URL is replaced once. */
export async function sendAttachment(
  client: Client,
  upload: Upload,
  content: FileContent,
  options: TransferOptions,
): Promise<void> {
  const blobKey = await uploadBlob(client, upload, content, options).catch((error: unknown) => {
    if (!isApiError(error, 'forbidden')) throw error;
    return uploadBlob(client, upload, content, options);
  });
  await sendWrite(client, {
    method: 'POST',
    path: '/v1/attachments',
    body: { ...upload, blobKey },
  });
  // An aborted upload may belong to a session whose files have been erased.
  if (options.signal?.aborted) return;
  // Keeping the file only saves a download, so a failure here does not fail the upload.
  await client.attachmentCache.loadFile(upload, content).catch(console.warn);
}

import { createFieldError } from '@crm/domain/api/errors';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { BlobAddress } from '../../ports/file-store.ts';
import type { Change } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import { findBlob, updateBlob } from './blobs.ts';

async function attachBlob(
  { connection }: Transaction,
  attachment: RecordOf<'attachments'>,
): Promise<void> {
  const blob = await findBlob(connection, attachment);
  if (blob?.status === 'attached') {
    throw createFieldError('conflict', 'blobKey', 'This upload is already attached to a record.');
  }
  const changes = { status: 'attached', expiresAt: null } as const;
  if (!blob || !(await updateBlob(connection, blob, 'uploaded', changes))) {
    throw createFieldError('invalid', 'blobKey', 'The upload did not finish. Send the file again.');
  }
  for (const fieldName of ['mimeType', 'sizeBytes'] as const) {
    if (attachment[fieldName] !== blob[fieldName])
      throw createFieldError('invalid', fieldName, 'This does not match the uploaded file.');
  }
}

export async function attachBlobs(
  transaction: Transaction,
  changes: Change<'attachments'>[],
): Promise<void> {
  for (const { previous, current } of changes) {
    if (previous === null) await attachBlob(transaction, current);
  }
}

async function deleteFiles(
  { files, logger }: Transaction['services'],
  addresses: BlobAddress[],
): Promise<void> {
  try {
    for (const address of addresses) await files.deleteFile(address);
  } catch (error) {
    logger.warn({ err: error }, 'Deleting files failed; the next sweep retries');
  }
}

/** The rows stay until the next sweep, which deletes any file that a crash left behind. */
export async function releaseBlobs(
  { connection, now, services, commitCallbacks }: Transaction,
  attachments: RecordOf<'attachments'>[],
): Promise<void> {
  for (const attachment of attachments) {
    await updateBlob(connection, attachment, 'attached', { status: 'deleted', expiresAt: now });
  }
  commitCallbacks.push(() => void deleteFiles(services, attachments));
}

import type { Connection } from '../../database/database.ts';
import type { ServerTables } from '../../database/tables.ts';
import type { BlobAddress } from '../../ports/file-store.ts';

export type BlobRow = ServerTables['blobs'];

/** Returns undefined for a blob whose deletion has begun. */
export function findBlob(
  { db }: Connection,
  { workspaceId, blobKey }: BlobAddress,
): Promise<BlobRow | undefined> {
  return db
    .selectFrom('blobs')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, blobKey }))
    .where('status', '!=', 'deleted')
    .executeTakeFirst();
}

/** Compare-and-set: returns false, and changes nothing, unless the blob has `expectedStatus`. */
export async function updateBlob(
  { db }: Connection,
  { workspaceId, blobKey }: BlobAddress,
  expectedStatus: BlobRow['status'],
  changes: Partial<BlobRow>,
): Promise<boolean> {
  const updatedRows = await db
    .updateTable('blobs')
    .set(changes)
    .where((eb) => eb.and({ workspaceId, blobKey, status: expectedStatus }))
    .returning('blobKey')
    .execute();
  return updatedRows.length > 0;
}

import type { Kysely } from 'kysely';
import { createTable } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'blobs',
    {
      workspaceId: 'text',
      blobKey: 'text',
      mimeType: 'text',
      sizeBytes: 'bigint',
      status: 'text',
      expiresAt: 'text?',
    },
    ['workspaceId', 'blobKey'],
  );
  await db.schema.createIndex('blobs_expiresAt').on('blobs').column('expiresAt').execute();
}

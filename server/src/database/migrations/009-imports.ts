import type { Kysely } from 'kysely';
import { createTable } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'imports',
    {
      workspaceId: 'text',
      id: 'text',
      createdBy: 'text',
      createdAt: 'text',
      entityName: 'text',
      eventId: 'text?',
      fileName: 'text',
      createdEntityNames: 'text',
      firstChangeNumber: 'bigint',
      lastChangeNumber: 'bigint',
      recordCount: 'bigint',
      deletedCount: 'bigint?',
    },
    ['workspaceId', 'id'],
  );
}

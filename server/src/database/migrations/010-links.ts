import type { Kysely } from 'kysely';
import { createTable, createWorkspaceIndex } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'links',
    {
      id: 'text',
      workspaceId: 'text',
      token: 'text',
      kind: 'text',
      targetId: 'text?',
      vendorId: 'text?',
      memberId: 'text',
      createdAt: 'text',
    },
    ['workspaceId', 'id'],
  );
  await db.schema.createIndex('links_token').on('links').column('token').unique().execute();
  await createWorkspaceIndex(db, 'links', ['targetId']);
}

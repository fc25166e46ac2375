import type { Kysely } from 'kysely';
import { createTable } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'password-resets',
    {
      authUid: 'text',
      addressHash: 'text',
      workspaceId: 'text',
      codeHash: 'text',
      linkCodeHash: 'text',
      failureCount: 'bigint',
      expiresAt: 'text',
    },
    ['authUid', 'addressHash'],
  );
  await createTable(
    db,
    'known-addresses',
    { authUid: 'text', addressHash: 'text', workspaceId: 'text', expiresAt: 'text' },
    ['authUid', 'addressHash'],
  );
  await createTable(db, 'deleted-workspaces', { id: 'text' }, ['id']);
}

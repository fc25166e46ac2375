import type { Kysely } from 'kysely';
import { createTable } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'queued-mails',
    {
      id: 'text',
      workspaceId: 'text',
      queueName: 'text',
      batchIndex: 'bigint',
      encryptedMessage: 'text',
      attemptCount: 'bigint',
      nextAttemptAt: 'text',
      expiresAt: 'text',
    },
    ['id'],
  );
  await db.schema
    .createIndex('queued-mails_order')
    .on('queued-mails')
    .columns(['queueName', 'batchIndex', 'nextAttemptAt'])
    .execute();

  await createTable(db, 'throttles', { keyHash: 'text', useCount: 'bigint', expiresAt: 'text' }, [
    'keyHash',
  ]);
  await createTable(db, 'server-state', { name: 'text', value: 'text' }, ['name']);
}

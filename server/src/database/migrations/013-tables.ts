import type { Kysely } from 'kysely';
import { createEntityTable, createFilterIndexes } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'tables', { functionId: 'text', name: 'text', capacity: 'bigint' }, [
    'functionId',
  ]);
  await db.schema.alterTable('invitations').addColumn('tableId', 'text').execute();
  await createFilterIndexes(db, 'invitations', ['tableId']);
}

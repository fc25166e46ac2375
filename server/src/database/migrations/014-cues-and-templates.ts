import type { Kysely } from 'kysely';
import { createEntityTable } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(
    db,
    'cues',
    {
      functionId: 'text',
      title: 'text',
      startTime: 'text',
      startsNextDay: 'boolean',
      durationMinutes: 'bigint?',
      assigneeId: 'text?',
      vendorId: 'text?',
      notes: 'text?',
    },
    ['functionId', 'assigneeId', 'vendorId'],
  );
  await createEntityTable(db, 'templates', { name: 'text', currency: 'text', plan: 'text' });
}

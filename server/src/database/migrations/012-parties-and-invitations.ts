import type { Kysely } from 'kysely';
import { createEntityTable, createWorkspaceIndex } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'parties', { eventId: 'text', name: 'text' }, ['eventId']);
  await createEntityTable(
    db,
    'invitations',
    {
      guestId: 'text',
      functionId: 'text',
      rsvp: 'text',
      checkedInAt: 'text?',
      checkedInBy: 'text?',
    },
    ['guestId', 'functionId'],
  );
  await createWorkspaceIndex(db, 'invitations', ['guestId', 'functionId']);
}

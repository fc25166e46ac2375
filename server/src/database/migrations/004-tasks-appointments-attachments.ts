import type { Kysely } from 'kysely';
import { createEntityTable } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(
    db,
    'tasks',
    {
      title: 'text',
      parentType: 'text',
      parentId: 'text',
      dueAt: 'text?',
      reminderMinutes: 'bigint?',
      assigneeId: 'text',
      status: 'text',
      completedAt: 'text?',
    },
    ['parentId', 'assigneeId', 'status'],
  );
  await createEntityTable(
    db,
    'appointments',
    {
      title: 'text',
      startAt: 'text',
      endAt: 'text',
      location: 'text?',
      contactId: 'text?',
      leadId: 'text?',
      eventId: 'text?',
      assigneeId: 'text',
      reminderMinutes: 'bigint?',
    },
    ['contactId', 'leadId', 'eventId', 'assigneeId'],
  );
  await createEntityTable(
    db,
    'attachments',
    {
      parentType: 'text',
      parentId: 'text',
      fileName: 'text',
      mimeType: 'text',
      sizeBytes: 'bigint',
      blobKey: 'text',
      uploadedBy: 'text?',
    },
    ['parentId', 'blobKey'],
  );
}

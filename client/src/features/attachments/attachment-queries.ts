import type { AttachmentParent } from '@crm/domain/entities/attachment';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';

export type Attachment = RecordOf<'attachments'>;

/** Newest first. */
export function listAttachments(
  db: Reader,
  { parentType, parentId }: AttachmentParent,
  limit: number,
): Promise<Attachment[]> {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where('parentId', '=', parentId)
    .where('parentType', '=', parentType)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

/** The attachments of the event, and of its lead, tasks and expenses. */
export function listRelatedAttachments(
  db: Reader,
  eventId: string,
  leadId: string | null,
): Promise<Attachment[]> {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where((eb) =>
      eb.or([
        eb('parentId', 'in', leadId === null ? [eventId] : [eventId, leadId]),
        eb(
          'parentId',
          'in',
          eb.selectFrom('tasks').select('tasks.id').where('tasks.parentId', '=', eventId),
        ),
        eb(
          'parentId',
          'in',
          eb.selectFrom('expenses').select('expenses.id').where('expenses.eventId', '=', eventId),
        ),
      ]),
    )
    .execute();
}

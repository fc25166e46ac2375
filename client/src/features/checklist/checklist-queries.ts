import { sumBy } from '@crm/domain/collections';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';

export type ChecklistItem = RecordOf<'checklist-items'>;

export function listChecklistItems(db: Reader, eventId: string): Promise<ChecklistItem[]> {
  return db
    .selectFrom('checklist-items')
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('order')
    .orderBy('id')
    .execute();
}

export async function countChecklistItems(
  db: Reader,
  eventId: string,
): Promise<{ done: number; all: number }> {
  const rows = await db
    .selectFrom('checklist-items')
    .select((eb) => ['done', eb.fn.countAll<number>().as('itemCount')])
    .where('eventId', '=', eventId)
    .groupBy('done')
    .execute();
  return {
    done: rows.find((row) => row.done)?.itemCount ?? 0,
    all: sumBy(rows, (row) => row.itemCount),
  };
}

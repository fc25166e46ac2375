import type { BatchOperation } from '@crm/domain/api/batch';
import type { Client } from '../../data/client.ts';
import { sendBatch } from '../../data/writes.ts';
import type { ChecklistItem } from './checklist-queries.ts';

/** `items` is the whole checklist. Each item whose `order` changes is updated, in one request. */
export async function moveChecklistItem(
  client: Client,
  items: readonly ChecklistItem[],
  itemId: string,
  targetIndex: number,
): Promise<void> {
  const movedItem = items.find((item) => item.id === itemId);
  if (!movedItem) return;
  const reorderedItems = items.filter((item) => item !== movedItem);
  reorderedItems.splice(targetIndex, 0, movedItem);

  const operations: BatchOperation[] = [];
  for (const [order, item] of reorderedItems.entries()) {
    if (item.order === order) continue;
    operations.push({
      action: 'update',
      entity: 'checklist-items',
      id: item.id,
      values: { order },
    });
  }
  if (operations.length > 0) await sendBatch(client, operations);
}

import { groupBy } from '@crm/domain/collections';
import { readInputId } from '../../records/input-id.ts';
import type { Transaction } from '../../records/transaction.ts';

/** Gives each item without an `order` the next one in its event's checklist. */
export async function fillChecklistOrder(
  { db }: Transaction,
  items: Record<string, unknown>[],
): Promise<void> {
  const unorderedItems = items.filter((item) => item.order === undefined);
  for (const [eventId, eventItems] of groupBy(unorderedItems, (item) =>
    readInputId(item.eventId),
  )) {
    if (eventId === null) continue;
    const { lastOrder } = await db
      .selectFrom('checklist-items')
      .select((eb) => eb.fn.max<number | null>('order').as('lastOrder'))
      .where('eventId', '=', eventId)
      .executeTakeFirstOrThrow();
    const firstOrder = lastOrder === null ? 0 : lastOrder + 1;
    for (const [index, item] of eventItems.entries()) item.order = firstOrder + index;
  }
}

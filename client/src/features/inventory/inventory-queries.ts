import { groupBy, listDistinct } from '@crm/domain/collections';
import {
  type DailyUsage,
  findPeakUsage,
  listDailyUsage,
  listEventAvailability,
  getFreeQty,
} from '@crm/domain/queries/availability';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import { getSortKey, matchesSearch } from '../../data/copy/search.ts';
import { searchRecords } from '../../data/record-queries.ts';

export type InventoryItem = RecordOf<'inventory-items'>;
export type Allocation = RecordOf<'inventory-allocations'>;

export interface ItemSummary extends InventoryItem {
  /** The coming date on which events hold the most. */
  peakUsage: DailyUsage | null;
}

export interface EventAllocation extends Allocation {
  itemName: string;
  /** How many more the event could take. */
  freeQty: number;
}

export interface ItemAllocation
  extends Allocation, Pick<RecordOf<'events'>, 'status' | 'firstDay' | 'lastDay'> {
  eventName: string;
}

export async function listItemSummaries(
  db: Reader,
  { searchText, today }: { searchText: string; today: string },
  limit: number,
): Promise<ItemSummary[]> {
  const items = await searchRecords(db, { entityName: 'inventory-items', searchText }, limit);
  const usages = await listDailyUsage(db, {
    itemIds: items.map((item) => item.id),
    fromDate: today,
  });
  const usagesByItemId = groupBy(usages, (usage) => usage.itemId);
  return items.map((item) => ({
    ...item,
    peakUsage: findPeakUsage(usagesByItemId.get(item.id) ?? []),
  }));
}

export async function listEventAllocations(
  db: Reader,
  { eventId, searchText }: { eventId: string; searchText: string },
  limit: number,
): Promise<EventAllocation[]> {
  const allocations = await db
    .selectFrom('inventory-allocations as allocation')
    .innerJoin('inventory-items as item', 'item.id', 'allocation.itemId')
    .selectAll('allocation')
    .select('item.name as itemName')
    .where('allocation.eventId', '=', eventId)
    .where(matchesSearch(searchText, 'item'))
    .orderBy(getSortKey('item'))
    .limit(limit)
    .execute();
  const itemIds = listDistinct(allocations.map((allocation) => allocation.itemId));
  const availabilities = await listEventAvailability(db, { eventId, itemIds });
  const freeQtyByItemId = new Map(availabilities.map((item) => [item.itemId, getFreeQty(item)]));
  return allocations.map((allocation) => ({
    ...allocation,
    freeQty: freeQtyByItemId.get(allocation.itemId) ?? 0,
  }));
}

/** Events without days count as coming. */
export function listItemAllocations(
  db: Reader,
  { itemId, today, isPast }: { itemId: string; today: string; isPast: boolean },
  limit: number,
): Promise<ItemAllocation[]> {
  const query = db
    .selectFrom('inventory-allocations as allocation')
    .innerJoin('events', 'events.id', 'allocation.eventId')
    .selectAll('allocation')
    .select(['events.name as eventName', 'status', 'firstDay', 'lastDay'])
    .where('allocation.itemId', '=', itemId)
    .limit(limit);
  if (isPast) return query.where('lastDay', '<', today).orderBy('firstDay', 'desc').execute();
  return query
    .where((eb) => eb('lastDay', '>=', today).or('lastDay', 'is', null))
    .orderBy('firstDay', (order) => order.asc().nullsLast())
    .execute();
}

export async function listComingUsage(
  db: Reader,
  { itemId, today }: { itemId: string; today: string },
  limit: number,
): Promise<(DailyUsage & { id: string })[]> {
  const usages = await listDailyUsage(db, { itemIds: [itemId], fromDate: today });
  return usages.slice(0, limit).map((usage) => ({ ...usage, id: usage.date }));
}

import { groupBy, listDistinct, sumBy } from '../collections.ts';
import type { Reader } from '../sql/reader.ts';

/** How much of one item the active events hold on one date. */
export interface DailyUsage {
  itemId: string;
  date: string;
  qty: number;
  eventNames: string[];
}

export interface UsageFilter {
  itemIds?: readonly string[];
  dates?: readonly string[];
  fromDate?: string;
  excludedEventId?: string;
}

export interface AvailabilityFilter {
  eventId: string;
  itemIds: readonly string[];
  /** Narrows the result to some of the event's days; by default it covers all of them. */
  dates?: readonly string[];
  /** The allocation that is being edited, which `allocatedQty` then leaves out. */
  excludedAllocationId?: string;
}

export interface Demand {
  eventId: string;
  /** Defaults to every item that the event holds. */
  itemIds?: string[];
  /** Defaults to all of the event's dates. */
  dates?: string[];
}

export interface ItemAvailability {
  itemId: string;
  itemName: string;
  qtyOnHand: number;
  /** What the event already holds. */
  allocatedQty: number;
  /** The most that the event can hold in total. */
  availableQty: number;
  /** The other events' usage on the event's most constrained date. */
  peakUsage: DailyUsage | null;
}

/** Sorted by date. Cancelled events hold nothing. */
export async function listDailyUsage(db: Reader, filter: UsageFilter): Promise<DailyUsage[]> {
  const { itemIds, dates, fromDate, excludedEventId } = filter;
  if (itemIds?.length === 0 || dates?.length === 0) return [];
  let query = db
    .selectFrom('event-days as day')
    .innerJoin('inventory-allocations as allocation', 'allocation.eventId', 'day.eventId')
    .innerJoin('events', 'events.id', 'day.eventId')
    .select(['allocation.itemId', 'allocation.qty', 'day.date', 'events.name'])
    .where('events.status', '!=', 'cancelled')
    .orderBy('day.date');
  if (itemIds) query = query.where('allocation.itemId', 'in', itemIds);
  if (dates) query = query.where('day.date', 'in', dates);
  if (fromDate) query = query.where('day.date', '>=', fromDate);
  if (excludedEventId) query = query.where('events.id', '!=', excludedEventId);

  const usageByKey = new Map<string, DailyUsage>();
  for (const { itemId, date, qty, name } of await query.execute()) {
    const key = `${itemId}/${date}`;
    const usage = usageByKey.get(key) ?? { itemId, date, qty: 0, eventNames: [] };
    usage.qty += qty;
    usage.eventNames.push(name);
    usageByKey.set(key, usage);
  }
  return [...usageByKey.values()].map((usage) => ({
    ...usage,
    eventNames: listDistinct(usage.eventNames).sort(),
  }));
}

export function findPeakUsage(usages: readonly DailyUsage[]): DailyUsage | null {
  return usages.reduce<DailyUsage | null>(
    (peak, usage) => (peak && peak.qty >= usage.qty ? peak : usage),
    null,
  );
}

export async function listEventAvailability(
  db: Reader,
  { eventId, itemIds, dates, excludedAllocationId }: AvailabilityFilter,
): Promise<ItemAvailability[]> {
  if (itemIds.length === 0) return [];
  const items = await db
    .selectFrom('inventory-items')
    .select(['id', 'name', 'qtyOnHand'])
    .where('id', 'in', itemIds)
    .execute();
  const allocations = await db
    .selectFrom('inventory-allocations')
    .select(['id', 'itemId', 'qty'])
    .where('eventId', '=', eventId)
    .execute();
  const days = await db
    .selectFrom('event-days')
    .select('date')
    .where('eventId', '=', eventId)
    .execute();
  const usages = await listDailyUsage(db, {
    itemIds,
    dates: dates ?? days.map((day) => day.date),
    excludedEventId: eventId,
  });

  const allocationsByItemId = groupBy(
    allocations.filter((allocation) => allocation.id !== excludedAllocationId),
    (allocation) => allocation.itemId,
  );
  const usagesByItemId = groupBy(usages, (usage) => usage.itemId);
  return items.map(({ id, name, qtyOnHand }) => {
    const peakUsage = findPeakUsage(usagesByItemId.get(id) ?? []);
    return {
      itemId: id,
      itemName: name,
      qtyOnHand,
      allocatedQty: sumBy(allocationsByItemId.get(id) ?? [], (allocation) => allocation.qty),
      availableQty: Math.max(0, qtyOnHand - (peakUsage?.qty ?? 0)),
      peakUsage,
    };
  });
}

async function listAllocatedItemIds(db: Reader, eventId: string): Promise<string[]> {
  const allocations = await db
    .selectFrom('inventory-allocations')
    .select('itemId')
    .where('eventId', '=', eventId)
    .execute();
  return allocations.map((allocation) => allocation.itemId);
}

/** Lists the items of which the event holds more than is available. */
export async function listShortages(db: Reader, demand: Demand): Promise<ItemAvailability[]> {
  const itemIds = listDistinct(demand.itemIds ?? (await listAllocatedItemIds(db, demand.eventId)));
  const availabilities = await listEventAvailability(db, { ...demand, itemIds });
  return availabilities.filter((item) => item.allocatedQty > item.availableQty);
}

/** Returns how many more of the item the event can take. */
export function getFreeQty({ availableQty, allocatedQty }: ItemAvailability): number {
  return Math.max(0, availableQty - allocatedQty);
}

export function describeShortage(
  { itemName, availableQty, qtyOnHand, peakUsage }: ItemAvailability,
  formatDate: (date: string) => string,
): string {
  if (!peakUsage) return `${itemName}: you have only ${qtyOnHand} on hand.`;
  return (
    `${itemName}: only ${availableQty} free on ${formatDate(peakUsage.date)}, ` +
    `with ${peakUsage.qty} of ${qtyOnHand} allocated to ${peakUsage.eventNames.join(', ')}.`
  );
}

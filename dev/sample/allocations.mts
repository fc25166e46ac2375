import type { Catalog } from './catalog.mts';
import type { EventIds } from './events.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';

/** The anniversary shares a date with the wedding, and together they take every arch. */
export async function createAllocations(
  { owner }: Team,
  { wedding, summit, anniversary }: EventIds,
  { itemIds }: Catalog,
): Promise<void> {
  await createRecords(owner, 'inventory-allocations', [
    { eventId: wedding, itemId: itemIds.chairs, qty: 600 },
    { eventId: wedding, itemId: itemIds.tables, qty: 60 },
    { eventId: wedding, itemId: itemIds.arches, qty: 8 },
    { eventId: wedding, itemId: itemIds.uplights, qty: 40 },
    { eventId: wedding, itemId: itemIds.lanterns, qty: 100 },
    { eventId: anniversary, itemId: itemIds.chairs, qty: 60 },
    { eventId: anniversary, itemId: itemIds.arches, qty: 2 },
    { eventId: summit, itemId: itemIds.chairs, qty: 240 },
    { eventId: summit, itemId: itemIds.microphones, qty: 6 },
  ]);
}

import { createFieldError } from '@crm/domain/api/errors';
import { formatNumber } from '@crm/domain/format/count';
import {
  describeShortage,
  getFreeQty,
  type ItemAvailability,
  listEventAvailability,
} from '@crm/domain/queries/availability';
import type { ValuesOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import { findRecord } from '../../data/record-queries.ts';
import { formatLongDate } from '../../ui/date-format.ts';
import { formatFreeQty } from './quantity.tsx';

interface AllocationDraft {
  id: string;
  eventId: string | null;
  itemId: string | null;
}

/** Null while the draft lacks its event or item, and for a cancelled event, which holds nothing. */
export async function findAvailability(
  db: Reader,
  { id, eventId, itemId }: AllocationDraft,
): Promise<ItemAvailability | null> {
  const event = await findRecord(db, 'events', eventId);
  if (!event || !itemId || event.status === 'cancelled') return null;
  const [availability] = await listEventAvailability(db, {
    eventId: event.id,
    itemIds: [itemId],
    excludedAllocationId: id,
  });
  return availability ?? null;
}

function appendAllocatedQty(message: string, { allocatedQty }: ItemAvailability): string {
  if (allocatedQty === 0) return message;
  return `${message} This event already has ${formatNumber(allocatedQty)}.`;
}

export function describeAvailability(availability: ItemAvailability): string {
  return appendAllocatedQty(
    `${formatFreeQty(getFreeQty(availability))} for this event.`,
    availability,
  );
}

/** Applies the server's rule to the device's copy, so that an excess is never sent. */
export async function assertAllocationFits(
  db: Reader,
  allocation: ValuesOf<'inventory-allocations'> & { id: string },
): Promise<void> {
  const availability = await findAvailability(db, allocation);
  if (!availability || allocation.qty <= getFreeQty(availability)) return;
  const message = appendAllocatedQty(describeShortage(availability, formatLongDate), availability);
  throw createFieldError('overbooked', 'qty', message);
}

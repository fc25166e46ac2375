// Each guard checks only changes that increase demand, so that a past shortage blocks nothing else.
import { createFieldError } from '@crm/domain/api/errors';
import { groupBy } from '@crm/domain/collections';
import { type Demand, describeShortage, listShortages } from '@crm/domain/queries/availability';
import { formatLongDate } from '../../format/format-date.ts';
import { type Change, hasChanged, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

async function assertDemandFits(
  transaction: Transaction,
  demand: Demand,
  fieldName: string,
): Promise<void> {
  const event = await transaction.getRecord('events', demand.eventId);
  if (event.status === 'cancelled') return;
  const [shortage] = await listShortages(transaction.db, demand);
  if (shortage)
    throw createFieldError('overbooked', fieldName, describeShortage(shortage, formatLongDate));
}

export async function assertAllocationsFit(
  transaction: Transaction,
  changes: Change<'inventory-allocations'>[],
): Promise<void> {
  const increases = changes.filter(({ previous, current }) => current.qty > (previous?.qty ?? 0));
  for (const [eventId, allocations] of groupBy(
    listCurrentRecords(increases),
    (record) => record.eventId,
  )) {
    await assertDemandFits(
      transaction,
      { eventId, itemIds: allocations.map((record) => record.itemId) },
      'qty',
    );
  }
}

export async function assertNewDatesFit(
  transaction: Transaction,
  changes: Change<'event-days'>[],
): Promise<void> {
  const newDays = listCurrentRecords(changes.filter((change) => hasChanged(change, 'date')));
  for (const [eventId, days] of groupBy(newDays, (day) => day.eventId)) {
    await assertDemandFits(transaction, { eventId, dates: days.map((day) => day.date) }, 'date');
  }
}

export async function assertRestoredEventsFit(
  transaction: Transaction,
  changes: Change<'events'>[],
): Promise<void> {
  for (const { previous, current } of changes) {
    if (previous?.status === 'cancelled')
      await assertDemandFits(transaction, { eventId: current.id }, 'status');
  }
}

import { createFieldError } from '@crm/domain/api/errors';
import { findPeakUsage, listDailyUsage } from '@crm/domain/queries/availability';
import { getWorkspaceDate } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import { sumColumn } from '@crm/domain/sql/reader';
import { formatLongDate } from '../../format/format-date.ts';
import type { Change } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

type Item = RecordOf<'inventory-items'>;

async function describeDatedExcess(
  { db, now, workspace }: Transaction,
  item: Item,
): Promise<string | null> {
  const fromDate = getWorkspaceDate({ now, workspace });
  const peak = findPeakUsage(await listDailyUsage(db, { itemIds: [item.id], fromDate }));
  if (!peak || peak.qty <= item.qtyOnHand) return null;
  return `${peak.qty} are allocated to ${peak.eventNames.join(', ')} on ${formatLongDate(peak.date)}`;
}

async function describeUndatedExcess({ db }: Transaction, item: Item): Promise<string | null> {
  const events = await db
    .selectFrom('inventory-allocations as allocation')
    .innerJoin('events', 'events.id', 'allocation.eventId')
    .select((eb) => ['events.name', sumColumn(eb.ref('allocation.qty')).as('qty')])
    .where('allocation.itemId', '=', item.id)
    .where('events.firstDay', 'is', null)
    .where('events.status', '!=', 'cancelled')
    .groupBy(['events.id', 'events.name'])
    .execute();
  const event = events.find(({ qty }) => qty > item.qtyOnHand);
  return event ? `${event.qty} are allocated to ${event.name}` : null;
}

export async function assertReducedStockSuffices(
  transaction: Transaction,
  changes: Change<'inventory-items'>[],
): Promise<void> {
  for (const { previous, current } of changes) {
    if (!previous || current.qtyOnHand >= previous.qtyOnHand) continue;
    const excess =
      (await describeDatedExcess(transaction, current)) ??
      (await describeUndatedExcess(transaction, current));
    if (excess) {
      throw createFieldError(
        'overbooked',
        'qtyOnHand',
        `${current.name}: ${excess}, so ${current.qtyOnHand} would not be enough.`,
      );
    }
  }
}

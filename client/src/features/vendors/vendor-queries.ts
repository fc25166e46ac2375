import type { Money } from '@crm/domain/rules/money';
import type { RecordOf } from '@crm/domain/schema/registry';
import { type Reader, sumColumn } from '@crm/domain/sql/reader';
import { getSortKey, matchesSearch } from '../../data/copy/search.ts';

interface VendorFilter {
  /** Null means every category. */
  category: string | null;
  searchText: string;
}

export interface VendorEvent extends RecordOf<'events'> {
  /** The vendor's expenses on this event, in the event's currency. */
  paidAmount: number | null;
}

export async function listVendorCategories(db: Reader): Promise<string[]> {
  const rows = await db
    .selectFrom('vendors')
    .select('category')
    .distinct()
    .orderBy('category', (order) => order.collate('nocase'))
    .execute();
  return rows.map((row) => row.category);
}

/** Sorted by category, then by name. */
export function listVendors(
  db: Reader,
  { category, searchText }: VendorFilter,
  limit: number,
): Promise<RecordOf<'vendors'>[]> {
  return db
    .selectFrom('vendors')
    .selectAll()
    .where(matchesSearch(searchText, 'vendors'))
    .$if(category !== null, (query) => query.where('category', '=', category))
    .orderBy('category', (order) => order.collate('nocase'))
    .orderBy(getSortKey('vendors'))
    .limit(limit)
    .execute();
}

/** The events on which the vendor has a service line or an expense, newest first. */
export function listVendorEvents(
  db: Reader,
  vendorId: string,
  limit: number,
): Promise<VendorEvent[]> {
  const expenses = db.selectFrom('expenses').where('vendorId', '=', vendorId);
  const serviceLines = db.selectFrom('event-services').where('vendorId', '=', vendorId);
  const totals = expenses
    .select((eb) => ['eventId', sumColumn(eb.ref('amount')).as('paidAmount')])
    .groupBy('eventId');
  return db
    .selectFrom('events')
    .leftJoin(totals.as('totals'), 'totals.eventId', 'events.id')
    .selectAll('events')
    .select('totals.paidAmount')
    .where('events.id', 'in', expenses.select('eventId').union(serviceLines.select('eventId')))
    .orderBy('firstDay', (order) => order.desc().nullsFirst())
    .limit(limit)
    .execute();
}

/** The sum of the vendor's expenses, once per currency. */
export function listPaidTotals(db: Reader, vendorId: string): Promise<Money[]> {
  return db
    .selectFrom('expenses')
    .innerJoin('events', 'events.id', 'expenses.eventId')
    .select((eb) => ['events.currency', sumColumn(eb.ref('expenses.amount')).as('amount')])
    .where('expenses.vendorId', '=', vendorId)
    .groupBy('events.currency')
    .orderBy('events.currency')
    .execute();
}

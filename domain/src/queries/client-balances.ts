import type { ExpressionBuilder, SelectQueryBuilder } from 'kysely';
import { groupBy } from '../collections.ts';
import { computeTotals, type Totals } from '../rules/totals.ts';
import type { EntityTables } from '../schema/registry.ts';
import { type Reader, sumColumn } from '../sql/reader.ts';
import type { EventSelection } from './event-profit.ts';

type EventExpressionBuilder = ExpressionBuilder<EntityTables, 'events'>;
type SumQuery<Table extends keyof EntityTables> = SelectQueryBuilder<
  EntityTables,
  'events' | Table,
  { sum: number }
>;

/** All amounts include tax. */
export interface ClientBalance {
  eventId: string;
  currency: string;
  /** The total of the issued invoices. */
  invoiced: number;
  /** Payments less refunds, whichever invoice they name. */
  received: number;
  /** What the client has still to pay, invoiced or not. Negative when they have paid too much. */
  toCollect: number;
}

/** A null `ownerId` selects every event. */
export function selectOwnedEvents(db: Reader, ownerId: string | null): EventSelection {
  const events = db.selectFrom('events');
  return ownerId === null ? events : events.where('events.ownerId', '=', ownerId);
}

export function selectInvoicedTotal(eb: EventExpressionBuilder): SumQuery<'invoices'> {
  return eb
    .selectFrom('invoices')
    .select((invoice) => sumColumn(invoice.ref('invoices.total')).as('sum'))
    .whereRef('invoices.eventId', '=', 'events.id')
    // With `status = 'issued'`, SQLite may choose the index on `status` instead of `eventId`.
    .where('invoices.status', 'not in', ['draft', 'void']);
}

export function selectReceivedTotal(eb: EventExpressionBuilder): SumQuery<'payments'> {
  return eb
    .selectFrom('payments')
    .select((payment) => sumColumn(payment.ref('payments.amount')).as('sum'))
    .whereRef('payments.eventId', '=', 'events.id');
}

/** By event id. An event without services has no entry. */
export async function getServiceTotals(selection: EventSelection): Promise<Map<string, Totals>> {
  const rows = await selection
    .innerJoin('event-services', 'eventId', 'events.id')
    .select((eb) => ['eventId', 'taxRate', sumColumn(eb.ref('total')).as('price')])
    .groupBy(['eventId', 'taxRate'])
    .execute();
  const entries = [...groupBy(rows, (row) => row.eventId)].map(
    ([eventId, rates]): [string, Totals] => [
      eventId,
      computeTotals(rates.map(({ price, taxRate }) => ({ qty: 1, price, taxRate }))),
    ],
  );
  return new Map(entries);
}

export async function listClientBalances(selection: EventSelection): Promise<ClientBalance[]> {
  const [events, serviceTotals] = await Promise.all([
    selection
      .select((eb) => [
        'events.id',
        'events.currency',
        selectInvoicedTotal(eb).as('invoiced'),
        selectReceivedTotal(eb).as('received'),
      ])
      .execute(),
    // The client of a cancelled event owes only what is invoiced.
    getServiceTotals(selection.where('events.status', '!=', 'cancelled')),
  ]);
  return events.map((event) => {
    const invoiced = event.invoiced ?? 0;
    const received = event.received ?? 0;
    const price = Math.max(invoiced, serviceTotals.get(event.id)?.total ?? 0);
    return {
      eventId: event.id,
      currency: event.currency,
      invoiced,
      received,
      toCollect: price - received,
    };
  });
}

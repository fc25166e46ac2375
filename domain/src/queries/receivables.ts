import { type Expression, type ExpressionBuilder, sql } from 'kysely';
import { groupBy, sumBy } from '../collections.ts';
import { formatContactName } from '../entities/contact.ts';
import { type Money, sumMoneyByCurrency } from '../rules/money.ts';
import type { EntityTables } from '../schema/registry.ts';
import { queryInChunks, type Reader, sumColumn } from '../sql/reader.ts';
import {
  type ClientBalance,
  listClientBalances,
  selectInvoicedTotal,
  selectOwnedEvents,
  selectReceivedTotal,
} from './client-balances.ts';
import { listOpenInvoices } from './open-invoices.ts';

export interface Receivable extends ClientBalance {
  eventName: string;
  clientName: string | null;
  /** The part of `toCollect` that is on invoices past their due date. */
  overdue: number;
}

export interface ReceivableFilter {
  /** Null covers the whole workspace. */
  ownerId: string | null;
  /** The calendar date in the workspace's zone. */
  today: string;
}

/**
 * At least the total of the event's services with tax. It lets SQL skip settled events, so that
 * only the others need `computeTotals`. The 0.01 absorbs floating-point error.
 */
function selectServiceTotalBound(
  eb: ExpressionBuilder<EntityTables, 'events'>,
): Expression<number> {
  const rates = eb
    .selectFrom('event-services as line')
    .select((line) => ['taxRate', sumColumn(line.ref('line.total')).as('subtotal')])
    .whereRef('line.eventId', '=', 'events.id')
    .groupBy('taxRate');
  return eb
    .selectFrom(rates.as('rates'))
    .select(sumColumn(sql`subtotal + round(subtotal * "taxRate" / 100 + 0.01)`).as('sum'))
    .$asScalar();
}

/** An event without an issued invoice or a payment is billed elsewhere or not yet, and is omitted. */
async function listUnpaidBalances(db: Reader, ownerId: string | null): Promise<ClientBalance[]> {
  const candidates = await selectOwnedEvents(db, ownerId)
    .select('events.id')
    .where((eb) => {
      const received = selectReceivedTotal(eb);
      return eb.or([
        eb(received, '<', selectInvoicedTotal(eb)),
        eb(received, '>', 0).and(received, '<', selectServiceTotalBound(eb)),
      ]);
    })
    .execute();
  const balances = await queryInChunks(
    candidates.map((event) => event.id),
    (ids) => listClientBalances(db.selectFrom('events').where('events.id', 'in', ids)),
  );
  return balances.filter((balance) => balance.toCollect > 0);
}

export async function sumReceivables(db: Reader, ownerId: string | null): Promise<Money[]> {
  const balances = await listUnpaidBalances(db, ownerId);
  return sumMoneyByCurrency(
    balances.map(({ currency, toCollect }) => ({ currency, amount: toCollect })),
  );
}

async function describeBalances(
  db: Reader,
  balances: ClientBalance[],
  today: string,
): Promise<Receivable[]> {
  const eventIds = balances.map((balance) => balance.eventId);
  const selection = db.selectFrom('events').where('events.id', 'in', eventIds);
  const [events, openInvoices] = await Promise.all([
    selection
      .leftJoin('contacts', 'contacts.id', 'events.clientContactId')
      .select(['events.id', 'events.name', 'contacts.firstName', 'contacts.lastName'])
      .execute(),
    listOpenInvoices(db, selection, today),
  ]);
  const eventById = new Map(events.map((event) => [event.id, event]));
  const overdueByEventId = groupBy(
    openInvoices.filter((invoice) => invoice.state === 'overdue'),
    (invoice) => invoice.eventId,
  );
  return balances.flatMap((balance) => {
    const event = eventById.get(balance.eventId);
    if (!event) return [];
    const overdue = sumBy(overdueByEventId.get(event.id) ?? [], (invoice) => invoice.openAmount);
    return {
      ...balance,
      eventName: event.name,
      clientName: formatContactName(event) || null,
      overdue,
    };
  });
}

/** Sorted by currency, then largest first. */
export async function listReceivables(
  db: Reader,
  { ownerId, today }: ReceivableFilter,
  limit?: number,
): Promise<Receivable[]> {
  const balances = await listUnpaidBalances(db, ownerId);
  balances.sort((left, right) => {
    if (left.currency === right.currency) return right.toCollect - left.toCollect;
    return left.currency < right.currency ? -1 : 1;
  });
  return queryInChunks(balances.slice(0, limit), (chunk) => describeBalances(db, chunk, today));
}

import { groupBy, sumBy } from '../collections.ts';
import { divideRounded, type Money } from '../rules/money.ts';
import { type Reader, sumColumn } from '../sql/reader.ts';
import { getServiceTotals, selectReceivedTotal } from './client-balances.ts';
import type { EventSelection } from './event-profit.ts';

/** The money kept from a cancelled event, net of tax and refunds. */
export interface RetainedAmount extends Money {
  eventId: string;
  eventName: string;
}

/** An amount without and with tax. */
interface TaxRatio {
  subtotal: number;
  total: number;
}

function sumTaxRatios(ratios: readonly TaxRatio[]): TaxRatio {
  return {
    subtotal: sumBy(ratios, (ratio) => ratio.subtotal),
    total: sumBy(ratios, (ratio) => ratio.total),
  };
}

/** Uses the first of `ratios` that has a total. Without one, `amount` holds no tax. */
function removeTax(amount: number, ratios: readonly (TaxRatio | undefined)[]): number {
  const ratio = ratios.find((candidate) => candidate && candidate.total > 0);
  if (!ratio) return amount;
  return divideRounded(BigInt(amount) * BigInt(ratio.subtotal), BigInt(ratio.total));
}

/**
 * A payment holds tax in the proportion of its invoice, voided or not; without an invoice, in that
 * of the event's invoices, or else of its services. A refund that exceeds the payments of its own
 * invoice, or names none, reduces the others in proportion.
 */
function computeRetainedAmount(
  receipts: readonly { invoiceId: string | null; total: number }[],
  invoices: readonly (TaxRatio & { id: string })[],
  serviceTotals: TaxRatio | undefined,
): number {
  const invoiceById = new Map<string | null, TaxRatio>(
    invoices.map((invoice) => [invoice.id, invoice]),
  );
  const eventRatios = [sumTaxRatios(invoices), serviceTotals];
  const receiptRatios = receipts
    .filter(({ total }) => total > 0)
    .map(({ invoiceId, total }) => ({
      total,
      subtotal: removeTax(total, [invoiceById.get(invoiceId), ...eventRatios]),
    }));
  const received = sumBy(receipts, ({ total }) => total);
  return removeTax(received, [sumTaxRatios(receiptRatios)]);
}

export async function listRetainedAmounts(
  db: Reader,
  selection: EventSelection,
): Promise<RetainedAmount[]> {
  const cancelledEvents = selection
    .where('events.status', '=', 'cancelled')
    .where(selectReceivedTotal, '>', 0);
  const eventIds = cancelledEvents.select('events.id');
  const [events, receipts, invoices, serviceTotals] = await Promise.all([
    cancelledEvents.select(['id', 'name', 'currency']).orderBy('name').execute(),
    db
      .selectFrom('payments')
      .select((eb) => ['eventId', 'invoiceId', sumColumn(eb.ref('amount')).as('total')])
      .where('eventId', 'in', eventIds)
      .groupBy(['eventId', 'invoiceId'])
      .execute(),
    db
      .selectFrom('invoices')
      .select(['id', 'eventId', 'subtotal', 'total'])
      .where('eventId', 'in', eventIds)
      .where('status', '!=', 'draft')
      .execute(),
    getServiceTotals(cancelledEvents),
  ]);
  const receiptsByEventId = groupBy(receipts, (receipt) => receipt.eventId);
  const invoicesByEventId = groupBy(invoices, (invoice) => invoice.eventId);
  return events.map(({ id, name, currency }) => ({
    eventId: id,
    eventName: name,
    currency,
    amount: computeRetainedAmount(
      receiptsByEventId.get(id) ?? [],
      invoicesByEventId.get(id) ?? [],
      serviceTotals.get(id),
    ),
  }));
}

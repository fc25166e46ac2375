import type { Reader } from '../sql/reader.ts';
import { selectInvoicedTotal, selectReceivedTotal } from './client-balances.ts';
import type { EventSelection } from './event-profit.ts';
import { type InvoiceBalance, listInvoiceBalances } from './invoice-balances.ts';

export interface OpenInvoice extends InvoiceBalance {
  eventName: string;
  /** `balance`, less the event's overpayments and payments without an issued invoice. */
  openAmount: number;
}

/**
 * Lists the issued invoices that their event's payments do not cover, earliest due date first.
 * `today` is the calendar date in the workspace's zone.
 */
export async function listOpenInvoices(
  db: Reader,
  selection: EventSelection,
  today: string,
): Promise<OpenInvoice[]> {
  const unpaidEvents = selection.where((eb) =>
    eb(selectInvoicedTotal(eb), '>', selectReceivedTotal(eb)),
  );
  const events = await unpaidEvents
    .select((eb) => [
      'events.id',
      'events.name',
      eb(selectInvoicedTotal(eb), '-', selectReceivedTotal(eb)).$castTo<number>().as('unpaid'),
    ])
    .execute();
  const invoices = await listInvoiceBalances(
    db
      .selectFrom('invoices')
      .where('eventId', 'in', unpaidEvents.select('events.id'))
      .orderBy('dueOn', 'desc')
      .orderBy('id', 'desc'),
    today,
  );

  // The latest invoices take the unpaid amount first, so that credit settles the earliest ones.
  const eventById = new Map(events.map((event) => [event.id, event]));
  const openInvoices: OpenInvoice[] = [];
  for (const invoice of invoices) {
    const event = eventById.get(invoice.eventId);
    const openAmount = Math.min(invoice.balance, event?.unpaid ?? 0);
    if (!event || openAmount <= 0) continue;
    event.unpaid -= openAmount;
    openInvoices.push({ ...invoice, eventName: event.name, openAmount });
  }
  return openInvoices.reverse();
}

export interface EventInvoice extends InvoiceBalance {
  /** The part of `balance` that the event's other payments cover. */
  credit: number;
}

/** Lists every invoice of the event, earliest due date first. */
export async function listEventInvoices(
  db: Reader,
  eventId: string,
  today: string,
): Promise<EventInvoice[]> {
  const invoices = await listInvoiceBalances(
    db.selectFrom('invoices').where('eventId', '=', eventId).orderBy('dueOn').orderBy('id'),
    today,
  );
  const selection = db.selectFrom('events').where('events.id', '=', eventId);
  const openInvoices = await listOpenInvoices(db, selection, today);
  const openAmountById = new Map(openInvoices.map(({ id, openAmount }) => [id, openAmount]));
  return invoices.map((invoice) => ({
    ...invoice,
    credit: Math.max(0, invoice.balance) - (openAmountById.get(invoice.id) ?? 0),
  }));
}

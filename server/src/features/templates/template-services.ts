import { addDays } from '@crm/domain/rules/calendar-date';
import { buildLineValues } from '@crm/domain/rules/catalog';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Starter } from '@crm/domain/starters/starter';
import type { Transaction } from '../../records/transaction.ts';
import { getSeriesId } from '../billing/quote-versions.ts';

export type Template = RecordOf<'templates'> | Starter;
export type DatedEvent = RecordOf<'events'> & { firstDay: string };

/** Takes the event's newest issued quote, or else its newest draft. */
async function findOpenQuoteSeriesId({ db }: Transaction, eventId: string): Promise<string | null> {
  const quotes = await db
    .selectFrom('quotes')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('status', 'in', ['draft', 'issued'])
    .orderBy('id', 'desc')
    .execute();
  const quote = quotes.find(({ status }) => status === 'issued') ?? quotes[0];
  return quote ? getSeriesId(quote) : null;
}

/**
 * Creates nothing when an accepted quote has already given the event its lines. A price in another
 * currency is replaced by the catalog's if that applies, or else by 0.
 */
export async function createServiceLines(
  transaction: Transaction,
  event: DatedEvent,
  { plan: { services }, currency }: Template,
  functions: RecordOf<'functions'>[],
): Promise<void> {
  const existingLine = await transaction.db
    .selectFrom('event-services')
    .select('id')
    .where('eventId', '=', event.id)
    .limit(1)
    .executeTakeFirst();
  if (existingLine) return;

  // Lines in a quote's series are replaced, not added to, when the client accepts it later.
  const quoteSeriesId = await findOpenQuoteSeriesId(transaction, event.id);
  const vendorById = await transaction.findRecords(
    'vendors',
    services.map((line) => line.vendorId),
  );
  const serviceById = await transaction.findRecords(
    'services',
    services.map((line) => line.serviceId),
  );
  const currencies = {
    catalogCurrency: transaction.workspace.currency,
    lineCurrency: event.currency,
  };
  const inputs = services.map(
    ({ headCountFunctionIndex: functionIndex, vendorDueDayOffset, ...line }) => {
      const service = serviceById.get(line.serviceId ?? '');
      const catalogPrice = service && buildLineValues(service, currencies).price;
      return {
        ...line,
        ...(currency !== event.currency && { price: catalogPrice ?? 0, vendorCost: null }),
        eventId: event.id,
        quoteSeriesId,
        serviceId: service?.id,
        vendorId: vendorById.get(line.vendorId ?? '')?.id,
        vendorDueOn:
          vendorDueDayOffset === null ? null : addDays(event.firstDay, vendorDueDayOffset),
        headCountFunctionId: functionIndex === null ? null : functions[functionIndex]?.id,
      };
    },
  );
  await transaction.createRecords('event-services', inputs);
}

import { createFieldError } from '@crm/domain/api/errors';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Change } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import { applyQuoteToServices } from './quote-services.ts';

function listLeadQuotes({ db }: Transaction, leadId: string): Promise<RecordOf<'quotes'>[]> {
  return db.selectFrom('quotes').selectAll().where('leadId', '=', leadId).orderBy('id').execute();
}

function assertQuotesInCurrency(quotes: RecordOf<'quotes'>[], currency: string): void {
  const mismatch = quotes.find((quote) => quote.currency !== currency);
  if (!mismatch) return;
  const message = `The currency has to stay ${mismatch.currency}, because the lead has quotes in it.`;
  throw createFieldError('conflict', 'currency', message);
}

export async function assertLeadCurrencyUnlocked(
  transaction: Transaction,
  changes: Change<'leads'>[],
): Promise<void> {
  for (const { previous, current } of changes) {
    if (previous === null || previous.currency === current.currency) continue;
    assertQuotesInCurrency(await listLeadQuotes(transaction, current.id), current.currency);
  }
}

/** When a lead is converted, its quotes move to the event and the accepted ones fill its services. */
export async function moveQuotesToEvents(
  transaction: Transaction,
  changes: Change<'events'>[],
): Promise<void> {
  for (const { previous, current: event } of changes) {
    if (previous !== null || event.leadId === null) continue;
    const quotes = await listLeadQuotes(transaction, event.leadId);
    assertQuotesInCurrency(quotes, event.currency);
    await transaction.updateRecords(
      'quotes',
      quotes.map(({ id }) => ({ id, leadId: null, eventId: event.id })),
    );
    for (const quote of quotes.filter(({ status }) => status === 'accepted')) {
      await applyQuoteToServices(transaction, quote, event.id);
    }
  }
}

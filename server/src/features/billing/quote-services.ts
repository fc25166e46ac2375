import { groupBy } from '@crm/domain/collections';
import type { DocumentLine } from '@crm/domain/entities/billing-document';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { CreateInput, Transaction, UpdateInput } from '../../records/transaction.ts';
import { getSeriesId, unlinkDeletedServices } from './quote-versions.ts';

type ServiceValues = Pick<
  RecordOf<'event-services'>,
  'name' | 'qty' | 'price' | 'taxRate' | 'serviceId'
>;

export async function buildServiceValues(
  transaction: Transaction,
  lines: DocumentLine[],
): Promise<ServiceValues[]> {
  const currentLines = await unlinkDeletedServices(transaction, lines);
  return currentLines.map(({ description: name, qty, price, taxRate, serviceId }) => ({
    name,
    qty,
    price,
    taxRate,
    serviceId,
  }));
}

/**
 * Makes the lines of an accepted quote the event's services, in place of an earlier version's.
 * A line of the same name is updated, so that it keeps its vendor and the vendor's cost.
 */
export async function applyQuoteToServices(
  transaction: Transaction,
  quote: RecordOf<'quotes'>,
  eventId: string,
): Promise<void> {
  const quoteSeriesId = getSeriesId(quote);
  const earlierLines = await transaction.db
    .selectFrom('event-services')
    .select(['id', 'name'])
    .where('eventId', '=', eventId)
    .where('quoteSeriesId', '=', quoteSeriesId)
    .orderBy('id')
    .execute();
  const unmatchedByName = groupBy(earlierLines, (line) => line.name);

  const creations: CreateInput<'event-services'>[] = [];
  const updates: UpdateInput<'event-services'>[] = [];
  for (const values of await buildServiceValues(transaction, quote.lines)) {
    const earlierLine = unmatchedByName.get(values.name)?.shift();
    if (earlierLine) updates.push({ ...values, id: earlierLine.id });
    else creations.push({ ...values, eventId, quoteSeriesId });
  }
  const obsoleteIds = [...unmatchedByName.values()].flat().map((line) => line.id);
  await transaction.deleteRecords('event-services', obsoleteIds);
  await transaction.updateRecords('event-services', updates);
  await transaction.createRecords('event-services', creations);
}

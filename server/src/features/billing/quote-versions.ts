import type { DocumentLine } from '@crm/domain/entities/billing-document';
import type { QuoteStatus } from '@crm/domain/entities/quote';
import { addDays, countDaysBetween } from '@crm/domain/rules/calendar-date';
import { getWorkspaceDate } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Store } from '../../database/store.ts';
import type { Transaction } from '../../records/transaction.ts';

type Quote = RecordOf<'quotes'>;

export function getSeriesId(quote: Quote): string {
  return quote.seriesId ?? quote.id;
}

/** Newest first. */
function listVersions(
  { db }: Store,
  quote: Quote,
): Promise<Pick<Quote, 'id' | 'status' | 'version'>[]> {
  const seriesId = getSeriesId(quote);
  return db
    .selectFrom('quotes')
    .select(['id', 'status', 'version'])
    .where((eb) => eb('id', '=', seriesId).or('seriesId', '=', seriesId))
    .orderBy('version', 'desc')
    .execute();
}

/** Marks the versions of `quote` that have `status` as replaced. */
export async function replaceVersions(
  transaction: Transaction,
  quote: Quote,
  status: QuoteStatus,
): Promise<void> {
  const versions = await listVersions(transaction, quote);
  await transaction.updateRecords(
    'quotes',
    versions
      .filter((version) => version.status === status)
      .map(({ id }) => ({ id, status: 'replaced' })),
  );
}

/** Returns `lines` with `serviceId` cleared where the service has since been deleted. */
export async function unlinkDeletedServices(
  store: Store,
  lines: DocumentLine[],
): Promise<DocumentLine[]> {
  const serviceById = await store.findRecords(
    'services',
    lines.map((line) => line.serviceId),
  );
  return lines.map((line) =>
    serviceById.has(line.serviceId ?? '') ? line : { ...line, serviceId: null },
  );
}

/** A date that has passed is renewed for the period that the client originally had. */
function renewValidity({ issuedOn, validUntil }: Quote, today: string): string | null {
  if (validUntil === null || validUntil >= today) return validUntil;
  return addDays(today, Math.max(0, countDaysBetween(issuedOn ?? today, validUntil)));
}

/** A series has at most one draft, so a repeated call returns the same record. */
export async function ensureDraftVersion(
  transaction: Transaction,
  quoteId: string,
): Promise<Quote> {
  const quote = await transaction.getRecord('quotes', quoteId);
  const [latest = quote] = await listVersions(transaction, quote);
  if (latest.status === 'draft') return transaction.getRecord('quotes', latest.id);

  const { leadId, eventId, title, terms } = quote;
  return transaction.createRecord('quotes', {
    leadId,
    eventId,
    title,
    terms,
    lines: await unlinkDeletedServices(transaction, quote.lines),
    validUntil: renewValidity(quote, getWorkspaceDate(transaction)),
    seriesId: getSeriesId(quote),
    version: latest.version + 1,
  });
}

import type { BillingLines } from '../rules/uninvoiced-lines.ts';
import type { Reader } from '../sql/reader.ts';

export async function getBillingLines(db: Reader, eventId: string): Promise<BillingLines> {
  const serviceLines = await db
    .selectFrom('event-services')
    .select(['name as description', 'qty', 'price', 'taxRate', 'serviceId'])
    .where('eventId', '=', eventId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const invoices = await db
    .selectFrom('invoices')
    .select('lines')
    .where('eventId', '=', eventId)
    .where('status', '!=', 'void')
    .execute();
  return { serviceLines, invoicedLines: invoices.map((invoice) => invoice.lines) };
}

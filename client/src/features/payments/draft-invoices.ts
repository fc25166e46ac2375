import type { InvoiceSchedule } from '@crm/domain/api/invoice-schedule';
import type { Client } from '../../data/client.ts';
import { sendWrite } from '../../data/writes.ts';

/** Returns the first draft's id. Pass the same `id` on a retry. */
export async function createDraftInvoices(
  client: Client,
  eventId: string,
  body: InvoiceSchedule & { id: string },
): Promise<string> {
  await sendWrite(client, { method: 'POST', path: `/v1/events/${eventId}/invoices`, body });
  return body.id;
}

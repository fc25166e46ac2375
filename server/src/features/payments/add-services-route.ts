import { ApiError } from '@crm/domain/api/errors';
import { getBillingLines } from '@crm/domain/queries/billing-lines';
import { listLinesWithoutService } from '@crm/domain/rules/uninvoiced-lines';
import { defineRoute, type Route } from '../../http/route.ts';
import type { Transaction } from '../../records/transaction.ts';
import { buildServiceValues } from '../billing/quote-services.ts';

async function addServices(transaction: Transaction, invoiceId: string): Promise<void> {
  const { eventId, status, lines } = await transaction.getRecord('invoices', invoiceId);
  if (status === 'void') {
    throw new ApiError('conflict', 'The lines of a voided invoice cannot become services.');
  }
  const newLines = listLinesWithoutService(await getBillingLines(transaction.db, eventId), lines);
  const services = await buildServiceValues(transaction, newLines);
  await transaction.createRecords(
    'event-services',
    services.map((values) => ({ ...values, eventId })),
  );
}

export const addServicesRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/invoices/:id/add-services',
  summary: "Add the invoice's own lines to its event's services; otherwise they count as a deposit",
  responses: { 204: null },
  async handle({ write, id, http }) {
    await write((transaction) => addServices(transaction, id));
    return http.body(null, 204);
  },
});

import { ApiError, createFieldError } from '@crm/domain/api/errors';
import { type InvoiceSchedule, invoiceScheduleSchema } from '@crm/domain/api/invoice-schedule';
import { sumBy } from '@crm/domain/collections';
import { getBillingLines } from '@crm/domain/queries/billing-lines';
import { buildInvoiceSchedule } from '@crm/domain/rules/invoice-schedule';
import { computeTotals } from '@crm/domain/rules/totals';
import type { RecordOf } from '@crm/domain/schema/registry';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';

const MAX_LISTED_DRAFTS = 1000;

async function createDraftInvoices(
  transaction: Transaction,
  event: RecordOf<'events'>,
  { id, dueOn, instalments }: InvoiceSchedule,
): Promise<void> {
  if (event.status === 'cancelled') {
    throw new ApiError('conflict', 'The services of a cancelled event cannot be invoiced.');
  }
  const parts = buildInvoiceSchedule(
    await getBillingLines(transaction.db, event.id),
    instalments.map(({ percent }) => percent),
  );
  const totals = parts.map(computeTotals);
  if (sumBy(totals, ({ total }) => total) <= 0) {
    throw new ApiError('conflict', 'This event has no services left to invoice.');
  }
  if (totals.some(({ total }) => total <= 0)) {
    throw createFieldError('invalid', 'instalments', 'The amount is too small to split this way.');
  }
  const drafts = parts.map((lines, index) => ({
    id: index === 0 ? id : undefined,
    eventId: event.id,
    dueOn: instalments[index]?.dueOn ?? dueOn,
    lines,
  }));
  await transaction.createRecords('invoices', drafts);
}

export const invoiceScheduleRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/events/:id/invoices',
  summary:
    "Draft invoices for the services not invoiced yet, and list the event's drafts by due date",
  body: invoiceScheduleSchema,
  responses: v.entriesFromList(
    [200, 201],
    v.object({ items: v.array(describeRecord('invoices')) }),
  ),
  handle: ({ write, id: eventId, body, http }) =>
    write(async (transaction) => {
      const event = await transaction.getRecord('events', eventId);
      const existing = await transaction.findRecord('invoices', body.id ?? '');
      if (existing && existing.eventId !== eventId) {
        throw new ApiError('conflict', "Another event's invoice already has this id.");
      }
      if (!existing) await createDraftInvoices(transaction, event, body);

      const items = await transaction.listRecords('invoices', {
        filters: { eventId, status: 'draft' },
        after: '',
        limit: MAX_LISTED_DRAFTS,
      });
      items.sort((left, right) => left.dueOn.localeCompare(right.dueOn));
      return http.json({ items }, existing ? 200 : 201);
    }),
});

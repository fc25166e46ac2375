import { findBillingSummary } from '@crm/domain/queries/billing-summary';
import { buildCashReport } from '@crm/domain/queries/cash-report';
import * as v from 'valibot';
import { createNotFoundError } from '../../database/store.ts';
import { sendCompressibleJson } from '../../http/compressed-json.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { reportQuerySchema, resolveReportFilter } from '../reports/report-route.ts';

const balanceEntries = {
  ...v.entriesFromList(['eventId', 'currency'], v.string()),
  ...v.entriesFromList(['invoiced', 'received', 'toCollect'], v.number()),
};

const eventEntries = v.entriesFromList(['eventId', 'eventName', 'currency'], v.string());

export const billingSummaryRoute: Route = defineRoute({
  method: 'get',
  path: '/v1/events/:id/billing',
  summary: 'Get what an event has invoiced, received, has to collect and owes to vendors',
  responses: {
    200: v.object({
      ...balanceEntries,
      ...v.entriesFromList(['profit', 'owedToVendors', 'expectedProfit', 'retained'], v.number()),
    }),
  },
  async handle({ store, id, http }) {
    const summary = await findBillingSummary(store.db, id);
    if (!summary) throw createNotFoundError('events');
    return http.json(summary);
  },
});

export const cashReportRoute: Route = defineRoute({
  method: 'get',
  path: '/v1/reports/cash',
  summary:
    'Report cash by month and money kept from cancelled events in a range, and what is owed today',
  query: reportQuerySchema,
  responses: {
    200: v.object({
      months: v.array(
        v.object({
          ...v.entriesFromList(['month', 'currency'], v.string()),
          ...v.entriesFromList(['received', 'paid', 'net'], v.number()),
        }),
      ),
      retained: v.array(v.object({ ...eventEntries, amount: v.number() })),
      receivables: v.array(
        v.object({
          ...eventEntries,
          ...balanceEntries,
          clientName: v.nullable(v.string()),
          overdue: v.number(),
        }),
      ),
      payables: v.array(
        v.object({
          ...eventEntries,
          ...v.entriesFromList(['vendorId', 'vendorName'], v.string()),
          ...v.entriesFromList(['cost', 'paid', 'owed'], v.number()),
          dueOn: v.nullable(v.string()),
        }),
      ),
    }),
  },
  async handle(request) {
    const { store, services, http } = request;
    const filter = await resolveReportFilter(request);
    return sendCompressibleJson(
      http,
      await buildCashReport(store.db, filter, services.clock.now()),
    );
  },
});

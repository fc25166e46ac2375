import { createFieldError } from '@crm/domain/api/errors';
import { EVENT_STATUSES } from '@crm/domain/entities/event';
import { LEAD_STAGES } from '@crm/domain/entities/lead';
import { buildReport, type ReportFilter } from '@crm/domain/queries/report';
import { resolveReportOwnerId } from '@crm/domain/rules/permissions';
import { dateField, idField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';
import { sendCompressibleJson } from '../../http/compressed-json.ts';
import { defineRoute, type MemberRequest, type Route } from '../../http/route.ts';

export const reportQuerySchema = v.object({
  from: dateField.schema,
  to: dateField.schema,
  ownerId: v.optional(idField.schema),
});

const totalsSchema = v.object({
  currency: v.string(),
  revenue: v.number(),
  expenses: v.number(),
  profit: v.number(),
});

const conversionEntries = {
  won: v.number(),
  lost: v.number(),
  conversionRate: v.nullable(v.number()),
};

export async function resolveReportFilter({
  session,
  store,
  query,
}: MemberRequest<v.InferOutput<typeof reportQuerySchema>>): Promise<ReportFilter> {
  const { from, to, ownerId = null } = query;
  if (to < from)
    throw createFieldError('invalid', 'to', 'The end date cannot be before the start date.');
  const { timeZone } = await store.getWorkspace();
  return { from, to, timeZone, ownerId: resolveReportOwnerId(session.member, ownerId) };
}

export const reportRoute: Route = defineRoute({
  method: 'get',
  path: '/v1/reports',
  summary: 'Report lead counts, conversion and profit per event over an inclusive date range',
  query: reportQuerySchema,
  responses: {
    200: v.object({
      stages: v.object(v.entriesFromList(LEAD_STAGES, v.number())),
      conversionRate: v.nullable(v.number()),
      conversionBySource: v.array(
        v.object({ source: v.nullable(v.string()), ...conversionEntries }),
      ),
      conversionByMember: v.array(
        v.object({ memberId: v.string(), displayName: v.string(), ...conversionEntries }),
      ),
      lostReasons: v.array(v.object({ reason: v.string(), count: v.number() })),
      events: v.array(
        v.object({
          id: v.string(),
          name: v.string(),
          status: v.picklist(EVENT_STATUSES),
          date: v.string(),
          ...totalsSchema.entries,
        }),
      ),
      totals: v.array(totalsSchema),
    }),
  },
  handle: async (request) =>
    sendCompressibleJson(
      request.http,
      await buildReport(request.store.db, await resolveReportFilter(request)),
    ),
});

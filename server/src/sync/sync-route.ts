import { MAX_SYNC_WAIT_SECONDS } from '@crm/domain/api/sync';
import * as v from 'valibot';
import { sendCompressibleJson } from '../http/compressed-json.ts';
import { defineIntegerParameter } from '../http/request-schemas.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { waitForPage } from './held-syncs.ts';
import { readSyncPage } from './read-page.ts';

const MAX_PAGE_SIZE = 2000;

const querySchema = v.object({
  since: v.optional(v.string()),
  wait: defineIntegerParameter({ min: 0, max: MAX_SYNC_WAIT_SECONDS, defaultValue: 0 }),
  limit: defineIntegerParameter({ min: 1, max: MAX_PAGE_SIZE, defaultValue: MAX_PAGE_SIZE }),
});

export const syncRoute: Route = defineRoute({
  method: 'get',
  path: '/v1/sync',
  summary: 'Read the records changed and deleted since a cursor',
  query: querySchema,
  responses: {
    200: v.object({
      changes: v.record(v.string(), v.array(v.looseObject({ id: v.string() }))),
      tombstones: v.array(v.object({ entity: v.string(), id: v.string() })),
      cursor: v.string(),
      more: v.boolean(),
      position: v.number(),
      progress: v.nullable(v.number()),
    }),
  },
  async handle(request) {
    const { store, query, http } = request;
    const page =
      query.wait > 0
        ? await waitForPage(request)
        : await readSyncPage(store, query.since, query.limit);
    return sendCompressibleJson(http, page);
  },
});

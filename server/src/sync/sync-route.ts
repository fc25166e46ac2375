import { MAX_SYNC_WAIT_SECONDS, type SyncPage } from '@crm/domain/api/sync';
import * as v from 'valibot';
import { assertSessionActive } from '../http/authenticate.ts';
import { defineIntegerParameter } from '../http/request-schemas.ts';
import { defineRoute, type MemberRequest, type Route } from '../http/route.ts';
import { readSyncPage } from './read-page.ts';

const MAX_PAGE_SIZE = 2000;

const querySchema = v.object({
  since: v.optional(v.string()),
  wait: defineIntegerParameter({ min: 0, max: MAX_SYNC_WAIT_SECONDS, defaultValue: 0 }),
  limit: defineIntegerParameter({ min: 1, max: MAX_PAGE_SIZE, defaultValue: MAX_PAGE_SIZE }),
});

type SyncRequest = MemberRequest<v.InferOutput<typeof querySchema>>;

/** Holds an empty page until a change, the timeout, a disconnect or a shutdown. */
async function waitForPage({
  services,
  session,
  store,
  query,
  http,
}: SyncRequest): Promise<SyncPage> {
  const { promise: wakeUp, resolve } = Promise.withResolvers<void>();
  const stopWaiting = (): void => resolve();
  // Subscribed before the first read, so that no change can fall between the two.
  const unsubscribe = services.database.subscribeToChanges(store.workspaceId, stopWaiting);
  const timeout = setTimeout(stopWaiting, query.wait * 1000);
  http.env.outgoing.once('close', stopWaiting);
  services.shutdownSignal.addEventListener('abort', stopWaiting);
  try {
    const page = await readSyncPage(store, query.since, query.limit);
    if (page.cursor !== query.since || services.shutdownSignal.aborted) return page;
    await wakeUp;
    const nextPage = await readSyncPage(store, query.since, query.limit);
    await assertSessionActive(services, session.id);
    return nextPage;
  } finally {
    unsubscribe();
    clearTimeout(timeout);
    services.shutdownSignal.removeEventListener('abort', stopWaiting);
  }
}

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
      progress: v.nullable(v.number()),
    }),
  },
  async handle(request) {
    const { store, query, http } = request;
    const page =
      query.wait > 0
        ? await waitForPage(request)
        : await readSyncPage(store, query.since, query.limit);
    return http.json(page);
  },
});

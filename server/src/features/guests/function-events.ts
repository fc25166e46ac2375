import type { Store } from '../../database/store.ts';

/** Maps each existing function's id to its event's id. */
export async function findFunctionEventIds(
  store: Store,
  functionIds: readonly (string | null)[],
): Promise<Map<string, string | undefined>> {
  const functions = [...(await store.findRecords('functions', functionIds)).values()];
  const dayById = await store.findRecords(
    'event-days',
    functions.map(({ eventDayId }) => eventDayId),
  );
  return new Map(functions.map(({ id, eventDayId }) => [id, dayById.get(eventDayId)?.eventId]));
}

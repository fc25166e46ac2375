import { createFieldError } from '@crm/domain/api/errors';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Store } from '../../database/store.ts';
import { listFunctionIds } from './invitations.ts';

/** Returns the guests by id. Throws unless the event exists and has every one of them. */
export async function getSelectedGuests(
  store: Store,
  eventId: string,
  guestIds: readonly string[],
): Promise<Map<string, RecordOf<'guests'>>> {
  await store.getRecord('events', eventId);
  const guestById = await store.findRecords('guests', guestIds);
  if (guestIds.some((id) => guestById.get(id)?.eventId !== eventId))
    throw createFieldError('invalid', 'guestIds', 'A chosen guest is not on this guest list.');
  return guestById;
}

export async function assertEventHasFunctions(
  { db }: Store,
  eventId: string,
  functionIds: readonly string[],
): Promise<void> {
  const eventFunctionIds = new Set(await listFunctionIds(db, eventId));
  if (!functionIds.every((id) => eventFunctionIds.has(id)))
    throw createFieldError('invalid', 'functionIds', 'A chosen function is not in this event.');
}

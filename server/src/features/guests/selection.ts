import { createFieldError } from '@crm/domain/api/errors';
import type { Store } from '../../database/store.ts';
import { type GuestAnswer, listFunctionIds, listGuestAnswers } from './invitations.ts';

/** Returns the guests by id. Throws unless the event exists and has every one of them. */
export async function getSelectedGuests(
  store: Store,
  eventId: string,
  guestIds: readonly string[],
): Promise<Map<string, GuestAnswer>> {
  await store.getRecord('events', eventId);
  const selectedIds = new Set(guestIds);
  const eventGuests = await listGuestAnswers(store.db, eventId);
  const guests = eventGuests.filter((guest) => selectedIds.has(guest.id));
  if (guests.length < selectedIds.size)
    throw createFieldError('invalid', 'guestIds', 'A chosen guest is not on this guest list.');
  return new Map(guests.map((guest) => [guest.id, guest]));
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

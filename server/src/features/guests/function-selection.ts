import { ApiError } from '@crm/domain/api/errors';
import { listGuestInvitations } from '@crm/domain/queries/invitations';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Store } from '../../database/store.ts';
import type { Transaction } from '../../records/transaction.ts';
import { ensureGuestInvitations, inviteGuests } from './invitations.ts';
import { getSelectedGuests } from './selection.ts';

/** Some guests of an event, and one of its functions. */
export interface FunctionSelection {
  eventId: string;
  eventFunction: RecordOf<'functions'>;
  guests: RecordOf<'guests'>[];
}

/** Throws unless the function exists and its event has every one of `guestIds`. */
export async function getFunctionSelection(
  store: Store,
  functionId: string,
  guestIds: readonly string[],
): Promise<FunctionSelection> {
  const eventFunction = await store.getRecord('functions', functionId);
  const { eventId } = await store.getRecord('event-days', eventFunction.eventDayId);
  const guestById = await getSelectedGuests(store, eventId, guestIds);
  return { eventId, eventFunction, guests: [...guestById.values()] };
}

export async function listSelectedInvitations(
  store: Store,
  { eventFunction, guests }: FunctionSelection,
): Promise<RecordOf<'invitations'>[]> {
  const rows = await listGuestInvitations(
    store.db,
    guests.map(({ id }) => id),
  );
  const ids = rows.filter((row) => row.functionId === eventFunction.id).map(({ id }) => id);
  return [...(await store.findRecords('invitations', ids)).values()];
}

/**
 * Returns an invitation for each guest, also in an event that had none. A guest who is not invited
 * to the function is refused, or invited with `inviteMissing`.
 */
export async function requireInvitations(
  transaction: Transaction,
  selection: FunctionSelection,
  { inviteMissing = false } = {},
): Promise<RecordOf<'invitations'>[]> {
  const { eventId, eventFunction, guests } = selection;
  await ensureGuestInvitations(transaction, eventId, guests);
  if (inviteMissing) await inviteGuests(transaction, guests, [eventFunction.id]);

  const invitations = await listSelectedInvitations(transaction, selection);
  const invitedIds = new Set(invitations.map(({ guestId }) => guestId));
  const uninvitedGuest = guests.find(({ id }) => !invitedIds.has(id));
  if (uninvitedGuest) {
    const message = `${uninvitedGuest.name} is not invited to ${eventFunction.title}.`;
    throw new ApiError('conflict', message);
  }
  return invitations;
}

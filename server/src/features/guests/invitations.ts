import { ApiError } from '@crm/domain/api/errors';
import { MAX_INVITATIONS_PER_REQUEST } from '@crm/domain/api/invitations';
import { groupBy } from '@crm/domain/collections';
import { formatNumber } from '@crm/domain/format/count';
import {
  isEveryoneInvitedTo,
  isImplicitlyInvited,
  listGuestInvitations,
} from '@crm/domain/queries/invitations';
import { listEventFunctions } from '@crm/domain/queries/schedule';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { Transaction } from '../../records/transaction.ts';

export type GuestAnswer = Pick<RecordOf<'guests'>, 'id' | 'rsvp'>;

export function listImplicitlyInvitedGuests(db: Reader, eventId: string): Promise<GuestAnswer[]> {
  return db
    .selectFrom('guests')
    .select(['id', 'rsvp'])
    .where('eventId', '=', eventId)
    .where(isImplicitlyInvited(db, eventId))
    .execute();
}

export async function listFunctionIds(db: Reader, eventId: string): Promise<string[]> {
  return (await listEventFunctions(db, eventId)).map(({ id }) => id);
}

export function assertInvitationCountAllowed(invitationCount: number): void {
  if (invitationCount > MAX_INVITATIONS_PER_REQUEST) {
    const limit = formatNumber(MAX_INVITATIONS_PER_REQUEST);
    throw new ApiError('too_large', `At most ${limit} invitations can be made at once.`);
  }
}

/**
 * Creates the invitations that do not exist yet. A guest's first ones inherit the guest's `rsvp`,
 * as later ones do only with `alwaysInheritRsvp`. Call `ensureGuestInvitations` first: an
 * event's first invitation otherwise ends the state in which every guest counts as invited.
 */
export async function inviteGuests(
  transaction: Transaction,
  guests: readonly GuestAnswer[],
  functionIds: readonly string[],
  { alwaysInheritRsvp = false } = {},
): Promise<void> {
  assertInvitationCountAllowed(guests.length * functionIds.length);
  const existing = await listGuestInvitations(
    transaction.db,
    guests.map((guest) => guest.id),
  );
  const existingByGuestId = groupBy(existing, (invitation) => invitation.guestId);
  const inputs = guests.flatMap((guest) => {
    const invitedIds = new Set(existingByGuestId.get(guest.id)?.map((row) => row.functionId));
    const rsvp = alwaysInheritRsvp || invitedIds.size === 0 ? guest.rsvp : 'pending';
    // Without `createdBy`, an invitation does not stop a Member from deleting their own guest.
    return functionIds
      .filter((functionId) => !invitedIds.has(functionId))
      .map((functionId) => ({ guestId: guest.id, functionId, rsvp, createdBy: null }));
  });
  await transaction.createRecords('invitations', inputs);
}

/**
 * Stores the implicit invitations of `guests`, so that they can hold an answer, a seat or a
 * check-in. It sets `invitesEveryone`, which keeps the other guests invited without any rows.
 */
export async function ensureGuestInvitations(
  transaction: Transaction,
  eventId: string,
  guests: readonly GuestAnswer[],
): Promise<void> {
  const { db } = transaction;
  if (!(await isEveryoneInvitedTo(db, eventId))) return;
  // Written first, so that it syncs before the rows and no device shows a guest as uninvited.
  await transaction.updateRecord('events', { id: eventId, invitesEveryone: true });
  await inviteGuests(transaction, guests, await listFunctionIds(db, eventId));
}

/** Stores every implicit invitation of the event. Call it before un-inviting anyone. */
export async function ensureInvitations(transaction: Transaction, eventId: string): Promise<void> {
  const guests = await listImplicitlyInvitedGuests(transaction.db, eventId);
  await ensureGuestInvitations(transaction, eventId, guests);
}

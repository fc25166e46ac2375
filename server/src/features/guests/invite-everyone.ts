// Hooks that keep every guest invited to every function while an event has `invitesEveryone`.
import { groupBy, listDistinct } from '@crm/domain/collections';
import { selectOwnInvitations } from '@crm/domain/queries/invitations';
import type { RecordOf } from '@crm/domain/schema/registry';
import { type Change, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import { findFunctionEventIds } from './function-events.ts';
import { inviteGuests, listFunctionIds, listImplicitlyInvitedGuests } from './invitations.ts';

/** An invitation that a client creates must not un-invite its guest from the other functions. */
export async function inviteToRemainingFunctions(
  transaction: Transaction,
  changes: Change<'invitations'>[],
): Promise<void> {
  const createdByClient = listCurrentRecords(
    changes.filter(({ previous, current }) => previous === null && current.createdBy !== null),
  );
  const guestById = await transaction.findRecords(
    'guests',
    createdByClient.map(({ guestId }) => guestId),
  );
  for (const [eventId, guests] of groupBy([...guestById.values()], (guest) => guest.eventId)) {
    const { invitesEveryone } = await transaction.getRecord('events', eventId);
    if (!invitesEveryone) continue;
    const functionIds = await listFunctionIds(transaction.db, eventId);
    await inviteGuests(transaction, guests, functionIds, { alwaysInheritRsvp: true });
  }
}

export async function inviteToCreatedFunctions(
  transaction: Transaction,
  changes: Change<'functions'>[],
): Promise<void> {
  for (const { previous, current } of changes) {
    if (previous) continue;
    const { eventId } = await transaction.getRecord('event-days', current.eventDayId);
    const { invitesEveryone } = await transaction.getRecord('events', eventId);
    if (!invitesEveryone) continue;
    const guests = await transaction.db
      .selectFrom('guests')
      .select(['id', 'rsvp'])
      .where('eventId', '=', eventId)
      .where((eb) => eb.exists(selectOwnInvitations(transaction.db)))
      .execute();
    await inviteGuests(transaction, guests, [current.id], { alwaysInheritRsvp: true });
  }
}

/** An invitation that was deleted with its guest or its function un-invites nobody. */
export async function clearInvitesEveryone(
  transaction: Transaction,
  deleted: RecordOf<'invitations'>[],
): Promise<void> {
  const guestById = await transaction.findRecords(
    'guests',
    deleted.map(({ guestId }) => guestId),
  );
  const eventIdByFunctionId = await findFunctionEventIds(
    transaction,
    deleted.filter(({ guestId }) => guestById.has(guestId)).map(({ functionId }) => functionId),
  );
  for (const eventId of listDistinct([...eventIdByFunctionId.values()])) {
    const { invitesEveryone } = await transaction.getRecord('events', eventId);
    if (!invitesEveryone) continue;
    const guests = await listImplicitlyInvitedGuests(transaction.db, eventId);
    const otherGuests = guests.filter(({ id }) => !guestById.has(id));
    await inviteGuests(transaction, otherGuests, await listFunctionIds(transaction.db, eventId));
    await transaction.updateRecord('events', { id: eventId, invitesEveryone: false });
  }
}

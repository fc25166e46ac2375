// Hooks that keep every guest invited to every function while an event has `invitesEveryone`.
import { groupBy, listDistinct } from '@crm/domain/collections';
import type { RecordOf } from '@crm/domain/schema/registry';
import { type Change, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import { findFunctionEventIds } from './function-events.ts';
import { inviteGuests, listFunctionIds, listGuestAnswers } from './invitations.ts';

export async function inviteCreatedGuests(
  transaction: Transaction,
  changes: Change<'guests'>[],
): Promise<void> {
  const created = listCurrentRecords(changes.filter(({ previous }) => previous === null));
  for (const [eventId, guests] of groupBy(created, (guest) => guest.eventId)) {
    const { invitesEveryone } = await transaction.getRecord('events', eventId);
    if (!invitesEveryone) continue;
    await inviteGuests(transaction, guests, await listFunctionIds(transaction.db, eventId));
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
    const guests = await listGuestAnswers(transaction.db, eventId);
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
  const eventIds = listDistinct([...eventIdByFunctionId.values()]);
  await transaction.updateRecords(
    'events',
    eventIds.map((id) => ({ id, invitesEveryone: false })),
  );
}

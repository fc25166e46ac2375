import { listGuestInvitations } from '@crm/domain/queries/invitations';
import { type Change, hasChanged } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import { inviteGuests } from './invitations.ts';

async function ensurePartyId(transaction: Transaction, guestId: string): Promise<string> {
  const { eventId, name, partyId } = await transaction.getRecord('guests', guestId);
  if (partyId) return partyId;
  const party = await transaction.createRecord('parties', { eventId, name, createdBy: null });
  await transaction.updateRecord('guests', { id: guestId, partyId: party.id });
  return party.id;
}

/** A plus-one without a party joins the host's, so that one RSVP link answers for both. */
export async function addPlusOnesToParties(
  transaction: Transaction,
  changes: Change<'guests'>[],
): Promise<void> {
  for (const change of changes) {
    const { id, partyId, plusOneOfId } = change.current;
    if (!plusOneOfId || partyId || !hasChanged(change, 'plusOneOfId')) continue;
    const hostPartyId = await ensurePartyId(transaction, plusOneOfId);
    await transaction.updateRecord('guests', { id, partyId: hostPartyId });
  }
}

/** A new plus-one is invited to the functions of the host. */
export async function inviteCreatedPlusOnes(
  transaction: Transaction,
  changes: Change<'guests'>[],
): Promise<void> {
  for (const { previous, current } of changes) {
    if (previous || current.plusOneOfId === null) continue;
    const hostInvitations = await listGuestInvitations(transaction.db, [current.plusOneOfId]);
    const functionIds = hostInvitations.map(({ functionId }) => functionId);
    await inviteGuests(transaction, [current], functionIds);
  }
}

import { listGuestInvitations } from '@crm/domain/queries/invitations';
import { deriveGuestRsvp } from '@crm/domain/rules/rsvp';
import type { Transaction } from '../../records/transaction.ts';
import { ensureGuestInvitations } from '../guests/invitations.ts';
import type { PartyMember } from './party-view.ts';

function hasMixedAnswers({ answers }: PartyMember): boolean {
  return new Set(answers.map((answer) => answer.rsvp)).size > 1;
}

async function updateInvitations(transaction: Transaction, members: PartyMember[]): Promise<void> {
  const answersByGuestId = new Map(members.map(({ guest, answers }) => [guest.id, answers]));
  const invitations = await listGuestInvitations(transaction.db, [...answersByGuestId.keys()]);
  const updates = invitations.map(({ id, guestId, functionId }) => {
    const answers = answersByGuestId.get(guestId);
    return { id, rsvp: answers?.find((answer) => answer.eventFunction?.id === functionId)?.rsvp };
  });
  await transaction.updateRecords('invitations', updates);
}

/** An implicitly invited guest gets invitations only once their answers differ by function. */
export async function saveAnswers(
  transaction: Transaction,
  eventId: string,
  members: PartyMember[],
): Promise<void> {
  const guests = members.filter(hasMixedAnswers).map(({ guest }) => guest);
  if (guests.length > 0) await ensureGuestInvitations(transaction, eventId, guests);
  await updateInvitations(transaction, members);
  await transaction.updateRecords(
    'guests',
    members.map(({ guest: { id, name, meal, dietaryNeeds }, answers }) => ({
      id,
      name,
      meal,
      dietaryNeeds,
      rsvp: deriveGuestRsvp(answers),
    })),
  );
}

import { listGuestInvitations } from '@crm/domain/queries/invitations';
import { deriveGuestRsvp } from '@crm/domain/rules/rsvp';
import type { Transaction } from '../../records/transaction.ts';
import { ensureInvitations } from '../guests/invitations.ts';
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

/** An event stays without invitations until a guest's answers differ between functions. */
export async function saveAnswers(
  transaction: Transaction,
  eventId: string,
  members: PartyMember[],
): Promise<void> {
  if (members.some(hasMixedAnswers)) await ensureInvitations(transaction, eventId);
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

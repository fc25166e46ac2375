import { groupBy } from '@crm/domain/collections';
import type { Rsvp } from '@crm/domain/entities/guest';
import { isEveryoneInvitedTo, listGuestInvitations } from '@crm/domain/queries/invitations';
import { listPartyMembers } from '@crm/domain/queries/parties';
import { listEventFunctions, type ScheduledFunction } from '@crm/domain/queries/schedule';
import { isPastRsvpDeadline } from '@crm/domain/rules/rsvp';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Store } from '../../database/store.ts';
import type { LinkRequest } from '../links/link-route.ts';

export interface Answer {
  /** Null when the event has no functions, so the answer is for the whole event. */
  eventFunction: ScheduledFunction | null;
  rsvp: Rsvp;
}

export interface PartyMember {
  guest: RecordOf<'guests'>;
  answers: Answer[];
}

/** What one RSVP link may show and change. */
export interface PartyView {
  event: RecordOf<'events'>;
  /** The members who are invited to something. */
  members: PartyMember[];
  /** The functions that some member is invited to. */
  functions: ScheduledFunction[];
  /** Says why answers are refused; null while they are accepted. */
  closedMessage: string | null;
}

export function getClosedMessage(event: RecordOf<'events'>, now: string): string | null {
  if (event.status === 'cancelled') return 'This event has been cancelled.';
  if (event.status === 'completed') return 'This event is over.';
  return isPastRsvpDeadline(event, now)
    ? 'The date for answers has passed. To change yours, contact whoever invited you.'
    : null;
}

/** `targetId` is the id of a guest or of a party. */
async function getSubject(
  store: Store,
  targetId: string,
): Promise<Pick<RecordOf<'guests'>, 'id' | 'eventId' | 'partyId'>> {
  const party = await store.findRecord('parties', targetId);
  return party ? { ...party, partyId: party.id } : store.getRecord('guests', targetId);
}

/** Pass the transaction as `store` when writing. */
export async function loadPartyView(
  store: Store,
  { link, services }: Pick<LinkRequest, 'link' | 'services'>,
): Promise<PartyView> {
  const { db } = store;
  const subject = await getSubject(store, link.targetId ?? '');
  const event = await store.getRecord('events', subject.eventId);
  const guests = await listPartyMembers(db, subject);
  const functions = await listEventFunctions(db, event.id);
  const isEveryoneInvited = await isEveryoneInvitedTo(db, event.id);
  const guestIds = guests.map((guest) => guest.id);
  const invitationsByGuestId = groupBy(
    await listGuestInvitations(db, guestIds),
    (invitation) => invitation.guestId,
  );

  function listAnswers(guest: RecordOf<'guests'>): Answer[] {
    if (functions.length === 0) return [{ eventFunction: null, rsvp: guest.rsvp }];
    const invitations = invitationsByGuestId.get(guest.id) ?? [];
    return functions.flatMap((eventFunction) => {
      const invitation = invitations.find(({ functionId }) => functionId === eventFunction.id);
      if (!invitation && !isEveryoneInvited) return [];
      return [{ eventFunction, rsvp: (invitation ?? guest).rsvp }];
    });
  }

  const members = guests
    .map((guest) => ({ guest, answers: listAnswers(guest) }))
    .filter(({ answers }) => answers.length > 0);
  const invitedFunctions = new Set(
    members.flatMap(({ answers }) => answers.map((answer) => answer.eventFunction)),
  );
  return {
    event,
    members,
    functions: functions.filter((eventFunction) => invitedFunctions.has(eventFunction)),
    closedMessage: getClosedMessage(event, services.clock.now().toISOString()),
  };
}

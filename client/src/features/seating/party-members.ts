import { groupBy, listDistinct } from '@crm/domain/collections';
import { type Attendee, type FunctionKey, selectAttendees } from '@crm/domain/queries/attendance';
import { queryInChunks, type Reader } from '@crm/domain/sql/reader';

/** `partyMembers` includes the guest; a guest without a party is a party of one. */
export type PartyAttendee = Attendee & { partyMembers: Attendee[] };

export async function addPartyMembers(
  db: Reader,
  key: FunctionKey,
  guests: Attendee[],
): Promise<PartyAttendee[]> {
  const members = await queryInChunks(listDistinct(guests.map(({ partyId }) => partyId)), (ids) =>
    selectAttendees(db, key).where('parties.id', 'in', ids).execute(),
  );
  const membersByPartyId = groupBy(members, ({ partyId }) => partyId);
  return guests.map((guest) => ({
    ...guest,
    partyMembers: membersByPartyId.get(guest.partyId) ?? [guest],
  }));
}

export function joinNames(guests: readonly { name: string }[]): string {
  return guests.map(({ name }) => name).join(', ');
}

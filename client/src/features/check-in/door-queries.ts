import { type FunctionKey, isExpected, selectAttendees } from '@crm/domain/queries/attendance';
import type { Reader } from '@crm/domain/sql/reader';
import { getSortKey, matchesSearch, startsWithSearch } from '../../data/copy/search.ts';
import { addPartyMembers, type PartyAttendee } from '../seating/party-members.ts';

export type ArrivalFilter = 'all' | 'awaited' | 'arrived';

export interface DoorFilter extends FunctionKey {
  searchText: string;
  arrival: ArrivalFilter;
}

/** A search ignores `arrival`, and also finds the guests who declined or are not invited. */
export async function listDoorGuests(
  db: Reader,
  { searchText, arrival, ...key }: DoorFilter,
  limit: number,
): Promise<PartyAttendee[]> {
  let query = selectAttendees(db, key);
  if (searchText !== '') {
    query = query
      .where(matchesSearch(searchText, 'guests', 'parties'))
      .orderBy(startsWithSearch(searchText, 'guests'), 'desc');
  } else {
    query = query.where(isExpected(db, key.eventId));
    if (arrival !== 'all')
      query = query.where('invitations.checkedInAt', arrival === 'arrived' ? 'is not' : 'is', null);
  }
  const guests = await query.orderBy(getSortKey('guests')).limit(limit).execute();
  return addPartyMembers(db, key, guests);
}

/** Returns null when the event has no such guest. */
export async function findDoorGuest(
  db: Reader,
  key: FunctionKey,
  guestId: string,
): Promise<PartyAttendee | null> {
  const guests = await selectAttendees(db, key).where('guests.id', '=', guestId).execute();
  const [guest = null] = await addPartyMembers(db, key, guests);
  return guest;
}

import {
  type Attendee,
  type FunctionKey,
  isExpected,
  selectAttendees,
} from '@crm/domain/queries/attendance';
import type { Reader } from '@crm/domain/sql/reader';
import { getSortKey, matchesSearch } from '../../data/copy/search.ts';
import { addPartyMembers } from './party-members.ts';

/** The expected members of one party who share a table, or who have none. */
export interface SeatingGroup extends Pick<Attendee, 'id' | 'tableId' | 'tableName'> {
  name: string;
  guests: Attendee[];
}

export interface SeatingFilter extends FunctionKey {
  seat: 'unseated' | 'seated' | { tableId: string };
  searchText: string;
}

export async function listSeatingGroups(
  db: Reader,
  { seat, searchText, ...key }: SeatingFilter,
  limit: number,
): Promise<SeatingGroup[]> {
  const representatives = await selectAttendees(db, key)
    .where(isExpected(db, key.eventId))
    .where((eb) =>
      typeof seat === 'object'
        ? eb('invitations.tableId', '=', seat.tableId)
        : eb('invitations.tableId', seat === 'seated' ? 'is not' : 'is', null),
    )
    .where(matchesSearch(searchText, 'guests', 'parties'))
    .groupBy(({ fn }) => [fn.coalesce('guests.partyId', 'guests.id'), 'invitations.tableId'])
    .orderBy(({ fn }) => fn.coalesce(getSortKey('parties'), getSortKey('guests')))
    .limit(limit)
    .execute();

  return (await addPartyMembers(db, key, representatives)).map(
    ({ id, name, partyName, tableId, tableName, partyMembers }) => ({
      id,
      name: partyName ?? name,
      tableId,
      tableName,
      guests: partyMembers.filter((member) => member.isExpected && member.tableId === tableId),
    }),
  );
}

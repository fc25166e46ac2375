import { isImplicitlyInvited, selectOwnInvitations } from '@crm/domain/queries/invitations';
import type { Reader } from '@crm/domain/sql/reader';
import { sql, type SqlBool } from 'kysely';
import { getSortKey, matchesSearch } from '../../data/copy/search.ts';

export interface PartyFilter {
  eventId: string;
  status: 'unanswered' | 'unsent' | 'all';
  searchText: string;
}

/** A party, or a guest without one. */
export interface InvitedParty {
  /** The id of the first member. */
  id: string;
  partyId: string | null;
  name: string;
  guestNames: string;
  /** The members who have not answered for every function; null when there are none. */
  pendingNames: string | null;
  emailCount: number;
  rsvpSentAt: string | null;
}

/** SQLite's value for no limit. */
const NO_LIMIT = -1;

/** Leaves out the parties in which nobody is invited to anything. */
export function listInvitedParties(
  db: Reader,
  { eventId, status, searchText }: PartyFilter,
  limit: number = NO_LIMIT,
): Promise<InvitedParty[]> {
  const invitations = selectOwnInvitations(db);
  const pendingInvitations = invitations.where('invitations.rsvp', '=', 'pending');
  const isImplicit = isImplicitlyInvited(db, eventId);
  const isPending = sql`exists ${pendingInvitations} or (guests.rsvp = 'pending' and ${isImplicit})`;
  const conditionByStatus = {
    unanswered: sql<SqlBool>`pendingNames is not null`,
    unsent: sql<SqlBool>`max(guests.rsvpSentAt) is null`,
    all: sql<SqlBool>`true`,
  };
  return db
    .selectFrom('guests')
    .leftJoin('parties', 'parties.id', 'guests.partyId')
    .select(({ fn }) => [
      fn.min<string>('guests.id').as('id'),
      'guests.partyId',
      fn.coalesce('parties.name', 'guests.name').as('name'),
      sql<string>`group_concat(guests.name, ', ')`.as('guestNames'),
      sql<string | null>`group_concat(guests.name, ', ') filter (where ${isPending})`.as(
        'pendingNames',
      ),
      fn.count<number>('guests.email').as('emailCount'),
      fn.max('guests.rsvpSentAt').as('rsvpSentAt'),
    ])
    .where('guests.eventId', '=', eventId)
    .groupBy(({ fn }) => fn.coalesce('guests.partyId', 'guests.id'))
    .having(conditionByStatus[status])
    .having(sql<SqlBool>`max(${matchesSearch(searchText, 'guests', 'parties')})`)
    .having(sql<SqlBool>`max(exists ${invitations} or ${isImplicit})`)
    .orderBy(sql`coalesce(${getSortKey('parties')}, ${getSortKey('guests')})`)
    .limit(limit)
    .execute();
}

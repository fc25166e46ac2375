import { groupBy, listDistinct } from '@crm/domain/collections';
import type { Rsvp } from '@crm/domain/entities/guest';
import {
  isImplicitlyInvited,
  listGuestInvitations,
  selectOwnInvitations,
} from '@crm/domain/queries/invitations';
import type { EntityTables, RecordOf } from '@crm/domain/schema/registry';
import { queryInChunks, type Reader } from '@crm/domain/sql/reader';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { getSortKey, matchesSearch } from '../../data/copy/search.ts';

export type Guest = RecordOf<'guests'>;
export type GuestRow = Guest & { partyName: string | null; invitations: RecordOf<'invitations'>[] };

export type GuestGroup =
  | { kind: 'tag' | 'meal'; name: string }
  | { kind: 'dietaryNeeds' | 'travelling' | 'uninvited' };

export interface GuestFilter {
  eventId: string;
  /** Keeps the guests who are invited to this function; `rsvp` then applies to it. */
  functionId: string | null;
  rsvp: Rsvp | 'all';
  group: GuestGroup | null;
  searchText: string;
}

function isInGroup(db: Reader, group: GuestGroup): Expression<SqlBool> {
  switch (group.kind) {
    case 'tag':
      return sql`${group.name} in (select value from json_each(guests.tags))`;
    case 'meal':
      return sql`guests.meal = ${group.name}`;
    case 'dietaryNeeds':
      return sql`guests.dietaryNeeds is not null`;
    case 'travelling':
      return sql`coalesce(guests.room, guests.arrivalDate, guests.arrivalTime) is not null`;
    case 'uninvited':
      return sql`not exists ${selectOwnInvitations(db)}`;
  }
}

function selectMatchingGuests(
  db: Reader,
  { eventId, functionId, rsvp, group, searchText }: GuestFilter,
): SelectQueryBuilder<EntityTables, 'guests', object> {
  const matchingPartyIds = db
    .selectFrom('parties')
    .select('id')
    .where('eventId', '=', eventId)
    .where(matchesSearch(searchText, 'parties'));
  let query = db
    .selectFrom('guests')
    .where('eventId', '=', eventId)
    .where((eb) =>
      eb.or([matchesSearch(searchText, 'guests'), eb('partyId', 'in', matchingPartyIds)]),
    );
  if (group) query = query.where(isInGroup(db, group));
  if (functionId === null) return rsvp === 'all' ? query : query.where('rsvp', '=', rsvp);

  const invitations = selectOwnInvitations(db).where('functionId', '=', functionId);
  const storedRsvp = invitations.clearSelect().select('invitations.rsvp');
  const implicitRsvp = sql`case when ${isImplicitlyInvited(db, eventId)} then guests.rsvp end`;
  const functionRsvp = sql`coalesce(${storedRsvp}, ${implicitRsvp})`;
  return rsvp === 'all'
    ? query.where(functionRsvp, 'is not', null)
    : query.where(functionRsvp, '=', rsvp);
}

export async function listGuests(
  db: Reader,
  filter: GuestFilter,
  limit: number,
): Promise<GuestRow[]> {
  const guests = await selectMatchingGuests(db, filter)
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('parties')
        .select('parties.name')
        .whereRef('parties.id', '=', 'guests.partyId')
        .as('partyName'),
    )
    .orderBy(getSortKey('guests'))
    .limit(limit)
    .execute();
  const invitations = await listGuestInvitations(
    db,
    guests.map((guest) => guest.id),
  );
  const invitationsByGuestId = groupBy(invitations, (invitation) => invitation.guestId);
  return guests.map((guest) => ({
    ...guest,
    invitations: invitationsByGuestId.get(guest.id) ?? [],
  }));
}

export async function listGuestIds(db: Reader, filter: GuestFilter): Promise<string[]> {
  const guests = await selectMatchingGuests(db, filter).select('id').execute();
  return guests.map((guest) => guest.id);
}

export function findGuests(db: Reader, ids: readonly string[]): Promise<Guest[]> {
  return queryInChunks(ids, (chunk) =>
    db.selectFrom('guests').selectAll().where('id', 'in', chunk).execute(),
  );
}

/** The optional fields that an event's guests use, which decides the columns and filters to offer. */
export interface GuestFacets {
  tags: string[];
  meals: string[];
  hasParties: boolean;
  hasDietaryNeeds: boolean;
  hasTravellers: boolean;
}

export async function loadGuestFacets(db: Reader, eventId: string): Promise<GuestFacets> {
  const rows = await db
    .selectFrom('guests')
    .select((eb) => [
      'tags',
      'meal',
      eb('partyId', 'is not', null).as('hasParty'),
      eb.parens(isInGroup(db, { kind: 'dietaryNeeds' })).as('hasDietaryNeeds'),
      eb.parens(isInGroup(db, { kind: 'travelling' })).as('isTravelling'),
    ])
    .distinct()
    .where('eventId', '=', eventId)
    .execute();
  return {
    tags: listDistinct(rows.flatMap((row) => row.tags)).sort(),
    meals: listDistinct(rows.map((row) => row.meal)).sort(),
    hasParties: rows.some((row) => row.hasParty),
    hasDietaryNeeds: rows.some((row) => row.hasDietaryNeeds),
    hasTravellers: rows.some((row) => row.isTravelling),
  };
}

/** Counts the meals of the guests who are coming to the function, or to the event when it is null. */
export function countMeals(
  db: Reader,
  eventId: string,
  functionId: string | null,
): Promise<{ meal: string | null; guestCount: number }[]> {
  return selectMatchingGuests(db, { eventId, functionId, rsvp: 'yes', group: null, searchText: '' })
    .select((eb) => ['meal', eb.fn.countAll<number>().as('guestCount')])
    .groupBy('meal')
    .orderBy('meal', (order) => order.nullsLast())
    .execute();
}

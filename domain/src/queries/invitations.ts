import { type Nullable, type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Rsvp } from '../entities/guest.ts';
import type { EntityTables, RecordOf } from '../schema/registry.ts';
import { queryInChunks, type Reader } from '../sql/reader.ts';

export type InvitedGuest = RecordOf<'guests'> & {
  /** Null while the event has no invitations. */
  invitationId: string | null;
  /** The answer for this function; `rsvp` is the guest's overall answer. */
  functionRsvp: Rsvp;
};

type InvitedGuestTables = Omit<EntityTables, 'invitations'> & {
  invitations: Nullable<RecordOf<'invitations'>>;
};

type InvitedGuestQuery = SelectQueryBuilder<
  InvitedGuestTables,
  'guests' | 'invitations',
  InvitedGuest
>;

export function selectEventInvitations(
  db: Reader,
  eventId: string,
): SelectQueryBuilder<EntityTables, 'invitations', object> {
  const dayIds = db.selectFrom('event-days').select('id').where('eventId', '=', eventId);
  const functionIds = db.selectFrom('functions').select('id').where('eventDayId', 'in', dayIds);
  return db.selectFrom('invitations').where('invitations.functionId', 'in', functionIds);
}

export async function hasInvitations(db: Reader, eventId: string): Promise<boolean> {
  const rows = await selectEventInvitations(db, eventId).select('functionId').limit(1).execute();
  return rows.length > 0;
}

/** Selects every guest of the event, left-joined to their `invitations` row for one function. */
export function selectGuestsWithInvitation(
  db: Reader,
  eventId: string,
  functionId: string,
): InvitedGuestQuery {
  return db
    .selectFrom('guests')
    .leftJoin('invitations', (join) =>
      join
        .onRef('invitations.guestId', '=', 'guests.id')
        .on('invitations.functionId', '=', functionId),
    )
    .selectAll('guests')
    .select((eb) => [
      'invitations.id as invitationId',
      eb.fn.coalesce('invitations.rsvp', 'guests.rsvp').as('functionRsvp'),
    ])
    .where('guests.eventId', '=', eventId);
}

/**
 * A condition on `selectGuestsWithInvitation`. An event without invitations treats every guest as
 * invited. So does one with `invitesEveryone`, whose rows may not all have reached a device yet.
 */
export function isInvited(db: Reader, eventId: string): RawBuilder<SqlBool> {
  const eventInvitations = selectEventInvitations(db, eventId).select('functionId');
  const invitesEveryone = db
    .selectFrom('events')
    .select('invitesEveryone')
    .where('id', '=', eventId);
  return sql`(invitations."guestId" is not null or ${invitesEveryone} or not exists ${eventInvitations})`;
}

export function selectInvitedGuests(
  db: Reader,
  eventId: string,
  functionId: string,
): InvitedGuestQuery {
  return selectGuestsWithInvitation(db, eventId, functionId).where(isInvited(db, eventId));
}

export function listGuestInvitations(
  db: Reader,
  guestIds: readonly string[],
): Promise<RecordOf<'invitations'>[]> {
  return queryInChunks(guestIds, (chunk) =>
    db.selectFrom('invitations').selectAll().where('guestId', 'in', chunk).execute(),
  );
}

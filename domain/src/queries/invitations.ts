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

/** A subquery for the invitations of the outer query's `guests` row. */
export function selectOwnInvitations(
  db: Reader,
): SelectQueryBuilder<EntityTables, 'invitations', { guestId: string }> {
  return db
    .selectFrom('invitations')
    .select('invitations.guestId')
    .where('invitations.guestId', '=', sql.ref<string>('guests.id'));
}

function invitesEveryone(db: Reader, eventId: string): RawBuilder<SqlBool> {
  const eventInvitations = selectEventInvitations(db, eventId).select('functionId');
  const flag = db.selectFrom('events').select('invitesEveryone').where('id', '=', eventId);
  return sql`(${flag} or not exists ${eventInvitations})`;
}

/** True for an event without invitations, and for one with `invitesEveryone`. */
export async function isEveryoneInvitedTo(db: Reader, eventId: string): Promise<boolean> {
  const rows = await db
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .where(invitesEveryone(db, eventId))
    .execute();
  return rows.length > 0;
}

/**
 * A condition on `guests`. While everyone is invited, a guest has an invitation for every function
 * or for none. With none, the guest's own `rsvp` applies to every function.
 */
export function isImplicitlyInvited(db: Reader, eventId: string): RawBuilder<SqlBool> {
  return sql`(${invitesEveryone(db, eventId)} and not exists ${selectOwnInvitations(db)})`;
}

/** A condition on `selectGuestsWithInvitation`. */
export function isInvited(db: Reader, eventId: string): RawBuilder<SqlBool> {
  return sql`(invitations."guestId" is not null or ${invitesEveryone(db, eventId)})`;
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

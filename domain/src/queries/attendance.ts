import { type Nullable, type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { EntityTables, RecordOf } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';
import { type InvitedGuest, isInvited, selectGuestsWithInvitation } from './invitations.ts';

/** A guest of the event, with their seat and check-in at one function. */
export type Attendee = InvitedGuest &
  Pick<RecordOf<'invitations'>, 'tableId' | 'checkedInAt' | 'checkedInBy'> & {
    partyName: string | null;
    tableName: string | null;
    isInvited: SqlBool;
    isExpected: SqlBool;
  };

export interface FunctionKey {
  eventId: string;
  functionId: string;
}

export interface Attendance {
  expectedCount: number;
  arrivedCount: number;
  seatedCount: number;
}

type JoinedName = 'invitations' | 'parties' | 'tables';

export type AttendeeQuery = SelectQueryBuilder<
  Omit<EntityTables, JoinedName> & { [Name in JoinedName]: Nullable<RecordOf<Name>> },
  'guests' | JoinedName,
  Attendee
>;

/** True for an invited guest who has not declined, or who has a seat or a check-in anyway. */
export function isExpected(db: Reader, eventId: string): RawBuilder<SqlBool> {
  return sql`(${isInvited(db, eventId)} and (
    coalesce(invitations.rsvp, guests.rsvp) != 'no'
    or invitations."checkedInAt" is not null
    or invitations."tableId" is not null
  ))`;
}

/** Selects every guest of the event, including those who are not invited to the function. */
export function selectAttendees(db: Reader, { eventId, functionId }: FunctionKey): AttendeeQuery {
  return selectGuestsWithInvitation(db, eventId, functionId)
    .leftJoin('parties', 'parties.id', 'guests.partyId')
    .leftJoin('tables', 'tables.id', 'invitations.tableId')
    .select([
      'invitations.tableId',
      'invitations.checkedInAt',
      'invitations.checkedInBy',
      'parties.name as partyName',
      'tables.name as tableName',
      isInvited(db, eventId).as('isInvited'),
      isExpected(db, eventId).as('isExpected'),
    ]);
}

export function countAttendance(
  db: Reader,
  { eventId, functionId }: FunctionKey,
): Promise<Attendance> {
  return selectGuestsWithInvitation(db, eventId, functionId)
    .where(isExpected(db, eventId))
    .clearSelect()
    .select(({ fn }) => [
      fn.countAll<number>().as('expectedCount'),
      fn.count<number>('invitations.checkedInAt').as('arrivedCount'),
      fn.count<number>('invitations.tableId').as('seatedCount'),
    ])
    .executeTakeFirstOrThrow();
}

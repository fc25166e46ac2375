import type { SelectQueryBuilder } from 'kysely';
import type { Rsvp } from '../entities/guest.ts';
import type { EntityTables } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';
import { isEveryoneInvitedTo, isImplicitlyInvited, selectEventInvitations } from './invitations.ts';
import { listEventFunctions, type ScheduledFunction } from './schedule.ts';

export type RsvpCounts = Record<Rsvp | 'all', number>;
export type CountedFunction = ScheduledFunction & { counts: RsvpCounts };

interface RsvpGroup {
  rsvp: Rsvp;
  rowCount: number;
}

function toRsvpCounts(groups: RsvpGroup[]): RsvpCounts {
  const counts = { all: 0, yes: 0, pending: 0, no: 0 };
  for (const { rsvp, rowCount } of groups) {
    counts[rsvp] += rowCount;
    counts.all += rowCount;
  }
  return counts;
}

function selectGuestGroups(
  db: Reader,
  eventId: string,
): SelectQueryBuilder<EntityTables, 'guests', RsvpGroup> {
  return db
    .selectFrom('guests')
    .select((eb) => ['rsvp', eb.fn.countAll<number>().as('rowCount')])
    .where('eventId', '=', eventId)
    .groupBy('rsvp');
}

export async function countGuests(db: Reader, eventId: string): Promise<RsvpCounts> {
  return toRsvpCounts(await selectGuestGroups(db, eventId).execute());
}

/** A guest who is implicitly invited counts for every function. */
export async function listCountedFunctions(
  db: Reader,
  eventId: string,
): Promise<CountedFunction[]> {
  const functions = await listEventFunctions(db, eventId);
  const rows = await selectEventInvitations(db, eventId)
    .select((eb) => ['functionId', 'rsvp', eb.fn.countAll<number>().as('rowCount')])
    .groupBy(['functionId', 'rsvp'])
    .execute();
  const implicitGroups = (await isEveryoneInvitedTo(db, eventId))
    ? await selectGuestGroups(db, eventId).where(isImplicitlyInvited(db, eventId)).execute()
    : [];
  return functions.map((eventFunction) => {
    const storedGroups = rows.filter((row) => row.functionId === eventFunction.id);
    return { ...eventFunction, counts: toRsvpCounts([...storedGroups, ...implicitGroups]) };
  });
}

export function hasAnswers({ counts }: CountedFunction): boolean {
  return counts.pending < counts.all;
}

/** The number of guests who are coming; until the first answer, the planned number. */
export function getHeadCount(eventFunction: CountedFunction): number {
  return hasAnswers(eventFunction) ? eventFunction.counts.yes : eventFunction.guestCount;
}

import type { Rsvp } from '../entities/guest.ts';
import type { Reader } from '../sql/reader.ts';
import { selectEventInvitations } from './invitations.ts';
import { listEventFunctions, type ScheduledFunction } from './schedule.ts';

export type RsvpCounts = Record<Rsvp | 'all', number>;
export type CountedFunction = ScheduledFunction & { counts: RsvpCounts };

function toRsvpCounts(rows: { rsvp: Rsvp; rowCount: number }[]): RsvpCounts {
  const counts = { all: 0, yes: 0, pending: 0, no: 0 };
  for (const { rsvp, rowCount } of rows) {
    counts[rsvp] = rowCount;
    counts.all += rowCount;
  }
  return counts;
}

export async function countGuests(db: Reader, eventId: string): Promise<RsvpCounts> {
  const rows = await db
    .selectFrom('guests')
    .select((eb) => ['rsvp', eb.fn.countAll<number>().as('rowCount')])
    .where('eventId', '=', eventId)
    .groupBy('rsvp')
    .execute();
  return toRsvpCounts(rows);
}

/** In an event without invitations, every function has the counts of the whole guest list. */
export async function listCountedFunctions(
  db: Reader,
  eventId: string,
): Promise<CountedFunction[]> {
  const functions = await listEventFunctions(db, eventId);
  const rows = await selectEventInvitations(db, eventId)
    .select((eb) => ['functionId', 'rsvp', eb.fn.countAll<number>().as('rowCount')])
    .groupBy(['functionId', 'rsvp'])
    .execute();
  const eventCounts = rows.length === 0 ? await countGuests(db, eventId) : null;
  return functions.map((eventFunction) => ({
    ...eventFunction,
    counts: eventCounts ?? toRsvpCounts(rows.filter((row) => row.functionId === eventFunction.id)),
  }));
}

export function hasAnswers({ counts }: CountedFunction): boolean {
  return counts.pending < counts.all;
}

/** The number of guests who are coming; until the first answer, the planned number. */
export function getHeadCount(eventFunction: CountedFunction): number {
  return hasAnswers(eventFunction) ? eventFunction.counts.yes : eventFunction.guestCount;
}

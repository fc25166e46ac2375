import type { Rsvp } from '@crm/domain/entities/guest';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import { getSortKey, matchesSearch } from '../../data/copy/search.ts';

export type Guest = RecordOf<'guests'>;
export type GuestCounts = Record<Rsvp | 'all', number>;

export interface GuestFilter {
  eventId: string;
  rsvp: Rsvp | 'all';
  searchText: string;
}

export function listGuests(
  db: Reader,
  { eventId, rsvp, searchText }: GuestFilter,
  limit: number,
): Promise<Guest[]> {
  let query = db
    .selectFrom('guests')
    .selectAll()
    .where('eventId', '=', eventId)
    .where(matchesSearch(searchText, 'guests'));
  if (rsvp !== 'all') query = query.where('rsvp', '=', rsvp);
  return query.orderBy(getSortKey('guests')).limit(limit).execute();
}

export async function countGuests(db: Reader, eventId: string): Promise<GuestCounts> {
  const rows = await db
    .selectFrom('guests')
    .select((eb) => ['rsvp', eb.fn.countAll<number>().as('guestCount')])
    .where('eventId', '=', eventId)
    .groupBy('rsvp')
    .execute();
  const counts = { all: 0, yes: 0, pending: 0, no: 0 };
  for (const { rsvp, guestCount } of rows) {
    counts[rsvp] = guestCount;
    counts.all += guestCount;
  }
  return counts;
}

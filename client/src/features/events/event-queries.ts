import { ACTIVE_EVENT_STATUSES, type EventStatus } from '@crm/domain/entities/event';
import type { EventSelection } from '@crm/domain/queries/event-profit';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import { matchesSearch } from '../../data/copy/search.ts';

/** An event with its client's name and the counts that a list row shows. */
export interface EventSummary extends RecordOf<'events'> {
  firstName: string | null;
  lastName: string | null;
  dayCount: number | null;
  guestCount: number | null;
}

export interface EventFilter {
  status: EventStatus | 'active' | 'all';
  searchText: string;
}

/** The counts are read in a second query, so that they are computed only for the selected page. */
export async function listEventSummaries(
  db: Reader,
  selection: EventSelection,
): Promise<EventSummary[]> {
  const events = await selection
    .leftJoin('contacts', 'contacts.id', 'events.clientContactId')
    .selectAll('events')
    .select(['contacts.firstName', 'contacts.lastName'])
    .execute();
  const counts = await db
    .selectFrom('events')
    .select((eb) => [
      'id',
      eb
        .selectFrom('event-days')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('eventId', '=', 'events.id')
        .as('dayCount'),
      eb
        .selectFrom('guests')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('eventId', '=', 'events.id')
        .as('guestCount'),
    ])
    .where(
      'id',
      'in',
      events.map((event) => event.id),
    )
    .execute();
  const countsById = new Map(counts.map((row) => [row.id, row]));
  return events.map((event) => ({
    dayCount: 0,
    guestCount: 0,
    ...event,
    ...countsById.get(event.id),
  }));
}

export function listEvents(
  db: Reader,
  { status, searchText }: EventFilter,
  limit: number,
): Promise<EventSummary[]> {
  let selection = db.selectFrom('events').where(matchesSearch(searchText, 'events', 'contacts'));
  if (status === 'active') selection = selection.where('status', 'in', ACTIVE_EVENT_STATUSES);
  else if (status !== 'all') selection = selection.where('status', '=', status);

  const isNewestFirst = status === 'completed' || status === 'cancelled' || status === 'all';
  return listEventSummaries(
    db,
    selection
      .orderBy('firstDay', (order) =>
        isNewestFirst ? order.desc().nullsFirst() : order.asc().nullsLast(),
      )
      .orderBy('events.id')
      .limit(limit),
  );
}

/** Includes the events that are under way and, last, those without dates. */
export function listUpcomingEvents(
  db: Reader,
  today: string,
  limit: number,
): Promise<EventSummary[]> {
  return listEventSummaries(
    db,
    db
      .selectFrom('events')
      .where('status', 'in', ACTIVE_EVENT_STATUSES)
      .where((eb) => eb('lastDay', '>=', today).or('lastDay', 'is', null))
      .orderBy('firstDay', (order) => order.asc().nullsLast())
      .limit(limit),
  );
}

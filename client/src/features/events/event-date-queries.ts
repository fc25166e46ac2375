import type { DateRange } from '@crm/domain/rules/calendar-date';
import type { Reader } from '@crm/domain/sql/reader';
import { type EventSummary, listEventSummaries } from './event-queries.ts';

/** Cancelled events occupy no date. */
export function listEventsOnDate(
  db: Reader,
  { date, excludedEventId = null }: { date: string; excludedEventId?: string | null },
  limit: number,
): Promise<EventSummary[]> {
  const eventIds = db.selectFrom('event-days').select('eventId').where('date', '=', date);
  return listEventSummaries(
    db,
    db
      .selectFrom('events')
      .where('events.id', 'in', eventIds)
      .where('events.id', 'is not', excludedEventId)
      .where('status', '!=', 'cancelled')
      .orderBy('firstDay')
      .limit(limit),
  );
}

/** Returns the dates within `range` that an event occupies. */
export async function listEventDates(db: Reader, { from, to }: DateRange): Promise<string[]> {
  const days = await db
    .selectFrom('event-days')
    .innerJoin('events', 'events.id', 'event-days.eventId')
    .select('date')
    .distinct()
    .where((eb) => eb.between('date', from, to))
    .where('status', '!=', 'cancelled')
    .execute();
  return days.map(({ date }) => date);
}

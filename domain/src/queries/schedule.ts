import type { RecordOf } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';

export type ScheduledFunction = RecordOf<'functions'> & { date: string };

export function listEventDays(db: Reader, eventId: string): Promise<RecordOf<'event-days'>[]> {
  return db
    .selectFrom('event-days')
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('date')
    .execute();
}

/** In the order in which they start. */
export function listEventFunctions(db: Reader, eventId: string): Promise<ScheduledFunction[]> {
  return db
    .selectFrom('event-days as day')
    .innerJoin('functions', 'functions.eventDayId', 'day.id')
    .selectAll('functions')
    .select('day.date')
    .where('day.eventId', '=', eventId)
    .orderBy('day.date')
    .orderBy('functions.startTime')
    .orderBy('functions.id')
    .execute();
}

import { getDeviceToday } from '../../ui/device-time.ts';
import { createEntitySource, type EntitySource } from '../../ui/form/record-field.tsx';
import { listUpcomingEvents } from './event-queries.ts';
import { formatEventDates } from './format-event-dates.ts';

const ALL_EVENTS = createEntitySource('events', (event) => ({
  label: event.name,
  description: formatEventDates(event),
}));

/** Until something is typed, a picker offers the upcoming events. */
export const EVENT_PICKER_SOURCE: EntitySource<'events'> = {
  ...ALL_EVENTS,
  async searchOptions(db, searchText, limit) {
    if (searchText.trim()) return ALL_EVENTS.searchOptions(db, searchText, limit);
    const events = await listUpcomingEvents(db, getDeviceToday(), limit);
    return events.map((event) => ({ value: event.id, ...ALL_EVENTS.describeRecord(event) }));
  },
};

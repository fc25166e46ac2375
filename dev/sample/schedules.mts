import { listDistinct } from '@crm/domain/collections';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { EventIds, EventKey } from './events.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';
import { getRelativeDate } from './values.mts';

type FunctionRow = [
  dayOffset: number,
  title: string,
  startTime: string,
  endTime: string,
  venue: string,
  guestCount: number,
];

const FUNCTIONS: Record<EventKey, FunctionRow[]> = {
  wedding: [
    [8, 'Mehndi', '11:00', '14:00', 'Garden terrace', 120],
    [8, 'Sangeet', '19:30', '01:00', 'Grand ballroom', 420],
    [9, 'Haldi', '09:00', '11:00', 'Poolside', 80],
    [9, 'Ceremony', '16:00', '19:00', 'Lakeside lawn', 600],
    [9, 'Dinner', '20:00', '23:30', 'Grand ballroom', 600],
    [10, 'Farewell brunch', '10:30', '13:00', 'Orangery', 250],
    [10, 'Reception', '18:00', '23:00', 'Boathouse', 350],
  ],
  summit: [
    [26, 'Keynote', '09:30', '12:00', 'The Foundry Hall', 240],
    [26, 'Partner dinner', '19:00', '22:00', 'The Foundry Hall', 240],
    [27, 'Workshops', '09:00', '15:00', 'The Foundry Hall', 160],
  ],
  bookLaunch: [[-3, 'Reading and drinks', '18:30', '21:00', 'Fern Press library', 80]],
  anniversary: [[10, 'Family lunch', '12:30', '16:00', 'Olive Kitchen', 60]],
  gala: [[-34, 'Gala dinner', '19:00', '00:30', 'The Foundry Hall', 200]],
  offsite: [[45, 'Strategy day', '09:00', '17:00', 'Alder Lake Estate', 30]],
};

export async function createSchedules({ owner }: Team, eventIds: EventIds): Promise<void> {
  for (const [eventKey, rows] of Object.entries(FUNCTIONS)) {
    const eventId = eventIds[eventKey as EventKey];
    const dates = listDistinct(rows.map(([dayOffset]) => getRelativeDate(dayOffset)));
    await owner.call('PUT', `/v1/events/${eventId}/days`, { dates });
    const days: RecordOf<'event-days'>[] = await owner.listRecords('event-days', { eventId });
    const functions = rows.map(([dayOffset, title, startTime, endTime, venue, guestCount]) => ({
      eventDayId: days.find((day) => day.date === getRelativeDate(dayOffset))?.id,
      title,
      startTime,
      endTime,
      endsNextDay: endTime < startTime,
      venue,
      guestCount,
    }));
    await createRecords(owner, 'functions', functions);
  }
}

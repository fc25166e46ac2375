import { addDays, toUtcMidnight } from '@crm/domain/rules/calendar-date';
import type { Reader } from '@crm/domain/sql/reader';
import type { ICalEventData } from 'ical-generator';
import { toFunctionEntry } from './calendar-file.ts';

export async function listAppointmentEntries(
  db: Reader,
  fromDate: string,
  memberId: string,
): Promise<ICalEventData[]> {
  const appointments = await db
    .selectFrom('appointments')
    .selectAll()
    .where('assigneeId', '=', memberId)
    .where('endAt', '>=', fromDate)
    .execute();
  return appointments.map(({ id, startAt, endAt, title, location }) => ({
    id,
    start: startAt,
    end: endAt,
    summary: title,
    location,
  }));
}

export async function listDayEntries(db: Reader, fromDate: string): Promise<ICalEventData[]> {
  const days = await db
    .selectFrom('event-days as day')
    .innerJoin('events', 'events.id', 'day.eventId')
    .select(['day.id', 'day.date', 'events.name'])
    .where('day.date', '>=', fromDate)
    .where('events.status', '!=', 'cancelled')
    .execute();
  return days.map(({ id, date, name }) => ({
    id,
    allDay: true,
    start: toUtcMidnight(date),
    end: toUtcMidnight(addDays(date, 1)),
    summary: name,
  }));
}

export async function listFunctionEntries(db: Reader, fromDate: string): Promise<ICalEventData[]> {
  const functions = await db
    .selectFrom('event-days as day')
    .innerJoin('events', 'events.id', 'day.eventId')
    .innerJoin('functions', 'functions.eventDayId', 'day.id')
    .selectAll('functions')
    .select(['day.date', 'events.name as eventName', 'events.timeZone'])
    .where('day.date', '>=', fromDate)
    .where('events.status', '!=', 'cancelled')
    .execute();
  return functions.map(toFunctionEntry);
}

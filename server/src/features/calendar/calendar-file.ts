import { getFunctionInstants } from '@crm/domain/rules/function-times';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ICalEventData } from 'ical-generator';
import type { HttpContext } from '../../http/route.ts';

const REFRESH_INTERVAL_SECONDS = 3600;

export interface CalendarFunction extends RecordOf<'functions'> {
  date: string;
  eventName: string;
  timeZone: string;
}

/** Times are written in UTC, so that no calendar needs to know the venue's zone rules. */
export function toFunctionEntry(eventFunction: CalendarFunction): ICalEventData {
  const { startAt, endAt } = getFunctionInstants(eventFunction, eventFunction.timeZone);
  return {
    id: eventFunction.id,
    start: startAt,
    end: endAt,
    summary: `${eventFunction.title} · ${eventFunction.eventName}`,
    location: eventFunction.venue,
  };
}

export async function sendCalendar(
  http: HttpContext,
  name: string,
  entries: ICalEventData[],
): Promise<Response> {
  const { default: createCalendar } = await import('ical-generator');
  const calendar = createCalendar({
    name,
    prodId: '//Event CRM//Calendar//EN',
    ttl: REFRESH_INTERVAL_SECONDS,
    events: entries,
  });
  return http.body(`${calendar.toString()}\r\n`, 200, {
    'Content-Type': 'text/calendar; charset=utf-8',
  });
}

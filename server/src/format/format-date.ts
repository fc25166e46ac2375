import { toUtcMidnight } from '@crm/domain/rules/calendar-date';

/** Spells out the month, because the server does not know whether its reader puts the day first. */
export function formatLongDate(date: string): string {
  return toUtcMidnight(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

/** Names the zone, because the reader may be in another one. */
export function formatLongInstant(instant: string, timeZone: string): string {
  return new Date(instant).toLocaleString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });
}

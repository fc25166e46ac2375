import { toUtcMidnight } from '@crm/domain/rules/calendar-date';

/** Spells out the month, because the server does not know whether its reader puts the day first. */
export function formatLongDate(date: string): string {
  return toUtcMidnight(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

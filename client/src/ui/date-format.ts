// Formats in the device's locale. A `date` is a calendar date, a `time` is `HH:MM`.
import { formatCount } from '@crm/domain/format/count';
import { countDaysBetween, toUtcMidnight } from '@crm/domain/rules/calendar-date';
import { getDeviceDate, getDeviceTime } from './device-time.ts';

const NEARBY_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const formatByOptions = new Map<string, Intl.DateTimeFormat>();

/** Dates and times are formatted as UTC values, so that the device's zone cannot shift them. */
function getFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const format =
    formatByOptions.get(key) ?? new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  formatByOptions.set(key, format);
  return format;
}

/** The year is shown only when it is not the current one. */
function getYearOption(...dates: string[]): 'numeric' | undefined {
  const currentYear = String(new Date().getFullYear());
  return dates.every((date) => date.startsWith(currentYear)) ? undefined : 'numeric';
}

export function formatDateParts(date: string, options: Intl.DateTimeFormatOptions): string {
  return getFormat(options).format(toUtcMidnight(date));
}

/** "15 Jan" */
export function formatDate(date: string): string {
  return formatDateParts(date, { day: 'numeric', month: 'short', year: getYearOption(date) });
}

/** "Friday 15 January" */
export function formatLongDate(date: string): string {
  return formatDateParts(date, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: getYearOption(date),
  });
}

/** "Fri, 15 Jan 2027" */
export function formatFullDate(date: string): string {
  return formatDateParts(date, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

/** "15–17 Jan" */
export function formatDateRange(from: string, to: string): string {
  if (from === to) return formatDate(from);
  const format = getFormat({ day: 'numeric', month: 'short', year: getYearOption(from, to) });
  // Hermes lacks `formatRange`.
  if (typeof format.formatRange !== 'function') return `${formatDate(from)} – ${formatDate(to)}`;
  return format.formatRange(toUtcMidnight(from), toUtcMidnight(to));
}

export function formatTime(time: string): string {
  return getFormat({ hour: 'numeric', minute: '2-digit' }).format(
    new Date(`2001-01-01T${time}:00Z`),
  );
}

/** "Today", "Tomorrow" or "15 Jan" */
export function formatNearbyDate(date: string, today: string): string {
  return NEARBY_DAY_LABELS[countDaysBetween(today, date)] ?? formatDate(date);
}

/** "Tomorrow, 09:00", in the device's zone. */
export function formatInstant(instant: string, today: string): string {
  return `${formatNearbyDate(getDeviceDate(instant), today)}, ${formatTime(getDeviceTime(instant))}`;
}

/** "in 8 days", "tomorrow" or "3 days ago" */
export function formatDaysFromToday(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  const distance = formatCount(Math.abs(dayCount), 'day');
  return (
    NEARBY_DAY_LABELS[dayCount]?.toLowerCase() ??
    (dayCount > 0 ? `in ${distance}` : `${distance} ago`)
  );
}

/** "2 days late", "Today" or "15 Jan" */
export function formatDueDate(date: string, today: string): string {
  return date < today
    ? `${formatCount(countDaysBetween(date, today), 'day')} late`
    : formatNearbyDate(date, today);
}

// A calendar date is `YYYY-MM-DD` text. Arithmetic runs in UTC, so the device's zone never shifts it.
import { MILLISECONDS_PER_DAY } from './durations.ts';

/** Spreadsheets store a date as the number of days since this timestamp. */
export const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

export interface DateRange {
  from: string;
  /** Inclusive. */
  to: string;
}

export function toUtcMidnight(date: string): Date {
  return new Date(`${date}T00:00:00Z`);
}

function toCalendarDate(utcDate: Date): string {
  return utcDate.toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  const midnight = toUtcMidnight(text);
  return !Number.isNaN(midnight.getTime()) && toCalendarDate(midnight) === text;
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(new Date(toUtcMidnight(date).getTime() + dayCount * MILLISECONDS_PER_DAY));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return (toUtcMidnight(to).getTime() - toUtcMidnight(from).getTime()) / MILLISECONDS_PER_DAY;
}

export function listDates({ from, to }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const midnight = toUtcMidnight(date);
  return toCalendarDate(
    new Date(Date.UTC(midnight.getUTCFullYear(), midnight.getUTCMonth() + monthOffset, 1)),
  );
}

/** Returns the calendar month (`monthCount` 1), quarter (3) or year (12) that contains `date`. */
export function getCalendarPeriod(date: string, monthCount: 1 | 3 | 12): DateRange {
  const from = getMonthStart(date, -(toUtcMidnight(date).getUTCMonth() % monthCount));
  return { from, to: addDays(getMonthStart(from, monthCount), -1) };
}

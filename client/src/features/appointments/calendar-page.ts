import {
  addDays,
  type DateRange,
  getCalendarPeriod,
  getMonthStart,
  toUtcMidnight,
} from '@crm/domain/rules/calendar-date';

export const DAYS_PER_WEEK = 7;

export type CalendarView = 'week' | 'month';

function getWeekStart(date: string, firstWeekday: number): string {
  const weekday = toUtcMidnight(date).getUTCDay();
  return addDays(date, -((weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the whole weeks that cover the week or month of `date`. `firstWeekday` 0 is Sunday. */
export function getPageRange(view: CalendarView, date: string, firstWeekday: number): DateRange {
  const { from, to } = view === 'month' ? getCalendarPeriod(date, 1) : { from: date, to: date };
  return {
    from: getWeekStart(from, firstWeekday),
    to: addDays(getWeekStart(to, firstWeekday), DAYS_PER_WEEK - 1),
  };
}

/** Returns the date to select on the previous (-1) or next (1) page. */
export function getAdjacentPageDate(view: CalendarView, date: string, direction: -1 | 1): string {
  return view === 'month'
    ? getMonthStart(date, direction)
    : addDays(date, direction * DAYS_PER_WEEK);
}

import { isCalendarDate } from '@crm/domain/rules/calendar-date';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '../../ui/clock.ts';

/** Returns the route's `date` parameter, or today when it is absent or invalid. */
export function useDateParam(): string {
  const today = useToday();
  const { date } = useLocalSearchParams<{ date?: string }>();
  return date && isCalendarDate(date) ? date : today;
}

import { joinDetails } from '@crm/domain/format/labels';
import { formatDate, formatTime } from '../../ui/date-format.ts';
import type { Guest } from './guest-queries.ts';

/** Returns '' when neither the date nor the time is set. */
export function formatArrival({ arrivalDate, arrivalTime }: Guest): string {
  return joinDetails(
    arrivalDate && formatDate(arrivalDate),
    arrivalTime && formatTime(arrivalTime),
  );
}

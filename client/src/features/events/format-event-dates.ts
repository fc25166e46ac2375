import type { RecordOf } from '@crm/domain/schema/registry';
import { formatDateRange } from '../../ui/date-format.ts';

export function formatEventDates({
  firstDay,
  lastDay,
}: Pick<RecordOf<'events'>, 'firstDay' | 'lastDay'>): string {
  return firstDay && lastDay ? formatDateRange(firstDay, lastDay) : 'No date yet';
}

// What the page and the PDF have in common.
import { joinDetails } from '@crm/domain/format/labels';
import { listRunSheet, type RunSheetFunction } from '@crm/domain/queries/run-sheet';
import { filterRunSheet } from '@crm/domain/rules/run-sheet';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Store } from '../../database/store.ts';
import { formatLongDate } from '../../format/format-date.ts';

export interface RunSheetView {
  event: RecordOf<'events'>;
  heading: string;
  /** Shown above the cues when the event is cancelled, or there are none. */
  notice: string | null;
  functions: RunSheetFunction[];
}

function getNotice(event: RecordOf<'events'>, functions: RunSheetFunction[]): string | null {
  if (event.status === 'cancelled') return 'This event is cancelled.';
  return functions.some(({ cues }) => cues.length > 0) ? null : 'No cues have been scheduled yet.';
}

export async function loadRunSheetView(
  store: Store,
  eventId: string,
  vendorId: string | null,
): Promise<RunSheetView> {
  const event = await store.getRecord('events', eventId);
  const vendor = vendorId === null ? null : await store.getRecord('vendors', vendorId);
  const functions = filterRunSheet(await listRunSheet(store.db, eventId, event.timeZone), vendorId);
  return {
    event,
    heading: vendor ? `Run sheet for ${vendor.name}` : 'Run sheet',
    notice: getNotice(event, functions),
    functions,
  };
}

export function formatVenueTime(time: string, isNextDay: boolean): string {
  return isNextDay ? `${time} +1` : time;
}

export function describeFunction({
  date,
  startTime,
  endTime,
  endsNextDay,
  venue,
}: RunSheetFunction): string {
  return joinDetails(
    formatLongDate(date),
    `${startTime}–${formatVenueTime(endTime, endsNextDay)}`,
    venue,
  );
}

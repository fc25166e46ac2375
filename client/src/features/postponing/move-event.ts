import { countDaysBetween } from '@crm/domain/rules/calendar-date';
import type { Client } from '../../data/client.ts';
import { sendWrite } from '../../data/writes.ts';

/** Moves the first day from `from` to `to`. Repeating the call moves nothing further. */
export async function moveEvent(
  client: Client,
  eventId: string,
  { from, to }: { from: string; to: string },
): Promise<void> {
  await sendWrite(client, {
    method: 'POST',
    path: `/v1/events/${eventId}/move`,
    body: { from, days: countDaysBetween(from, to) },
  });
}

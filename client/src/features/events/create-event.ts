import { listDates } from '@crm/domain/rules/calendar-date';
import type { RecordOf, ValuesOf } from '@crm/domain/schema/registry';
import type { Client } from '../../data/client.ts';
import { createRecord, sendWrite } from '../../data/writes.ts';
import { showToast } from '../../ui/toast.tsx';
import { moveEvent } from '../postponing/move-event.ts';

/** With a `leadId`, that lead is converted. */
export type NewEventValues = ValuesOf<'events'> & { templateId: string | null };

function getCreationPath({ templateId, leadId }: NewEventValues): string {
  if (templateId) return '/v1/events/from-template';
  return leadId ? `/v1/leads/${leadId}/convert` : '/v1/events';
}

/** Every request is idempotent, so a retry with the same `id` and `templateId` is safe. */
export async function createEvent(
  client: Client,
  values: NewEventValues & { id: string },
): Promise<RecordOf<'events'>> {
  const event = await createRecord(client, 'events', values, getCreationPath(values));
  // A different id means that a teammate converted the lead first; their days must stay.
  if (event.id !== values.id) {
    showToast('This lead already has an event, so your entries were not applied.');
    return event;
  }

  const { templateId, firstDay, lastDay } = values;
  if (templateId === null) {
    const dates = firstDay ? listDates({ from: firstDay, to: lastDay ?? firstDay }) : [];
    await sendWrite(client, {
      method: 'PUT',
      path: `/v1/events/${event.id}/days`,
      body: { dates },
    });
  } else if (firstDay && event.firstDay && firstDay !== event.firstDay) {
    // The first day was corrected after an attempt whose response was lost.
    await moveEvent(client, event.id, { from: event.firstDay, to: firstDay });
  }
  return event;
}

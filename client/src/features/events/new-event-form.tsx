import { event as eventEntity } from '@crm/domain/entities/event';
import { MAX_DAYS_PER_REQUEST } from '@crm/domain/entities/event-day';
import { countDaysBetween, listDates } from '@crm/domain/rules/calendar-date';
import { buildEventValues } from '@crm/domain/rules/lead-conversion';
import type { FieldErrors } from '@crm/domain/schema/entity';
import type { RecordOf, ValuesOf } from '@crm/domain/schema/registry';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import type { Client } from '../../data/client.ts';
import { createRecord, sendWrite } from '../../data/writes.ts';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { useNewRecordId } from '../../ui/form/use-record-form.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { EventFields } from './event-fields.tsx';

function checkDateRange({ firstDay, lastDay }: ValuesOf<'events'>): FieldErrors | null {
  if (lastDay === null) return null;
  if (firstDay === null) return { firstDay: 'Choose the first day too.' };
  if (lastDay < firstDay) return { lastDay: 'The last day cannot be before the first.' };
  if (countDaysBetween(firstDay, lastDay) >= MAX_DAYS_PER_REQUEST)
    return { lastDay: 'That is more than a year after the first day.' };
  return null;
}

/** Both requests are idempotent, so a retry after a failure of either is safe. */
async function createEvent(
  client: Client,
  values: ValuesOf<'events'> & { id: string },
  leadId: string | undefined,
): Promise<RecordOf<'events'>> {
  const event = await createRecord(
    client,
    'events',
    values,
    leadId && `/v1/leads/${leadId}/convert`,
  );
  // A different id means that a teammate converted the lead first; their days must stay.
  if (event.id !== values.id) return event;

  const { firstDay, lastDay } = values;
  const dates = firstDay ? listDates({ from: firstDay, to: lastDay ?? firstDay }) : [];
  await sendWrite(client, { method: 'PUT', path: `/v1/events/${event.id}/days`, body: { dates } });
  return event;
}

export function NewEventForm({ lead }: { lead?: RecordOf<'leads'> }): ReactNode {
  const client = useClient();
  const id = useNewRecordId();
  const { clientContactId } = useLocalSearchParams<{ clientContactId?: string }>();
  const form = useForm({
    group: { ...eventEntity, check: checkDateRange },
    initialValues: lead
      ? { ...buildEventValues(lead), firstDay: lead.eventDate }
      : { clientContactId },
    save: (values) => createEvent(client, { ...values, id }, lead?.id),
  });

  return (
    <FormScreen
      title={lead ? 'Convert to event' : 'New event'}
      form={form}
      submitLabel="Create event"
      backPath={lead ? `/leads/${lead.id}` : '/events'}
      onSaved={(event) => router.replace(`/events/${event.id}`)}
    >
      <TextField form={form} name="name" label="Event name" autoFocus={!lead} />
      <DateField form={form} name="firstDay" label="First day" isClearable />
      <DateField
        form={form}
        name="lastDay"
        label="Last day"
        hint="Leave it empty for a one-day event."
        isClearable
      />
      <EventFields form={form} />
    </FormScreen>
  );
}

export function ConvertLeadScreen(): ReactNode {
  return <RecordLoader entityName="leads">{(lead) => <NewEventForm lead={lead} />}</RecordLoader>;
}

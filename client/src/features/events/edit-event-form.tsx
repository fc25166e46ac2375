import { CURRENCY_LOCKED_MESSAGE, hasEventAmounts } from '@crm/domain/queries/event-amounts';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { EventFields } from './event-fields.tsx';

function EditEventForm({ event }: { event: RecordOf<'events'> }): ReactNode {
  const form = useRecordForm('events', event);
  const isCurrencyLocked = useLiveQuery(hasEventAmounts, event.id);
  return (
    <FormScreen title="Edit event" form={form} backPath={`/events/${event.id}`}>
      <TextField form={form} name="name" label="Event name" />
      <EventFields
        form={form}
        currencyLockReason={isCurrencyLocked ? CURRENCY_LOCKED_MESSAGE : undefined}
      />
    </FormScreen>
  );
}

export function EditEventScreen(): ReactNode {
  return (
    <RecordLoader entityName="events">{(event) => <EditEventForm event={event} />}</RecordLoader>
  );
}

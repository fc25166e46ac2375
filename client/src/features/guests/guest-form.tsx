import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { SegmentedField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { EventChildLoader } from '../events/event-child-loader.tsx';
import { GuestPhoneField } from './guest-phone-field.tsx';
import type { Guest } from './guest-queries.ts';
import { RSVP_OPTIONS } from './rsvp-button.tsx';

function GuestForm({
  event,
  guest,
}: {
  event: RecordOf<'events'>;
  guest: Guest | null;
}): ReactNode {
  const form = useRecordForm('guests', guest, { eventId: event.id });
  return (
    <FormScreen
      title={guest ? 'Edit guest' : 'New guest'}
      overline={event.name}
      form={form}
      backPath={guest ? `/guests/${guest.id}` : `/events/${event.id}?tab=guests`}
    >
      <TextField form={form} name="name" label="Name" kind="name" autoFocus={!guest} />
      <GuestPhoneField form={form} eventId={event.id} guestId={guest?.id} />
      <TextField form={form} name="email" label="E-mail" kind="email" />
      <SegmentedField form={form} name="rsvp" label="RSVP" options={RSVP_OPTIONS} />
    </FormScreen>
  );
}

export function GuestFormScreen(): ReactNode {
  return (
    <EventChildLoader entityName="guests">
      {(event, guest) => <GuestForm event={event} guest={guest} />}
    </EventChildLoader>
  );
}

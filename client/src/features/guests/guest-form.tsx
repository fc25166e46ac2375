import { formatPlusOneName } from '@crm/domain/entities/guest';
import type { RecordOf } from '@crm/domain/schema/registry';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { Button } from '../../ui/button.tsx';
import { SegmentedField } from '../../ui/form/choice-field.tsx';
import { DateField, TimeField } from '../../ui/form/date-time-field.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { LabelsField } from '../../ui/form/labels-field.tsx';
import { RecordField } from '../../ui/form/record-field.tsx';
import { SuggestedTextField } from '../../ui/form/suggested-text-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { type RecordForm, useRecordForm } from '../../ui/form/use-record-form.ts';
import { Row } from '../../ui/stack.tsx';
import { EventChildLoader } from '../events/event-child-loader.tsx';
import { GuestPhoneField } from './guest-phone-field.tsx';
import type { Guest } from './guest-queries.ts';
import { createPartySource } from './party-source.tsx';
import { RSVP_OPTIONS } from './rsvp-button.tsx';

function DetailFields({
  form,
  event,
}: {
  form: RecordForm<'guests'>;
  event: RecordOf<'events'>;
}): ReactNode {
  return (
    <>
      <RecordField
        form={form}
        name="partyId"
        label="Party"
        hint="A household or group that answers together."
        source={createPartySource(event.id)}
      />
      <LabelsField form={form} name="tags" label="Tags" hint="Separate them with commas." />
      <SuggestedTextField form={form} name="meal" label="Meal" suggestions={event.mealChoices} />
      <TextField
        form={form}
        name="dietaryNeeds"
        label="Dietary needs"
        hint="The guest's party sees this on its RSVP page."
      />
      <TextField form={form} name="room" label="Room" />
      <FieldRow>
        <DateField form={form} name="arrivalDate" label="Arrival date" isClearable />
        <TimeField form={form} name="arrivalTime" label="Arrival time" isClearable />
      </FieldRow>
      <TextField
        form={form}
        name="notes"
        label="Notes"
        kind="notes"
        hint="Guests never see notes or tags."
      />
    </>
  );
}

interface GuestFormProps {
  event: RecordOf<'events'>;
  guest: Guest | null;
  initialValues: Partial<Guest>;
}

function GuestForm({ event, guest, initialValues }: GuestFormProps): ReactNode {
  const form = useRecordForm('guests', guest, guest ? {} : { eventId: event.id, ...initialValues });
  const [showsDetails, setShowsDetails] = useState(guest !== null);
  const newTitle = initialValues.plusOneOfId ? 'New plus-one' : 'New guest';
  return (
    <FormScreen
      title={guest ? 'Edit guest' : newTitle}
      overline={event.name}
      form={form}
      backPath={guest ? `/guests/${guest.id}` : `/events/${event.id}?tab=guests`}
    >
      <TextField form={form} name="name" label="Name" kind="name" autoFocus={!guest} />
      <GuestPhoneField form={form} eventId={event.id} guestId={guest?.id} />
      <TextField form={form} name="email" label="E-mail" kind="email" />
      <SegmentedField form={form} name="rsvp" label="RSVP" options={RSVP_OPTIONS} />
      {showsDetails ? (
        <DetailFields form={form} event={event} />
      ) : (
        <Row>
          <Button label="Party, meal, travel and notes" onPress={() => setShowsDetails(true)} />
        </Row>
      )}
    </FormScreen>
  );
}

export function GuestFormScreen(): ReactNode {
  const { partyId, plusOneOfId } = useLocalSearchParams<{
    partyId?: string;
    plusOneOfId?: string;
  }>();
  const host = useRecord('guests', plusOneOfId);
  if (host === undefined) return null;
  const initialValues = host
    ? { name: formatPlusOneName(host.name), partyId: host.partyId, plusOneOfId: host.id }
    : { partyId };
  return (
    <EventChildLoader entityName="guests">
      {(event, guest) => <GuestForm event={event} guest={guest} initialValues={initialValues} />}
    </EventChildLoader>
  );
}

import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { CardList } from '../../ui/card.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createAddAction, createEditAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { EmailRow, PhoneRow } from '../contacts/address-row.tsx';
import { RsvpLinkSection } from '../rsvp/rsvp-link-section.tsx';
import { formatArrival } from './format-arrival.ts';
import { GuestFunctionsSection } from './guest-functions-section.tsx';
import type { Guest } from './guest-queries.ts';
import { RsvpButton } from './rsvp-button.tsx';

function GuestDetails({ guest }: { guest: Guest }): ReactNode {
  const { name, phone, email, eventId } = guest;
  const event = useRecord('events', eventId);
  const party = useRecord('parties', guest.partyId);
  const host = useRecord('guests', guest.plusOneOfId);
  const textByLabel = {
    Tags: guest.tags.join(', '),
    Meal: guest.meal,
    'Dietary needs': guest.dietaryNeeds,
    Room: guest.room,
    Arrival: formatArrival(guest),
    Notes: guest.notes,
  };
  return (
    <CardList>
      <DetailRow
        label="Guest at"
        value={event?.name}
        onPress={() => openRecord('events', eventId, { tab: 'guests' })}
      />
      {party && (
        <DetailRow
          label="Party"
          value={party.name}
          onPress={() => openRecord('parties', party.id)}
        />
      )}
      {host && (
        <DetailRow
          label="Plus-one of"
          value={host.name}
          onPress={() => openRecord('guests', host.id)}
        />
      )}
      {phone && <PhoneRow name={name} phone={phone} />}
      {email && <EmailRow name={name} email={email} />}
      {Object.entries(textByLabel).map(
        ([label, text]) => text && <DetailRow key={label} label={label} value={text} />,
      )}
    </CardList>
  );
}

function GuestView({ guest }: { guest: Guest }): ReactNode {
  const { id, name, eventId, plusOneOfId } = guest;
  const backPath = `/events/${eventId}?tab=guests`;
  const plusOneAction = createAddAction('Add a plus-one', 'guests', { eventId, plusOneOfId: id });
  const deleteAction = useDeleteAction({
    entityName: 'guests',
    record: guest,
    onDeleted: () => goBack(backPath),
  });

  return (
    <Screen
      title={name}
      badge={<RsvpButton guest={guest} />}
      backPath={backPath}
      actions={[
        plusOneOfId === null && { ...plusOneAction, icon: UserPlus },
        createEditAction('guests', id),
      ]}
      menuActions={[deleteAction]}
    >
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <GuestDetails guest={guest} />
        <GuestFunctionsSection guest={guest} />
        <RsvpLinkSection guest={guest} />
      </ScrollBody>
    </Screen>
  );
}

export function GuestScreen(): ReactNode {
  return <RecordLoader entityName="guests">{(guest) => <GuestView guest={guest} />}</RecordLoader>;
}

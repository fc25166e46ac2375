import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { CardList } from '../../ui/card.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createEditAction, useDeleteAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { EmailRow, PhoneRow } from '../contacts/address-row.tsx';
import type { Guest } from './guest-queries.ts';
import { RsvpButton } from './rsvp-button.tsx';

function GuestView({ guest }: { guest: Guest }): ReactNode {
  const { name, phone, email, eventId } = guest;
  const event = useRecord('events', eventId);
  const backPath = `/events/${eventId}?tab=guests`;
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
      actions={[createEditAction('guests', guest.id)]}
      menuActions={[deleteAction]}
    >
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <CardList>
          <DetailRow
            label="Guest at"
            value={event?.name}
            onPress={() => openRecord('events', eventId, { tab: 'guests' })}
          />
          {phone && <PhoneRow name={name} phone={phone} />}
          {email && <EmailRow name={name} email={email} />}
        </CardList>
      </ScrollBody>
    </Screen>
  );
}

export function GuestScreen(): ReactNode {
  return <RecordLoader entityName="guests">{(guest) => <GuestView guest={guest} />}</RecordLoader>;
}

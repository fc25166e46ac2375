import { formatPhone } from '@crm/domain/rules/phone';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { useViewer } from '../../data/viewer.ts';
import { CardList } from '../../ui/card.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createEditAction, useDeleteAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { ContactButtons } from '../contacts/contact-buttons.tsx';
import type { Guest } from './guest-queries.ts';
import { RsvpButton } from './rsvp-button.tsx';

function GuestView({ guest }: { guest: Guest }): ReactNode {
  const { name, phone, email, eventId } = guest;
  const { region } = useViewer().workspace;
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
          {phone && (
            <DetailRow
              label="Phone"
              value={formatPhone(phone, region)}
              trailingControl={
                <ContactButtons
                  name={name}
                  addresses={guest}
                  channels={['call', 'message', 'whatsApp']}
                />
              }
            />
          )}
          {email && (
            <DetailRow
              label="E-mail"
              value={email}
              trailingControl={
                <ContactButtons name={name} addresses={guest} channels={['email']} />
              }
            />
          )}
        </CardList>
      </ScrollBody>
    </Screen>
  );
}

export function GuestScreen(): ReactNode {
  return <RecordLoader entityName="guests">{(guest) => <GuestView guest={guest} />}</RecordLoader>;
}

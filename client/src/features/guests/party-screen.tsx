import { joinDetails } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { RsvpLinkSection } from '../rsvp/rsvp-link-section.tsx';
import type { Guest } from './guest-queries.ts';
import { PartyDialog } from './party-source.tsx';
import { RowControl } from './row-control.tsx';
import { RsvpButton } from './rsvp-button.tsx';

const INITIAL_MEMBER_COUNT = 20;

function listMembers(db: Reader, partyId: string, limit: number): Promise<Guest[]> {
  return db
    .selectFrom('guests')
    .selectAll()
    .where('partyId', '=', partyId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

function MemberRow({ guest }: { guest: Guest }): ReactNode {
  return (
    <ListRow
      title={guest.name}
      subtitle={joinDetails(guest.plusOneOfId && 'Plus-one', guest.meal, guest.dietaryNeeds)}
      onPress={() => openRecord('guests', guest.id)}
      trailingControl={
        <RowControl>
          <RsvpButton guest={guest} />
        </RowControl>
      }
    />
  );
}

function PartyView({ party }: { party: RecordOf<'parties'> }): ReactNode {
  const { id: partyId, eventId } = party;
  const event = useRecord('events', eventId);
  const firstMember = useLiveQuery(listMembers, partyId, 1)?.[0];
  const backPath = `/events/${eventId}?tab=guests`;
  const deleteAction = useDeleteAction({
    entityName: 'parties',
    record: party,
    onDeleted: () => goBack(backPath),
  });
  const renameParty = (): Promise<unknown> =>
    openDialog((close) => <PartyDialog party={party} onClose={close} />);

  return (
    <Screen
      title={party.name}
      overline={event?.name}
      backPath={backPath}
      actions={[{ label: 'Rename', icon: Pencil, needsConnection: true, onPress: renameParty }]}
      menuActions={[deleteAction && { ...deleteAction, label: 'Delete party, keep its guests' }]}
    >
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <ListSection
          title="Guests"
          action={createAddAction('Add', 'guests', { eventId, partyId })}
          listRows={listMembers}
          filter={partyId}
          initialRowCount={INITIAL_MEMBER_COUNT}
          renderRow={(guest) => <MemberRow guest={guest} />}
          emptyMessage="Nobody is in this party."
        />
        {firstMember && <RsvpLinkSection guest={firstMember} />}
      </ScrollBody>
    </Screen>
  );
}

export function PartyScreen(): ReactNode {
  return <RecordLoader entityName="parties">{(party) => <PartyView party={party} />}</RecordLoader>;
}

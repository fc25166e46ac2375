import { joinDetails } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { formatDate } from '../../ui/date-format.ts';
import { getDeviceDate } from '../../ui/device-time.ts';
import { EmptyNote, NoMatches } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { toOptions } from '../../ui/options.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SectionColumns } from '../../ui/section.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { showToast } from '../../ui/toast.tsx';
import { type InvitedParty, listInvitedParties, type PartyFilter } from './rsvp-queries.ts';
import { RsvpSettings } from './rsvp-settings.tsx';
import { mailRsvpLinks, sendLinkByWhatsApp } from './send-links.ts';

const STATUS_OPTIONS = toOptions<PartyFilter['status']>({
  unanswered: 'No answer',
  unsent: 'Not sent',
  all: 'All',
});

const EMPTY_MESSAGES: Record<PartyFilter['status'], string> = {
  unanswered: 'No answers are missing.',
  unsent: 'No link is waiting to be sent.',
  all: 'Add guests to this event first.',
};

function describeParty({ guestNames, pendingNames, emailCount, rsvpSentAt }: InvitedParty): string {
  return joinDetails(
    rsvpSentAt ? `Sent ${formatDate(getDeviceDate(rsvpSentAt))}` : 'Not sent',
    emailCount === 0 && 'No e-mail',
    pendingNames ? `Waiting for ${pendingNames}` : `Answered: ${guestNames}`,
  );
}

function RsvpView({ event }: { event: RecordOf<'events'> }): ReactNode {
  const client = useClient();
  const eventId = event.id;
  const [filter, setFilter] = useState<PartyFilter>({
    eventId,
    status: 'unanswered',
    searchText: '',
  });
  const parties = usePagedQuery(listInvitedParties, filter);

  async function mailParties(recipients: InvitedParty[]): Promise<void> {
    const message = await mailRsvpLinks(
      client,
      eventId,
      recipients.map(({ id }) => id),
    );
    if (message) showToast(message);
  }

  const renderParty = (party: InvitedParty): ReactNode => (
    <ListRow
      title={party.name}
      subtitle={describeParty(party)}
      onPress={() => openRecord(party.partyId ? 'parties' : 'guests', party.partyId ?? party.id)}
      trailingControl={
        <>
          {party.emailCount > 0 && (
            <IconButton
              label={`E-mail the link to ${party.name}`}
              icon={Mail}
              needsConnection
              onPress={() => mailParties([party])}
            />
          )}
          <IconButton
            label={`WhatsApp the link to ${party.name}`}
            icon={MessageCircle}
            needsConnection
            onPress={() => sendLinkByWhatsApp(client, event.name, party)}
          />
        </>
      }
    />
  );

  return (
    <Screen title="RSVP links" overline={event.name} backPath={`/events/${eventId}?tab=guests`}>
      <RecordList
        {...parties}
        header={
          <>
            <RsvpSettings event={event} />
            <SectionColumns>
              <SegmentedControl
                label="Show parties"
                options={STATUS_OPTIONS}
                value={filter.status}
                onChange={(status) => setFilter({ ...filter, status })}
              />
              <SearchField
                label="Search parties"
                value={filter.searchText}
                onChange={(searchText) => setFilter({ ...filter, searchText })}
              />
              <Button
                label="E-mail everyone in this list"
                icon={Mail}
                variant="primary"
                needsConnection
                isDisabled={parties.rows?.length === 0}
                onPress={async () => mailParties(await listInvitedParties(client.copy.db, filter))}
              />
            </SectionColumns>
          </>
        }
        renderRow={renderParty}
        emptyState={
          filter.searchText ? <NoMatches /> : <EmptyNote message={EMPTY_MESSAGES[filter.status]} />
        }
      />
    </Screen>
  );
}

export function RsvpScreen(): ReactNode {
  return <RecordLoader entityName="events">{(event) => <RsvpView event={event} />}</RecordLoader>;
}

import { formatCount } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import { formatPhone } from '@crm/domain/rules/phone';
import type { ReactElement, ReactNode } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { Checkbox } from '../../ui/checkbox.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { useGuestTable } from './guest-columns.tsx';
import type { GuestOverview } from './guest-overview.ts';
import { type GuestFilter, type GuestRow, listGuests } from './guest-queries.ts';
import { InvitationButton } from './invitation-button.tsx';
import { RowControl } from './row-control.tsx';
import { RsvpButton } from './rsvp-button.tsx';
import type { GuestSelection } from './selection/use-guest-selection.ts';

interface GuestListProps {
  filter: GuestFilter;
  overview: GuestOverview;
  selection: GuestSelection;
  header: ReactNode;
  emptyState: ReactElement;
}

function describeInvitations({ invitations }: GuestRow, overview: GuestOverview): string {
  const functionCount = overview.isEveryoneInvited ? overview.functions.length : invitations.length;
  return functionCount === 0 ? 'Not invited yet' : formatCount(functionCount, 'function');
}

export function GuestList({
  filter,
  overview,
  selection,
  ...listProps
}: GuestListProps): ReactNode {
  const { region } = useViewer().workspace;
  const guests = usePagedQuery(listGuests, filter);
  const table = useGuestTable(overview, filter);
  const eventFunction = overview.functions.find(({ id }) => id === filter.functionId);
  const isSelected = ({ id }: GuestRow): boolean => selection.ids?.has(id) ?? false;

  function describeGuest(guest: GuestRow): string {
    const address = guest.phone ? formatPhone(guest.phone, region) : guest.email;
    return joinDetails(
      guest.partyName,
      overview.showsFunctions ? describeInvitations(guest, overview) : address,
    );
  }

  const renderCheckbox = (guest: GuestRow): ReactNode => (
    <Checkbox
      label={`Select ${guest.name}`}
      isChecked={isSelected(guest)}
      onChange={(isChecked) => selection.setSelected(guest.id, isChecked)}
    />
  );
  const headerControl = (
    <Checkbox
      label="Select all"
      isChecked={guests.rows?.every(isSelected) ?? false}
      onChange={selection.setMatchingSelected}
    />
  );

  return (
    <RecordList
      {...guests}
      {...listProps}
      renderRow={(guest) => (
        <ListRow
          title={guest.name}
          subtitle={describeGuest(guest)}
          onPress={() => openRecord('guests', guest.id)}
          leadingControl={selection.ids && renderCheckbox(guest)}
          trailingControl={
            <RowControl>
              {eventFunction ? (
                <InvitationButton
                  guest={guest}
                  eventFunction={eventFunction}
                  invitations={guest.invitations}
                  isEveryoneInvited={overview.isEveryoneInvited}
                />
              ) : (
                <RsvpButton guest={guest} />
              )}
            </RowControl>
          }
        />
      )}
      table={{ ...table, headerControl, renderLeadingControl: renderCheckbox }}
    />
  );
}

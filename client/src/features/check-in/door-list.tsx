import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import type { Action } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import { toOptions } from '../../ui/options.ts';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { joinNames, type PartyAttendee } from '../seating/party-members.ts';
import { type ArrivalFilter, listDoorGuests } from './door-queries.ts';
import { DoorRow } from './door-row.tsx';
import { PartyButton } from './party-button.tsx';
import { type Door, isAwaited, useOptimisticParty } from './use-door.ts';

const FIRST_PAGE_SIZE = 20;

const ARRIVAL_OPTIONS = toOptions<ArrivalFilter>({
  all: 'Everyone',
  awaited: 'Still to come',
  arrived: 'Arrived',
});

const EMPTY_TEXTS: Record<ArrivalFilter, { title: string; message: string }> = {
  all: {
    title: 'Nobody is expected',
    message: 'Invite guests on the event’s Guests tab, or add walk-ins as they arrive.',
  },
  awaited: { title: 'Nobody is still to come', message: 'Everyone who is expected has arrived.' },
  arrived: { title: 'Nobody has arrived yet', message: 'Type a name or scan a pass to begin.' },
};

function DoorListRow({ door, storedGuest }: { door: Door; storedGuest: PartyAttendee }): ReactNode {
  const { guest, companions } = useOptimisticParty(door.key, storedGuest);
  const awaitedCompanions = companions.filter(isAwaited);
  return (
    <>
      <DoorRow door={door} guest={guest} />
      {isAwaited(guest) && awaitedCompanions.length > 0 && (
        <Row style={{ paddingLeft: 12, paddingRight: 4, marginTop: -8 }}>
          <Fill>
            <Text variant="secondary" numberOfLines={2}>
              {`With ${joinNames(awaitedCompanions)}`}
            </Text>
          </Fill>
          <PartyButton door={door} guests={[guest, ...awaitedCompanions]} variant="text" />
        </Row>
      )}
    </>
  );
}

interface DoorListProps {
  door: Door;
  searchText: string;
  walkInAction: Action;
}

export function DoorList({ door, searchText, walkInAction }: DoorListProps): ReactNode {
  const [arrival, setArrival] = useState<ArrivalFilter>('all');
  const filter = { ...door.key, searchText, arrival };
  const { rows, loadMore } = usePagedQuery(listDoorGuests, filter, FIRST_PAGE_SIZE);
  const isSearching = searchText !== '';
  return (
    <RecordList
      rows={rows}
      loadMore={loadMore}
      renderRow={(guest) => <DoorListRow door={door} storedGuest={guest} />}
      header={
        !isSearching && (
          <SegmentedControl
            label="Show"
            options={ARRIVAL_OPTIONS}
            value={arrival}
            onChange={setArrival}
          />
        )
      }
      emptyState={
        isSearching ? (
          <EmptyState
            icon={SearchX}
            title="Not on the guest list"
            message="Try their last name, their party or their phone number."
            actions={[{ ...walkInAction, label: 'Add as a walk-in' }]}
          />
        ) : (
          <EmptyState icon={Users} {...EMPTY_TEXTS[arrival]} />
        )
      }
    />
  );
}

import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { createRecord } from '../../data/writes.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { QuickEntry } from '../../ui/form/quick-entry.tsx';
import { createAddAction } from '../../ui/record-actions.ts';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { createGuestImportActions } from '../imports/import-actions.ts';
import { GuestFilters } from './guest-filters.tsx';
import { GuestList } from './guest-list.tsx';
import { countGuests, type GuestFilter } from './guest-queries.ts';

function Guests({ event }: EventTabProps): ReactNode {
  const client = useClient();
  const eventId = event.id;
  const [filter, setFilter] = useState<GuestFilter>({ eventId, rsvp: 'all', searchText: '' });
  const counts = useLiveQuery(countGuests, eventId);
  if (!counts) return null;
  const hasGuests = counts.all > 0;

  return (
    <>
      <QuickEntry
        label="Add a guest by name"
        kind="name"
        saveEntry={({ id, text }) => createRecord(client, 'guests', { id, eventId, name: text })}
      />
      <GuestList
        filter={filter}
        header={hasGuests && <GuestFilters filter={filter} counts={counts} onChange={setFilter} />}
        emptyState={
          hasGuests ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={Users}
              title="No guests yet"
              message="Type their names above, one after another, or bring in a list."
              actions={createGuestImportActions(eventId)}
            />
          )
        }
      />
    </>
  );
}

export const guestsTab: EventTab = {
  key: 'guests',
  label: 'Guests',
  Content: Guests,
  getActions: (event) => ({
    primaryAction: createAddAction('Add guest', 'guests', { eventId: event.id }),
    actions: createGuestImportActions(event.id),
  }),
};

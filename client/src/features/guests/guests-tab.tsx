import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { createRecord } from '../../data/writes.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { QuickEntry } from '../../ui/form/quick-entry.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { createExportAction } from '../exports/export-actions.ts';
import { createGuestImportActions } from '../imports/import-actions.ts';
import { createChooseFunctionAction } from '../schedule/function-screens.ts';
import { createPrintAction } from '../seating/print-guest-list.ts';
import { GuestFilters } from './guest-filters.tsx';
import { GuestList } from './guest-list.tsx';
import { loadGuestOverview } from './guest-overview.ts';
import { type GuestFilter, listGuests } from './guest-queries.ts';
import { SelectionBar } from './selection/selection-bar.tsx';
import { useGuestSelection } from './selection/use-guest-selection.ts';

function Guests({ event }: EventTabProps): ReactNode {
  const client = useClient();
  const isWide = useIsWide();
  const eventId = event.id;
  const [chosenFilter, setFilter] = useState<GuestFilter>({
    eventId,
    functionId: null,
    rsvp: 'all',
    group: null,
    searchText: '',
  });
  const overview = useLiveQuery(loadGuestOverview, eventId);
  // A function that lost its tile, for example by being deleted, could not be deselected.
  const hasTile =
    overview?.showsFunctionTiles &&
    overview.functions.some(({ id }) => id === chosenFilter.functionId);
  const filter = hasTile ? chosenFilter : { ...chosenFilter, functionId: null };
  const selection = useGuestSelection(filter);
  if (!overview) return null;
  const exportAction = createExportAction(client, {
    entityName: 'guests',
    event,
    listRows: (db, limit) => listGuests(db, filter, limit),
  });
  const hasGuests = overview.counts.all > 0;
  const selectionBar = selection.ids && (
    <SelectionBar selection={selection} overview={overview} functionId={filter.functionId} />
  );
  const quickEntry = (
    <QuickEntry
      label="Add a guest by name"
      kind="name"
      isInline={isWide}
      saveEntry={({ id, text }) => createRecord(client, 'guests', { id, eventId, name: text })}
    />
  );

  return (
    <>
      {!isWide && selectionBar}
      {/* Hidden rather than unmounted, which would discard its unsaved entries. */}
      {!isWide && <View style={selection.ids && { display: 'none' }}>{quickEntry}</View>}
      <GuestList
        overview={overview}
        selection={selection}
        filter={filter}
        header={
          (hasGuests || isWide) && (
            <GuestFilters
              filter={filter}
              overview={overview}
              onChange={setFilter}
              onStartSelecting={selection.startSelecting}
              exportAction={exportAction}
              quickEntry={isWide && quickEntry}
            />
          )
        }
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
      {/* Below the table, so that ticking a row does not move it. */}
      {isWide && selectionBar}
    </>
  );
}

export const guestsTab: EventTab = {
  key: 'guests',
  label: 'Guests',
  Content: Guests,
  hasOwnCounts: true,
  getActions: (event, client) => ({
    primaryAction: createAddAction('Add guest', 'guests', { eventId: event.id }),
    actions: [
      createChooseFunctionAction('check-in', client, event),
      { label: 'RSVP links', icon: Send, onPress: () => router.push(`/events/${event.id}/rsvp`) },
    ],
    menuActions: [
      ...createGuestImportActions(event.id),
      createChooseFunctionAction('tables', client, event),
      createPrintAction(client, event),
      {
        ...createExportAction(client, { entityName: 'guests', event }),
        label: 'Export all guests',
      },
    ],
  }),
};

import { formatNumber } from '@crm/domain/format/count';
import Package from 'lucide-react-native/icons/package';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { IconButton } from '../../ui/button.tsx';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Notice } from '../../ui/notice.tsx';
import { createAddAction, createEditAction } from '../../ui/record-actions.ts';
import { SearchField } from '../../ui/search-field.tsx';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { createExportAction } from '../exports/export-actions.ts';
import { createPackingListAction } from '../run-sheet/run-sheet-actions.ts';
import { listEventAllocations } from './inventory-queries.ts';
import { Quantity } from './quantity.tsx';

function AllocatedInventory({ event }: EventTabProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const allocations = usePagedQuery(listEventAllocations, { eventId: event.id, searchText });
  return (
    <RecordList
      {...allocations}
      header={
        <>
          <SearchField label="Search inventory" value={searchText} onChange={setSearchText} />
          {event.status === 'cancelled' && (
            <Notice
              tone="info"
              message="This event is cancelled, so other events can use its items."
            />
          )}
        </>
      }
      renderRow={({ id, itemId, itemName, qty, freeQty }) => (
        <ListRow
          title={itemName}
          subtitle={freeQty > 0 ? `${formatNumber(freeQty)} more free` : 'No more free'}
          trailing={<Quantity qty={qty} caption="allocated" />}
          trailingControl={
            <IconButton
              {...createEditAction('inventory-allocations', id)}
              label={`Edit the allocation of ${itemName}`}
            />
          }
          onPress={() => openRecord('inventory-items', itemId)}
        />
      )}
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={Package}
            title="No inventory allocated"
            message="Reserve your own chairs, arches and lights for this event's days."
            actions={[
              createAddAction('Allocate the first item', 'inventory-allocations', {
                eventId: event.id,
              }),
            ]}
          />
        )
      }
    />
  );
}

export const inventoryTab: EventTab = {
  key: 'inventory',
  label: 'Inventory',
  Content: AllocatedInventory,
  getActions: (event, client) => ({
    primaryAction: createAddAction('Allocate item', 'inventory-allocations', { eventId: event.id }),
    actions: [createPackingListAction(client, event)],
    menuActions: [createExportAction(client, { entityName: 'inventory-allocations', event })],
  }),
};

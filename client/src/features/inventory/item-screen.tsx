import { formatNumber } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import type { DailyUsage } from '@crm/domain/queries/availability';
import { canWrite } from '@crm/domain/rules/permissions';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { Badge } from '../../ui/badge.tsx';
import { IconButton } from '../../ui/button.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatLongDate } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createAddAction, createEditAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { SectionColumns } from '../../ui/section.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { formatEventDates } from '../events/format-event-dates.ts';
import {
  type InventoryItem,
  type ItemAllocation,
  listComingUsage,
  listItemAllocations,
} from './inventory-queries.ts';
import { formatFreeQty, Quantity } from './quantity.tsx';

function AllocationRow({ allocation }: { allocation: ItemAllocation }): ReactNode {
  const { id, eventId, eventName, status, qty } = allocation;
  const isCancelled = status === 'cancelled';
  return (
    <ListRow
      title={eventName}
      subtitle={joinDetails(formatEventDates(allocation), isCancelled && 'Cancelled')}
      trailing={<Quantity qty={qty} caption={isCancelled ? 'released' : 'allocated'} />}
      trailingControl={
        <IconButton
          {...createEditAction('inventory-allocations', id)}
          label={`Edit the allocation for ${eventName}`}
        />
      }
      onPress={() => openRecord('events', eventId, { tab: 'inventory' })}
    />
  );
}

function UsageRow({ usage, qtyOnHand }: { usage: DailyUsage; qtyOnHand: number }): ReactNode {
  const freeQty = qtyOnHand - usage.qty;
  return (
    <ListRow
      title={formatLongDate(usage.date)}
      subtitle={usage.eventNames.join(', ')}
      trailing={<Badge label={formatFreeQty(freeQty)} tone={freeQty > 0 ? 'success' : 'warning'} />}
    />
  );
}

function ItemView({ item }: { item: InventoryItem }): ReactNode {
  const { id: itemId, name, qtyOnHand } = item;
  const today = useToday();
  const isEditable = canWrite(useViewer().member, 'inventory-items');
  const deleteAction = useDeleteAction({
    entityName: 'inventory-items',
    record: item,
    onDeleted: () => goBack('/inventory-items'),
  });

  return (
    <Screen
      title={name}
      subtitle={`${formatNumber(qtyOnHand)} on hand`}
      backPath="/inventory-items"
      primaryAction={createAddAction('Allocate', 'inventory-allocations', { itemId })}
      actions={[isEditable && createEditAction('inventory-items', itemId)]}
      menuActions={[deleteAction]}
    >
      <ScrollBody>
        <SectionColumns>
          <ListSection
            title="Allocations"
            listRows={listItemAllocations}
            filter={{ itemId, today, isPast: false }}
            renderRow={(allocation) => <AllocationRow allocation={allocation} />}
            emptyMessage="No coming event uses this item."
          />
          <ListSection
            title="Free on coming dates"
            listRows={listComingUsage}
            filter={{ itemId, today }}
            renderRow={(usage) => <UsageRow usage={usage} qtyOnHand={qtyOnHand} />}
            emptyMessage="Everything on hand is free on every coming date."
          />
        </SectionColumns>
        <ListSection
          title="Past events"
          listRows={listItemAllocations}
          filter={{ itemId, today, isPast: true }}
          renderRow={(allocation) => <AllocationRow allocation={allocation} />}
        />
      </ScrollBody>
    </Screen>
  );
}

export function ItemScreen(): ReactNode {
  return (
    <RecordLoader entityName="inventory-items">{(item) => <ItemView item={item} />}</RecordLoader>
  );
}

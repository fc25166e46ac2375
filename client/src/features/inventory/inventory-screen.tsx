import { formatNumber } from '@crm/domain/format/count';
import { canWrite } from '@crm/domain/rules/permissions';
import Package from 'lucide-react-native/icons/package';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { useToday } from '../../ui/clock.ts';
import { formatDate } from '../../ui/date-format.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { SecondaryScreen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { createImportAction } from '../imports/import-actions.ts';
import { type ItemSummary, listItemSummaries } from './inventory-queries.ts';
import { formatFreeQty, Quantity } from './quantity.tsx';

function describeBusiestDate({ qtyOnHand, peakUsage }: ItemSummary): string {
  if (!peakUsage) return 'All free';
  return `${formatFreeQty(qtyOnHand - peakUsage.qty)} on ${formatDate(peakUsage.date)}`;
}

function openItem(item: ItemSummary): void {
  openRecord('inventory-items', item.id);
}

const COLUMNS: TableColumn<ItemSummary>[] = [
  { title: 'Item', flex: 3, renderCell: (item) => item.name },
  { title: 'Busiest coming date', flex: 2, renderCell: describeBusiestDate },
  { title: 'On hand', isNumeric: true, renderCell: (item) => formatNumber(item.qtyOnHand) },
];

function EmptyInventory({ isEditable }: { isEditable: boolean }): ReactNode {
  return (
    <EmptyState
      icon={Package}
      title="No inventory yet"
      message={
        isEditable
          ? 'List the chairs, arches and lights that you own, so that none is promised twice.'
          : 'The Owner keeps the list of what your team owns.'
      }
      actions={[
        isEditable && createAddAction('Add your first item', 'inventory-items'),
        isEditable && createImportAction('inventory-items'),
      ]}
    />
  );
}

export function InventoryScreen(): ReactNode {
  const today = useToday();
  const isEditable = canWrite(useViewer().member, 'inventory-items');
  const [searchText, setSearchText] = useState('');
  const items = usePagedQuery(listItemSummaries, { searchText, today });
  const exportAction = useExportAction('inventory-items', (db, limit) =>
    listItemSummaries(db, { searchText, today }, limit),
  );

  return (
    <SecondaryScreen
      title="Inventory"
      primaryAction={isEditable && createAddAction('Add item', 'inventory-items')}
      actions={[isEditable && createImportAction('inventory-items')]}
      menuActions={[exportAction]}
    >
      <Toolbar>
        <SearchField label="Search inventory" value={searchText} onChange={setSearchText} />
      </Toolbar>
      <RecordList
        {...items}
        renderRow={(item) => (
          <ListRow
            title={item.name}
            subtitle={describeBusiestDate(item)}
            trailing={<Quantity qty={item.qtyOnHand} caption="on hand" />}
            onPress={() => openItem(item)}
          />
        )}
        table={{ columns: COLUMNS, onRowPress: openItem }}
        emptyState={searchText ? <NoMatches /> : <EmptyInventory isEditable={isEditable} />}
      />
    </SecondaryScreen>
  );
}

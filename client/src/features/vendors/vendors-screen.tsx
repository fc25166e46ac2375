import { canWrite } from '@crm/domain/rules/permissions';
import type { RecordOf } from '@crm/domain/schema/registry';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { SecondaryScreen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { TabStrip } from '../../ui/tab-strip.tsx';
import { useAddressColumns } from '../contacts/address-row.tsx';
import { DirectoryRow } from '../contacts/directory-row.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { createImportAction } from '../imports/import-actions.ts';
import { listVendorCategories, listVendors } from './vendor-queries.ts';

/** A category cannot be blank, so this value matches none. */
const ALL_CATEGORIES_TAB = { value: '', label: 'All' };

export function VendorsScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [selectedTab, setSelectedTab] = useState(ALL_CATEGORIES_TAB.value);
  const categories = useLiveQuery(listVendorCategories) ?? [];
  // The selected category disappears with its last vendor.
  const category = categories.includes(selectedTab) ? selectedTab : null;
  const vendors = usePagedQuery(listVendors, { category, searchText });
  const exportAction = useExportAction('vendors', (db, limit) =>
    listVendors(db, { category, searchText }, limit),
  );
  const columns: TableColumn<RecordOf<'vendors'>>[] = [
    { title: 'Vendor', flex: 3, renderCell: (vendor) => vendor.name },
    { title: 'Category', flex: 2, renderCell: (vendor) => vendor.category },
    ...useAddressColumns(),
  ];
  const isEditable = canWrite(useViewer().member, 'vendors');

  return (
    <SecondaryScreen
      title="Vendors"
      primaryAction={isEditable && createAddAction('Add vendor', 'vendors')}
      actions={[isEditable && createImportAction('vendors')]}
      menuActions={[exportAction]}
    >
      <Toolbar>
        <SearchField label="Search vendors" value={searchText} onChange={setSearchText} />
      </Toolbar>
      {categories.length > 1 && (
        <TabStrip
          tabs={[ALL_CATEGORIES_TAB, ...categories.map((value) => ({ value, label: value }))]}
          value={category ?? ALL_CATEGORIES_TAB.value}
          onChange={setSelectedTab}
        />
      )}
      <RecordList
        {...vendors}
        renderRow={(vendor) => (
          <DirectoryRow
            entityName="vendors"
            record={vendor}
            name={vendor.name}
            subtitle={vendor.category}
          />
        )}
        table={{ columns, onRowPress: (vendor) => openRecord('vendors', vendor.id) }}
        emptyState={
          searchText ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={Store}
              title="No vendors yet"
              message={
                isEditable
                  ? 'Keep your caterers, venues and florists here, and pick them for each event.'
                  : "The Owner keeps your team's list of vendors."
              }
              actions={[
                isEditable && createAddAction('Add your first vendor', 'vendors'),
                isEditable && createImportAction('vendors'),
              ]}
            />
          )
        }
      />
    </SecondaryScreen>
  );
}

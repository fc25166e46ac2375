import { canWrite } from '@crm/domain/rules/permissions';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { useRecordSearch } from '../../data/record-queries.ts';
import { useViewer } from '../../data/viewer.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import { openEditForm } from '../../ui/navigation.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { SecondaryScreen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { ContactButtons } from '../contacts/contact-buttons.tsx';

export function VendorsScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const vendors = useRecordSearch('vendors', searchText);
  const isEditable = canWrite(useViewer().member, 'vendors');

  return (
    <SecondaryScreen
      title="Vendors"
      primaryAction={isEditable && createAddAction('Add vendor', 'vendors')}
    >
      <Toolbar>
        <SearchField label="Search vendors" value={searchText} onChange={setSearchText} />
      </Toolbar>
      <RecordList
        {...vendors}
        renderRow={(vendor) => (
          <ListRow
            title={vendor.name}
            subtitle={vendor.category}
            trailingControl={
              <ContactButtons name={vendor.name} addresses={vendor} channels={['call', 'email']} />
            }
            onPress={isEditable ? (): void => openEditForm('vendors', vendor.id) : undefined}
          />
        )}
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
              actions={[isEditable && createAddAction('Add your first vendor', 'vendors')]}
            />
          )
        }
      />
    </SecondaryScreen>
  );
}

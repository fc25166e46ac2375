import { router, useLocalSearchParams } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactNode, useState } from 'react';
import { searchRecords } from '../../data/record-queries.ts';
import { toOptions } from '../../ui/options.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { Screen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { createImportAction } from '../imports/import-actions.ts';
import { CompanyList } from './companies/company-list.tsx';
import { ContactList } from './contact-list.tsx';
import { listContacts } from './contact-queries.ts';

const SEGMENT_OPTIONS = toOptions({ contacts: 'Contacts', companies: 'Companies' });

const SEGMENTS = {
  contacts: { addLabel: 'Add contact', searchLabel: 'Search contacts', List: ContactList },
  companies: { addLabel: 'Add company', searchLabel: 'Search companies', List: CompanyList },
};

const FIND_DUPLICATES_ACTION = {
  label: 'Find duplicate contacts',
  icon: Merge,
  onPress: (): void => router.push('/contacts/duplicates'),
};

export function ContactsScreen(): ReactNode {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  const [searchText, setSearchText] = useState('');
  const entityName = segment === 'companies' ? 'companies' : 'contacts';
  const { addLabel, searchLabel, List } = SEGMENTS[entityName];
  const exportAction = useExportAction(entityName, (db, limit) =>
    entityName === 'contacts'
      ? listContacts(db, searchText, limit)
      : searchRecords(db, { entityName, searchText }, limit),
  );

  return (
    <Screen
      title="Contacts"
      primaryAction={createAddAction(addLabel, entityName)}
      actions={[createImportAction('contacts')]}
      menuActions={[FIND_DUPLICATES_ACTION, exportAction]}
    >
      <Toolbar>
        <SegmentedControl
          label="List"
          options={SEGMENT_OPTIONS}
          value={entityName}
          onChange={(value) => router.setParams({ segment: value })}
        />
        <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
      </Toolbar>
      <List searchText={searchText} />
    </Screen>
  );
}

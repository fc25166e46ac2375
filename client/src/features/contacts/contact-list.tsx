import { formatContactName } from '@crm/domain/entities/contact';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { createImportAction } from '../imports/import-actions.ts';
import { useAddressColumns } from './address-row.tsx';
import { type ContactSummary, listContacts } from './contact-queries.ts';
import { DirectoryRow } from './directory-row.tsx';

export function ContactList({ searchText }: { searchText: string }): ReactNode {
  const contacts = usePagedQuery(listContacts, searchText);
  const columns: TableColumn<ContactSummary>[] = [
    { title: 'Name', flex: 3, renderCell: formatContactName },
    { title: 'Company', flex: 3, renderCell: (contact) => contact.companyName },
    ...useAddressColumns(),
  ];
  return (
    <RecordList
      {...contacts}
      renderRow={(contact) => (
        <DirectoryRow
          entityName="contacts"
          record={contact}
          name={formatContactName(contact)}
          subtitle={contact.companyName}
        />
      )}
      table={{ columns, onRowPress: (contact) => openRecord('contacts', contact.id) }}
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={Users}
            title="No contacts yet"
            message="Keep your clients here, each with their leads, events and appointments."
            actions={[
              createAddAction('Add your first contact', 'contacts'),
              createImportAction('contacts'),
            ]}
          />
        )
      }
    />
  );
}

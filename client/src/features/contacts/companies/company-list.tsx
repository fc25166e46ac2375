import type { RecordOf } from '@crm/domain/schema/registry';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useRecordSearch } from '../../../data/record-queries.ts';
import { EmptyState, NoMatches } from '../../../ui/empty-state.tsx';
import { RecordList } from '../../../ui/list/record-list.tsx';
import type { TableColumn } from '../../../ui/list/table.tsx';
import { openRecord } from '../../../ui/navigation.ts';
import { createAddAction } from '../../../ui/record-actions.ts';
import { useAddressColumns } from '../address-row.tsx';
import { DirectoryRow } from '../directory-row.tsx';

export function CompanyList({ searchText }: { searchText: string }): ReactNode {
  const companies = useRecordSearch('companies', searchText);
  const columns: TableColumn<RecordOf<'companies'>>[] = [
    { title: 'Company', flex: 4, renderCell: (company) => company.name },
    ...useAddressColumns(),
  ];
  return (
    <RecordList
      {...companies}
      renderRow={(company) => (
        <DirectoryRow entityName="companies" record={company} name={company.name} />
      )}
      table={{ columns, onRowPress: (company) => openRecord('companies', company.id) }}
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={Building}
            title="No companies yet"
            message="Add the businesses that you work for, and see their people and events together."
            actions={[createAddAction('Add your first company', 'companies')]}
          />
        )
      }
    />
  );
}

import { formatExactMoney } from '@crm/domain/format/money';
import { canWrite } from '@crm/domain/rules/permissions';
import type { RecordOf } from '@crm/domain/schema/registry';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { searchRecords, useRecordSearch } from '../../data/record-queries.ts';
import { useViewer } from '../../data/viewer.ts';
import { AmountText } from '../../ui/amount-text.tsx';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openEditForm } from '../../ui/navigation.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { SecondaryScreen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { createImportAction } from '../imports/import-actions.ts';

type Service = RecordOf<'services'>;

export function ServicesScreen(): ReactNode {
  const { member, workspace } = useViewer();
  const [searchText, setSearchText] = useState('');
  const services = useRecordSearch('services', searchText);
  const exportAction = useExportAction('services', (db, limit) =>
    searchRecords(db, { entityName: 'services', searchText }, limit),
  );
  const isEditable = canWrite(member, 'services');
  const editService = (service: Service): void => openEditForm('services', service.id);
  const columns: TableColumn<Service>[] = [
    { title: 'Service', flex: 3, renderCell: (service) => service.name },
    { title: 'Unit', renderCell: (service) => service.unit },
    {
      title: 'Unit price',
      isNumeric: true,
      renderCell: (service) => formatExactMoney(service.unitPrice, workspace.currency),
    },
  ];

  return (
    <SecondaryScreen
      title="Services"
      primaryAction={isEditable && createAddAction('Add service', 'services')}
      actions={[isEditable && createImportAction('services')]}
      menuActions={[exportAction]}
    >
      <Toolbar>
        <SearchField label="Search services" value={searchText} onChange={setSearchText} />
      </Toolbar>
      <RecordList
        {...services}
        renderRow={(service) => (
          <ListRow
            title={service.name}
            subtitle={service.unit === 'each' ? null : `per ${service.unit}`}
            trailing={<AmountText amount={service.unitPrice} currency={workspace.currency} />}
            onPress={isEditable ? (): void => editService(service) : undefined}
          />
        )}
        table={{ columns, onRowPress: isEditable ? editService : undefined }}
        emptyState={
          searchText ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={Tag}
              title="The catalog is empty"
              message={
                isEditable
                  ? 'Keep what you sell here, with its usual price, and pick from it for each event.'
                  : 'The Owner keeps the list of what your team sells.'
              }
              actions={[
                isEditable && createAddAction('Add your first service', 'services'),
                isEditable && createImportAction('services'),
              ]}
            />
          )
        }
      />
    </SecondaryScreen>
  );
}

import { joinDetails } from '@crm/domain/format/labels';
import { listTables } from '@crm/domain/queries/tables';
import type { RecordOf } from '@crm/domain/schema/registry';
import Armchair from 'lucide-react-native/icons/armchair';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { IntegerField } from '../../ui/form/number-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { goBack } from '../../ui/navigation.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen } from '../../ui/screen/screen.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { FunctionLoader, type FunctionProps } from '../schedule/function-loader.tsx';
import { GroupList } from './group-list.tsx';
import { describeOccupancy } from './table-row.tsx';

interface TableProps {
  table: RecordOf<'tables'>;
}

function EditTableDialog({
  table,
  onClose,
}: TableProps & { onClose: (result: unknown) => void }): ReactNode {
  const form = useRecordForm('tables', table);
  return (
    <FormDialog title="Edit table" form={form} onClose={onClose}>
      <TextField form={form} name="name" label="Name" />
      <IntegerField form={form} name="capacity" label="Seats" />
    </FormDialog>
  );
}

function TableView({ table, event, eventFunction }: TableProps & FunctionProps): ReactNode {
  const { id: tableId, functionId } = table;
  const backPath = `/functions/${functionId}/tables`;
  const occupancy = useLiveQuery(listTables, functionId)?.find(({ id }) => id === tableId);
  const editAction = {
    label: 'Edit',
    icon: Pencil,
    needsConnection: true,
    onPress: (): unknown =>
      openDialog((close) => <EditTableDialog table={table} onClose={close} />),
  };
  const deleteAction = useDeleteAction({
    entityName: 'tables',
    record: table,
    onDeleted: () => goBack(backPath),
  });

  return (
    <Screen
      title={table.name}
      subtitle={joinDetails(eventFunction.title, occupancy && describeOccupancy(occupancy))}
      backPath={backPath}
      actions={[editAction]}
      menuActions={[deleteAction]}
    >
      <GroupList
        filter={{ eventId: event.id, functionId, seat: { tableId }, searchText: '' }}
        emptyState={
          <EmptyState
            icon={Armchair}
            title="Nobody sits here yet"
            message="Seat a party or a guest from the Unseated list."
          />
        }
      />
    </Screen>
  );
}

export function TableScreen(): ReactNode {
  return (
    <RecordLoader entityName="tables">
      {(table) => (
        <FunctionLoader id={table.functionId}>
          {(records) => <TableView {...records} table={table} />}
        </FunctionLoader>
      )}
    </RecordLoader>
  );
}

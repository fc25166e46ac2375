import type { EntityName, RecordOf, ValuesOf } from '@crm/domain/schema/registry';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { openDialog } from '../dialogs/dialog-host.tsx';
import type { IconAction } from '../screen/screen-header.tsx';
import { FormDialog } from './form-dialog.tsx';
import { TextField } from './text-field.tsx';
import { useRecordForm } from './use-record-form.ts';

interface RenameOptions<Name extends EntityName> {
  entityName: Name;
  record: RecordOf<Name>;
  title: string;
  fieldName: keyof ValuesOf<Name> & string;
  fieldLabel: string;
}

function RenameDialog<Name extends EntityName>({
  entityName,
  record,
  title,
  fieldName,
  fieldLabel,
  onClose,
}: RenameOptions<Name> & { onClose: (result: unknown) => void }): ReactNode {
  const form = useRecordForm(entityName, record);
  return (
    <FormDialog title={title} form={form} onClose={onClose}>
      <TextField form={form} name={fieldName} label={fieldLabel} autoFocus />
    </FormDialog>
  );
}

export function createRenameAction<Name extends EntityName>(
  options: RenameOptions<Name>,
): IconAction {
  return {
    label: 'Rename',
    icon: Pencil,
    needsConnection: true,
    onPress: () => openDialog((close) => <RenameDialog {...options} onClose={close} />),
  };
}

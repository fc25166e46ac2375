import type { ReactNode } from 'react';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import type { ChecklistItem } from './checklist-queries.ts';

interface RenameDialogProps {
  item: ChecklistItem;
  onClose: (item: ChecklistItem | null) => void;
}

function RenameDialog({ item, onClose }: RenameDialogProps): ReactNode {
  const form = useRecordForm('checklist-items', item);
  return (
    <FormDialog title="Rename item" form={form} onClose={onClose}>
      <TextField form={form} name="text" label="Item" autoFocus />
    </FormDialog>
  );
}

export function openRenameDialog(item: ChecklistItem): Promise<ChecklistItem | null> {
  return openDialog<ChecklistItem>((close) => <RenameDialog item={item} onClose={close} />);
}

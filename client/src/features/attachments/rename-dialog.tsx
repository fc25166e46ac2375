import type { ReactNode } from 'react';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import type { Attachment } from './attachment-queries.ts';

function RenameDialog({
  attachment,
  onClose,
}: {
  attachment: Attachment;
  onClose: (result: unknown) => void;
}): ReactNode {
  const form = useRecordForm('attachments', attachment);
  return (
    <FormDialog title="Rename file" form={form} onClose={onClose}>
      <TextField form={form} name="fileName" label="Name" autoFocus />
    </FormDialog>
  );
}

export function openRenameDialog(attachment: Attachment): Promise<unknown> {
  return openDialog((close) => <RenameDialog attachment={attachment} onClose={close} />);
}

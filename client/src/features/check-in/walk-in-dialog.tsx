import { walkInFields } from '@crm/domain/api/check-in';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { createRecord } from '../../data/writes.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { useNewRecordId } from '../../ui/form/use-record-form.ts';

type Guest = RecordOf<'guests'>;

interface WalkInDialogProps {
  functionId: string;
  name: string;
  onClose: (guest: Guest | null) => void;
}

function WalkInDialog({ functionId, name, onClose }: WalkInDialogProps): ReactNode {
  const client = useClient();
  const id = useNewRecordId();
  const form = useForm({
    group: { fields: walkInFields },
    initialValues: { name },
    save: (values) =>
      createRecord(client, 'guests', { ...values, id }, `/v1/functions/${functionId}/walk-ins`),
  });
  return (
    <FormDialog title="Add a walk-in" form={form} submitLabel="Add and check in" onClose={onClose}>
      <TextField form={form} name="name" label="Name" kind="name" autoFocus />
      <TextField form={form} name="dietaryNeeds" label="Dietary needs" />
    </FormDialog>
  );
}

/** `searchText` prefills the name; it is capitalised, because the search field's keyboard is not. */
export function openWalkInDialog(functionId: string, searchText: string): Promise<Guest | null> {
  const name = searchText.replace(/(^|\s)\S/g, (initial) => initial.toUpperCase());
  return openDialog((close) => (
    <WalkInDialog functionId={functionId} name={name} onClose={close} />
  ));
}

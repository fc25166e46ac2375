import { nameField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { createRecord } from '../../data/writes.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { useNewRecordId } from '../../ui/form/use-record-form.ts';
import { showToast } from '../../ui/toast.tsx';

type Template = RecordOf<'templates'>;

interface SaveTemplateDialogProps {
  event: RecordOf<'events'>;
  onClose: (template: Template | null) => void;
}

function SaveTemplateDialog({ event, onClose }: SaveTemplateDialogProps): ReactNode {
  const client = useClient();
  const id = useNewRecordId();
  const form = useForm({
    group: { fields: { name: nameField } },
    initialValues: { name: event.name },
    save: ({ name }) =>
      createRecord(client, 'templates', { id, name }, `/v1/events/${event.id}/save-as-template`),
  });
  return (
    <FormDialog title="Save as template" form={form} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Template name"
        hint="It keeps the days, functions, cues, checklist, services and tasks. Guests, billing and files are left out."
        autoFocus
        selectTextOnFocus
      />
    </FormDialog>
  );
}

export async function saveAsTemplate(event: RecordOf<'events'>): Promise<void> {
  const template = await openDialog<Template>((close) => (
    <SaveTemplateDialog event={event} onClose={close} />
  ));
  if (!template) return;
  showToast('The template was saved.', {
    label: 'View',
    onPress: () => router.push('/events/templates'),
  });
}

import type { ActivityType } from '@crm/domain/entities/activity';
import { ACTIVITY_TYPE_LABELS } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { SegmentedField } from '../../ui/form/choice-field.tsx';
import { InstantField } from '../../ui/form/date-time-field.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { toOptions } from '../../ui/options.ts';

interface ActivityDialogOptions {
  activity?: RecordOf<'activities'>;
  initialValues?: { leadId: string; type: ActivityType };
}

function ActivityDialog({
  activity,
  initialValues,
  onClose,
}: ActivityDialogOptions & { onClose: (result: unknown) => void }): ReactNode {
  const form = useRecordForm('activities', activity, initialValues);
  return (
    <FormDialog title={activity ? 'Edit activity' : 'Log activity'} form={form} onClose={onClose}>
      <SegmentedField
        form={form}
        name="type"
        label="Type"
        options={toOptions(ACTIVITY_TYPE_LABELS)}
      />
      <TextField form={form} name="body" label="Notes" kind="notes" autoFocus />
      <InstantField form={form} name="at" label="When" />
    </FormDialog>
  );
}

export function openActivityDialog(options: ActivityDialogOptions): Promise<unknown> {
  return openDialog((close) => <ActivityDialog {...options} onClose={close} />);
}

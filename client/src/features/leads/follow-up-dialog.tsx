import { addDays } from '@crm/domain/rules/calendar-date';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useToday } from '../../ui/clock.ts';
import { fromDeviceTime } from '../../ui/device-time.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { InstantField } from '../../ui/form/date-time-field.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useFormValue } from '../../ui/form/use-form.ts';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { SegmentedControl } from '../../ui/segmented-control.tsx';

const PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
];

function FollowUpDialog({
  lead,
  onClose,
}: {
  lead: RecordOf<'leads'>;
  onClose: (result: unknown) => void;
}): ReactNode {
  const today = useToday();
  const form = useRecordForm('leads', lead);
  const followUpAt = useFormValue(form, 'followUpAt');
  const presetOptions = PRESETS.map(({ label, dayCount }) => ({
    label,
    value: fromDeviceTime(addDays(today, dayCount), '09:00'),
  }));
  return (
    <FormDialog title="Set follow-up" form={form} onClose={onClose}>
      <SegmentedControl
        label="Suggestions"
        options={presetOptions}
        value={followUpAt}
        onChange={(instant) => form.setValue('followUpAt', instant)}
      />
      <InstantField form={form} name="followUpAt" label="Follow-up" isClearable />
    </FormDialog>
  );
}

export function openFollowUpDialog(lead: RecordOf<'leads'>): Promise<unknown> {
  return openDialog((close) => <FollowUpDialog lead={lead} onClose={close} />);
}

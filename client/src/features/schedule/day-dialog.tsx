import { addDays } from '@crm/domain/rules/calendar-date';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';

interface DayDialogProps {
  event: RecordOf<'events'>;
  day: RecordOf<'event-days'> | undefined;
  onClose: (result: unknown) => void;
}

function DayDialog({ event, day, onClose }: DayDialogProps): ReactNode {
  const date = day?.date ?? (event.lastDay && addDays(event.lastDay, 1));
  const form = useRecordForm('event-days', day, { eventId: event.id, date });
  return (
    <FormDialog title={day ? 'Change date' : 'Add day'} form={form} onClose={onClose}>
      <DateField form={form} name="date" label="Date" />
    </FormDialog>
  );
}

export function openDayDialog(
  event: RecordOf<'events'>,
  day?: RecordOf<'event-days'>,
): Promise<unknown> {
  return openDialog((close) => <DayDialog event={event} day={day} onClose={close} />);
}

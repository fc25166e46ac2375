import type { RecordOf } from '@crm/domain/schema/registry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatLongDate } from '../../ui/date-format.ts';
import { TimeField } from '../../ui/form/date-time-field.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { IntegerField } from '../../ui/form/number-field.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { goBack } from '../../ui/navigation.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';

function FunctionForm({
  day,
  eventFunction,
}: {
  day: RecordOf<'event-days'>;
  eventFunction?: RecordOf<'functions'>;
}): ReactNode {
  const backPath = `/events/${day.eventId}`;
  const form = useRecordForm('functions', eventFunction, { eventDayId: day.id });
  const deleteAction = useDeleteAction({
    entityName: 'functions',
    record: eventFunction,
    onDeleted: () => goBack(backPath),
  });
  return (
    <FormScreen
      title={eventFunction ? 'Edit function' : 'New function'}
      overline={formatLongDate(day.date)}
      form={form}
      backPath={backPath}
      menuActions={[deleteAction]}
    >
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="e.g. Ceremony"
        autoFocus={!eventFunction}
      />
      <FieldRow>
        <TimeField form={form} name="startTime" label="Start time" />
        <TimeField form={form} name="endTime" label="End time" />
      </FieldRow>
      <SwitchField
        form={form}
        name="endsNextDay"
        label="Ends next day"
        hint="For a function that runs past midnight."
      />
      <TextField form={form} name="venue" label="Venue" />
      <IntegerField form={form} name="guestCount" label="Planned guests" blankValue={0} />
    </FormScreen>
  );
}

export function NewFunctionScreen(): ReactNode {
  const { eventDayId } = useLocalSearchParams<{ eventDayId: string }>();
  return (
    <RecordLoader entityName="event-days" id={eventDayId}>
      {(day) => <FunctionForm day={day} />}
    </RecordLoader>
  );
}

export function EditFunctionScreen(): ReactNode {
  return (
    <RecordLoader entityName="functions">
      {(eventFunction) => (
        <RecordLoader entityName="event-days" id={eventFunction.eventDayId}>
          {(day) => <FunctionForm day={day} eventFunction={eventFunction} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}

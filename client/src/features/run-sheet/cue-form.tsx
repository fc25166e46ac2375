import { joinDetails } from '@crm/domain/format/labels';
import { addDays } from '@crm/domain/rules/calendar-date';
import { inferStartsNextDay } from '@crm/domain/rules/cue-times';
import type { RecordOf } from '@crm/domain/schema/registry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDate, formatLongDate } from '../../ui/date-format.ts';
import { MemberField } from '../../ui/form/choice-field.tsx';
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
import { VendorField } from '../vendors/vendor-field.tsx';

interface CueFormProps {
  day: RecordOf<'event-days'>;
  eventFunction: RecordOf<'functions'>;
  cue: RecordOf<'cues'> | undefined;
}

function CueForm({ day, eventFunction, cue }: CueFormProps): ReactNode {
  const { startTime = eventFunction.startTime } = useLocalSearchParams<{ startTime?: string }>();
  const newValues = {
    functionId: eventFunction.id,
    startTime,
    startsNextDay: inferStartsNextDay(startTime, eventFunction),
  };
  const form = useRecordForm('cues', cue, cue ? undefined : newValues);
  const backPath = `/events/${day.eventId}/run-sheet`;
  const deleteAction = useDeleteAction({
    entityName: 'cues',
    record: cue,
    onDeleted: () => goBack(backPath),
  });

  function updateStartsNextDay(time: string | null): void {
    if (time) form.setValue('startsNextDay', inferStartsNextDay(time, eventFunction));
  }

  return (
    <FormScreen
      title={cue ? 'Edit cue' : 'New cue'}
      overline={joinDetails(eventFunction.title, formatDate(day.date))}
      form={form}
      backPath={backPath}
      menuActions={[deleteAction]}
    >
      <TextField
        form={form}
        name="title"
        label="Cue"
        placeholder="e.g. First dance"
        autoFocus={!cue}
      />
      <FieldRow>
        <TimeField form={form} name="startTime" label="Time" onChange={updateStartsNextDay} />
        <IntegerField form={form} name="durationMinutes" label="Length in minutes" />
      </FieldRow>
      <SwitchField
        form={form}
        name="startsNextDay"
        label="After midnight"
        hint={`For a cue on ${formatLongDate(addDays(day.date, 1))}.`}
      />
      <FieldRow>
        <MemberField form={form} name="assigneeId" label="Member" isOptional />
        <VendorField form={form} name="vendorId" label="Vendor" />
      </FieldRow>
      <TextField
        form={form}
        name="notes"
        label="Notes"
        kind="notes"
        hint="For your team only. Links and PDFs leave them out."
      />
    </FormScreen>
  );
}

function CueFormLoader({
  functionId,
  cue,
}: {
  functionId: string;
  cue?: RecordOf<'cues'>;
}): ReactNode {
  return (
    <RecordLoader entityName="functions" id={functionId}>
      {(eventFunction) => (
        <RecordLoader entityName="event-days" id={eventFunction.eventDayId}>
          {(day) => <CueForm day={day} eventFunction={eventFunction} cue={cue} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}

export function NewCueScreen(): ReactNode {
  const { functionId } = useLocalSearchParams<{ functionId: string }>();
  return <CueFormLoader functionId={functionId} />;
}

export function EditCueScreen(): ReactNode {
  return (
    <RecordLoader entityName="cues">
      {(cue) => <CueFormLoader functionId={cue.functionId} cue={cue} />}
    </RecordLoader>
  );
}

import { formatCount } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import type { RunSheetFunction, ScheduledCue } from '@crm/domain/queries/run-sheet';
import { MINUTES_PER_DAY } from '@crm/domain/rules/durations';
import { listCues } from '@crm/domain/rules/run-sheet';
import { booleanField, defineEnum, defineInteger, idField } from '@crm/domain/schema/field-types';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { formatTime } from '../../ui/date-format.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { IntegerField } from '../../ui/form/number-field.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { useForm, useFormValue } from '../../ui/form/use-form.ts';
import { toOptions } from '../../ui/options.ts';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { applyCueShift, type CueShift, listFollowingCues } from './shift-cues.ts';

const FIELDS = {
  firstCueId: idField,
  minutes: defineInteger(1, MINUTES_PER_DAY),
  direction: defineEnum(['late', 'early']),
  isWholeDay: booleanField,
};

const MINUTE_OPTIONS = [5, 10, 15, 20, 30].map((value) => ({ value, label: `${value}m` }));
const DIRECTION_OPTIONS = toOptions({ late: 'Late', early: 'Early' });

interface ShiftDialogProps {
  /** A snapshot from when the dialog opened, so that a retry computes the same times. */
  dayFunctions: RunSheetFunction[];
  cue: ScheduledCue;
  onClose: (shift: CueShift | null) => void;
}

function ShiftDialog({ dayFunctions, cue, onClose }: ShiftDialogProps): ReactNode {
  const client = useClient();
  const form = useForm({
    group: { fields: FIELDS },
    initialValues: { firstCueId: cue.id, minutes: 10, direction: 'late', isWholeDay: false },
    async save({ firstCueId, minutes, direction, isWholeDay }) {
      const shift = {
        cues: listFollowingCues(dayFunctions, firstCueId, isWholeDay),
        minutes: direction === 'late' ? minutes : -minutes,
      };
      await applyCueShift(client, shift);
      return shift;
    },
  });
  const minutes = useFormValue(form, 'minutes');
  const direction = useFormValue(form, 'direction');
  const firstCueId = useFormValue(form, 'firstCueId');
  const isWholeDay = useFormValue(form, 'isWholeDay') === true;
  const cueCount = listFollowingCues(dayFunctions, firstCueId, isWholeDay).length;
  const cueOptions = listCues(dayFunctions).map(({ id, startTime, title }) => ({
    value: id,
    label: joinDetails(formatTime(startTime), title),
  }));

  return (
    <FormDialog
      title={`Running ${direction}`}
      form={form}
      submitLabel={`Shift ${formatCount(cueCount, 'cue')}`}
      onClose={onClose}
    >
      <SegmentedControl
        label="Common delays"
        options={MINUTE_OPTIONS}
        value={minutes}
        onChange={(value) => form.setValue('minutes', value)}
      />
      <FieldRow>
        <IntegerField form={form} name="minutes" label="Minutes" />
        <ChoiceField
          form={form}
          name="direction"
          label="Late or early"
          options={DIRECTION_OPTIONS}
        />
      </FieldRow>
      <ChoiceField form={form} name="firstCueId" label="Starting with" options={cueOptions} />
      {dayFunctions.length > 1 && (
        <SwitchField form={form} name="isWholeDay" label="Also shift the rest of the day" />
      )}
    </FormDialog>
  );
}

/** Resolves to the applied shift, or to null when the dialog is dismissed. */
export function openShiftDialog(
  functions: RunSheetFunction[],
  cue: ScheduledCue,
): Promise<CueShift | null> {
  const dayId = functions.find(({ id }) => id === cue.functionId)?.eventDayId;
  const dayFunctions = functions.filter(({ eventDayId }) => eventDayId === dayId);
  return openDialog<CueShift>((close) => (
    <ShiftDialog dayFunctions={dayFunctions} cue={cue} onClose={close} />
  ));
}

import { createFieldError } from '@crm/domain/api/errors';
import { formatCount } from '@crm/domain/format/count';
import { MAX_MOVE_DAYS } from '@crm/domain/queries/event-move';
import { countDaysBetween, isCalendarDate } from '@crm/domain/rules/calendar-date';
import { dateField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { formatLongDate } from '../../ui/date-format.ts';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useForm, useFormValue } from '../../ui/form/use-form.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { showToast } from '../../ui/toast.tsx';
import { moveEvent } from './move-event.ts';
import { MovePreview } from './move-preview.tsx';

function describeDistance(firstDay: string, dayCount: number): string {
  if (dayCount === 0) return `At present, the event starts on ${formatLongDate(firstDay)}.`;
  const direction = dayCount > 0 ? 'after' : 'before';
  return `${formatCount(Math.abs(dayCount), 'day')} ${direction} ${formatLongDate(firstDay)}.`;
}

function PostponeForm({
  event,
  firstDay,
}: {
  event: RecordOf<'events'>;
  firstDay: string;
}): ReactNode {
  const client = useClient();
  const form = useForm({
    group: { fields: { newFirstDay: dateField } },
    initialValues: { newFirstDay: firstDay },
    async save({ newFirstDay }) {
      if (Math.abs(countDaysBetween(firstDay, newFirstDay)) > MAX_MOVE_DAYS) {
        throw createFieldError('invalid', 'newFirstDay', 'Choose a day within ten years.');
      }
      await moveEvent(client, event.id, { from: firstDay, to: newFirstDay });
      showToast(`The event starts on ${formatLongDate(newFirstDay)}.`);
    },
  });
  const pickedDay = useFormValue(form, 'newFirstDay');
  const dayCount =
    pickedDay && isCalendarDate(pickedDay) ? countDaysBetween(firstDay, pickedDay) : 0;

  return (
    <FormScreen
      title="Postpone"
      overline={event.name}
      form={form}
      submitLabel="Move event"
      backPath={`/events/${event.id}`}
    >
      <DateField
        form={form}
        name="newFirstDay"
        label="New first day"
        hint={describeDistance(firstDay, dayCount)}
      />
      {dayCount !== 0 && <MovePreview event={event} dayCount={dayCount} />}
    </FormScreen>
  );
}

export function PostponeScreen(): ReactNode {
  return (
    <RecordLoader entityName="events">
      {(event) =>
        event.firstDay === null ? (
          <Redirect href={`/events/${event.id}`} />
        ) : (
          <PostponeForm event={event} firstDay={event.firstDay} />
        )
      }
    </RecordLoader>
  );
}

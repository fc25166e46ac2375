import { formatCount } from '@crm/domain/format/count';
import { MINUTES_PER_DAY } from '@crm/domain/rules/durations';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { type Form, useFormValue } from '../../ui/form/use-form.ts';

const MINUTES_PER_HOUR = 60;
const OFFERED_MINUTES = [null, 0, 5, 15, 30, 60, 120, MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];

export function formatReminderOffset(minutes: number | null): string {
  if (minutes === null) return 'None';
  if (minutes === 0) return 'At the time';
  if (minutes % MINUTES_PER_DAY === 0)
    return `${formatCount(minutes / MINUTES_PER_DAY, 'day')} before`;
  if (minutes % MINUTES_PER_HOUR === 0)
    return `${formatCount(minutes / MINUTES_PER_HOUR, 'hour')} before`;
  return `${formatCount(minutes, 'minute')} before`;
}

export function ReminderField<V extends { reminderMinutes: number | null }>({
  form,
}: {
  form: Form<V>;
}): ReactNode {
  // The API accepts offsets that the form does not offer.
  const selectedMinutes = useFormValue(form, 'reminderMinutes');
  const options = [...new Set([...OFFERED_MINUTES, selectedMinutes])].map((minutes) => ({
    value: minutes,
    label: formatReminderOffset(minutes),
  }));
  return <ChoiceField form={form} name="reminderMinutes" label="Reminder" options={options} />;
}

import { isPastRsvpDeadline } from '@crm/domain/rules/rsvp';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { useNow } from '../../ui/clock.ts';
import { formatDate } from '../../ui/date-format.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { LabelsField } from '../../ui/form/labels-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { ListRow } from '../../ui/list/list-row.tsx';

interface SettingsProps {
  event: RecordOf<'events'>;
}

function SettingsDialog({
  event,
  onClose,
}: SettingsProps & { onClose: (result: unknown) => void }): ReactNode {
  const form = useRecordForm('events', event);
  return (
    <FormDialog title="Deadline and meals" form={form} onClose={onClose}>
      <DateField
        form={form}
        name="rsvpDeadline"
        label="Answer by"
        hint="After this day, links still show passes but take no answers."
        isClearable
      />
      <LabelsField
        form={form}
        name="mealChoices"
        label="Meal choices"
        hint="Separate them with commas, as in Vegetarian, Fish, Chicken."
      />
    </FormDialog>
  );
}

function describeDeadline(event: RecordOf<'events'>, now: string): string {
  if (event.rsvpDeadline === null) return 'No deadline for answers';
  const date = formatDate(event.rsvpDeadline);
  return isPastRsvpDeadline(event, now) ? `Answers closed after ${date}` : `Answers by ${date}`;
}

export function RsvpSettings({ event }: SettingsProps): ReactNode {
  const { mealChoices } = event;
  return (
    <Card>
      <ListRow
        title={describeDeadline(event, useNow())}
        subtitle={mealChoices.length > 0 ? `Meals: ${mealChoices.join(', ')}` : 'No meal choices'}
        trailingControl={
          <Button
            label="Change"
            accessibilityLabel="Change deadline and meals"
            variant="text"
            needsConnection
            onPress={() => openDialog((close) => <SettingsDialog event={event} onClose={close} />)}
          />
        }
      />
    </Card>
  );
}

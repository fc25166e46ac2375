import { describeDuplicatePhone, listGuestsWithPhones } from '@crm/domain/queries/guest-phones';
import { parsePhone } from '@crm/domain/rules/phone';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { Button } from '../../ui/button.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useFormValue } from '../../ui/form/use-form.ts';
import type { RecordForm } from '../../ui/form/use-record-form.ts';
import { Column, Row } from '../../ui/stack.tsx';

interface GuestPhoneFieldProps {
  form: RecordForm<'guests'>;
  eventId: string;
  /** Undefined for a new guest. */
  guestId: string | undefined;
}

/** Names the guest who already has the typed number, and offers to save without it. */
export function GuestPhoneField({ form, eventId, guestId }: GuestPhoneFieldProps): ReactNode {
  const { region } = useViewer().workspace;
  const phone = parsePhone(useFormValue(form, 'phone') ?? '', region);
  const matches = useLiveQuery(listGuestsWithPhones, eventId, phone ? [phone] : []);
  // A new guest reaches the copy before the form closes, and must not match itself.
  const isEditing = !form.isSaving && form.saved === null;
  const otherGuest = isEditing ? matches?.find((match) => match.id !== guestId) : undefined;

  function submitWithoutPhone(): void {
    form.setValue('phone', null);
    form.submit();
  }

  return (
    <Column gap={8}>
      <TextField
        form={form}
        name="phone"
        label="Phone"
        kind="phone"
        hint={otherGuest && describeDuplicatePhone(otherGuest.name)}
      />
      {otherGuest && (
        <Row>
          <Button
            label={guestId ? 'Save without the number' : 'Add without the number'}
            needsConnection
            onPress={submitWithoutPhone}
          />
        </Row>
      )}
    </Column>
  );
}

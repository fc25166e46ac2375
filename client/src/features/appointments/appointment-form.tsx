import type { RecordOf, ValuesOf } from '@crm/domain/schema/registry';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { useNow } from '../../ui/clock.ts';
import { MemberField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { RecordField } from '../../ui/form/record-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { type Draft, useFormValue } from '../../ui/form/use-form.ts';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { ContactField } from '../contacts/contact-field.tsx';
import { EVENT_PICKER_SOURCE } from '../events/event-picker-source.ts';
import { LEAD_PICKER_SOURCE } from '../leads/lead-picker-source.ts';
import { ReminderField } from '../reminders/reminder-field.tsx';
import { usePermissionPrompt } from '../reminders/use-permission-prompt.ts';
import { AppointmentTimeFields, getDefaultTimes } from './appointment-time-fields.tsx';
import { useDateParam } from './use-date-param.ts';

const DEFAULT_REMINDER_MINUTES = 30;

interface AppointmentFormProps {
  appointment?: RecordOf<'appointments'>;
  initialValues?: Draft<ValuesOf<'appointments'>>;
}

function AppointmentForm({ appointment, initialValues }: AppointmentFormProps): ReactNode {
  const form = useRecordForm('appointments', appointment, initialValues);
  const contactId = useFormValue(form, 'contactId');
  usePermissionPrompt(form);

  function suggestContact(suggestedId: string | null): void {
    if (contactId === null) form.setValue('contactId', suggestedId);
  }

  return (
    <FormScreen
      title={appointment ? 'Edit appointment' : 'New appointment'}
      form={form}
      backPath={appointment ? `/appointments/${appointment.id}` : '/appointments'}
      onSaved={appointment ? undefined : ({ id }): void => router.replace(`/appointments/${id}`)}
    >
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="e.g. Menu tasting"
        autoFocus={!appointment}
      />
      <MemberField form={form} name="assigneeId" label="Assigned to" />
      <AppointmentTimeFields form={form} appointmentId={appointment?.id ?? null} />
      <TextField form={form} name="location" label="Location" />
      <ReminderField form={form} />
      <RecordField
        form={form}
        name="leadId"
        label="Lead"
        source={LEAD_PICKER_SOURCE}
        onPick={(lead) => suggestContact(lead.contactId)}
      />
      <RecordField
        form={form}
        name="eventId"
        label="Event"
        source={EVENT_PICKER_SOURCE}
        onPick={(event) => suggestContact(event.clientContactId)}
      />
      <ContactField form={form} name="contactId" label="Contact" />
    </FormScreen>
  );
}

export function NewAppointmentScreen(): ReactNode {
  const now = useNow();
  const date = useDateParam();
  const { leadId, contactId } = useLocalSearchParams<{ leadId?: string; contactId?: string }>();
  const lead = useRecord('leads', leadId);
  if (lead === undefined) return null;
  return (
    <AppointmentForm
      initialValues={{
        ...getDefaultTimes(date, now),
        reminderMinutes: DEFAULT_REMINDER_MINUTES,
        leadId,
        contactId: contactId ?? lead?.contactId,
      }}
    />
  );
}

export function EditAppointmentScreen(): ReactNode {
  return (
    <RecordLoader entityName="appointments">
      {(appointment) => <AppointmentForm appointment={appointment} />}
    </RecordLoader>
  );
}

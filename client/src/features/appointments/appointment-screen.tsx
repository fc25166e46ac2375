import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { useMemberName } from '../../data/viewer.ts';
import { CardList } from '../../ui/card.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatLongDate } from '../../ui/date-format.ts';
import { getDeviceDate } from '../../ui/device-time.ts';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createEditAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { ContactDetailRow } from '../contacts/contact-detail-row.tsx';
import { formatReminderOffset } from '../reminders/reminder-field.tsx';
import { formatAppointmentTime } from './appointment-row.tsx';

function AppointmentView({ appointment }: { appointment: RecordOf<'appointments'> }): ReactNode {
  const today = useToday();
  const contact = useRecord('contacts', appointment.contactId);
  const lead = useRecord('leads', appointment.leadId);
  const event = useRecord('events', appointment.eventId);
  const assigneeName = useMemberName(appointment.assigneeId);
  const date = getDeviceDate(appointment.startAt);
  const backPath = `/appointments?date=${date}`;
  const deleteAction = useDeleteAction({
    entityName: 'appointments',
    record: appointment,
    onDeleted: () => goBack(backPath),
  });

  return (
    <Screen
      title={appointment.title}
      subtitle={formatLongDate(date)}
      backPath={backPath}
      actions={[createEditAction('appointments', appointment.id)]}
      menuActions={[deleteAction]}
    >
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <CardList>
          <DetailRow label="Time" value={formatAppointmentTime(appointment, today, date)} />
          {appointment.location !== null && (
            <DetailRow label="Location" value={appointment.location} />
          )}
          {contact && <ContactDetailRow contact={contact} />}
          {lead && (
            <DetailRow
              label="Lead"
              value={lead.title}
              onPress={() => openRecord('leads', lead.id)}
            />
          )}
          {event && (
            <DetailRow
              label="Event"
              value={event.name}
              onPress={() => openRecord('events', event.id)}
            />
          )}
          <DetailRow label="Assigned to" value={assigneeName} />
          <DetailRow label="Reminder" value={formatReminderOffset(appointment.reminderMinutes)} />
        </CardList>
      </ScrollBody>
    </Screen>
  );
}

export function AppointmentScreen(): ReactNode {
  return (
    <RecordLoader entityName="appointments">
      {(appointment) => <AppointmentView appointment={appointment} />}
    </RecordLoader>
  );
}

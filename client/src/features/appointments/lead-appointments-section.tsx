import type { ReactNode } from 'react';
import { useToday } from '../../ui/clock.ts';
import { ListSection } from '../../ui/list/list-section.tsx';
import { createAddAction } from '../../ui/record-actions.ts';
import { listAppointments } from './appointment-queries.ts';
import { AppointmentRow } from './appointment-row.tsx';

export function LeadAppointmentsSection({ leadId }: { leadId: string }): ReactNode {
  const today = useToday();
  return (
    <ListSection
      title="Appointments"
      action={createAddAction('Add', 'appointments', { leadId })}
      listRows={listAppointments}
      filter={{ leadId, today }}
      renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
      emptyMessage="No appointments yet."
    />
  );
}

import type { ReactNode } from 'react';
import { useToday } from '../../ui/clock.ts';
import { ListSection } from '../../ui/list/list-section.tsx';
import { createAddAction } from '../../ui/record-actions.ts';
import { type AppointmentLink, listLinkedAppointments } from './appointment-queries.ts';
import { AppointmentRow } from './appointment-row.tsx';

/** The appointments of one lead or contact. */
export function LinkedAppointmentsSection({ link }: { link: AppointmentLink }): ReactNode {
  const today = useToday();
  return (
    <ListSection
      title="Appointments"
      action={{ ...createAddAction('Add', 'appointments', link), icon: undefined }}
      listRows={listLinkedAppointments}
      filter={{ link, today }}
      renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
      emptyMessage="No appointments yet."
    />
  );
}

import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { useToday } from '../../ui/clock.ts';
import { NoMatches } from '../../ui/empty-state.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import { listAppointments } from './appointment-queries.ts';
import { AppointmentRow } from './appointment-row.tsx';

export function AppointmentSearchResults({ searchText }: { searchText: string }): ReactNode {
  const appointments = usePagedQuery(listAppointments, { searchText, today: useToday() });
  return (
    <RecordList
      {...appointments}
      renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
      emptyState={<NoMatches />}
    />
  );
}

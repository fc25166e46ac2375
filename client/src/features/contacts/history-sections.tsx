import { joinDetails } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import type { ReactNode } from 'react';
import { formatDate } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Column } from '../../ui/stack.tsx';
import { AppointmentRow } from '../appointments/appointment-row.tsx';
import { EventRow } from '../events/event-row.tsx';
import { StageBadge } from '../leads/lead-badges.tsx';
import {
  type HistoryFilter,
  listLinkedAppointments,
  listLinkedEvents,
  listLinkedLeads,
} from './history-queries.ts';

/** The leads, events and appointments of a contact or a company, newest first. */
export function HistorySections({ filter }: { filter: HistoryFilter }): ReactNode {
  return (
    <Column>
      <ListSection
        title="Leads"
        listRows={listLinkedLeads}
        filter={filter}
        renderRow={(lead) => (
          <ListRow
            title={lead.title}
            subtitle={joinDetails(
              lead.value > 0 && formatMoney(lead.value, lead.currency),
              lead.eventDate && formatDate(lead.eventDate),
            )}
            trailing={<StageBadge stage={lead.stage} />}
            onPress={() => openRecord('leads', lead.id)}
          />
        )}
        emptyMessage="No leads yet. Add one when they enquire."
      />
      <ListSection
        title="Events"
        listRows={listLinkedEvents}
        filter={filter}
        renderRow={(event) => <EventRow event={event} />}
      />
      <ListSection
        title="Appointments"
        listRows={listLinkedAppointments}
        filter={filter}
        renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
      />
    </Column>
  );
}

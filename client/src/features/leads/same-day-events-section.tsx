import type { ReactNode } from 'react';
import { formatDate } from '../../ui/date-format.ts';
import { ListSection } from '../../ui/list/list-section.tsx';
import { listEventsOnDate } from '../events/event-date-queries.ts';
import { EventRow } from '../events/event-row.tsx';
import type { LeadSummary } from './pipeline-queries.ts';

/** Shows whether the team is free on the date that a lead asks for. */
export function SameDayEventsSection({ lead }: { lead: LeadSummary }): ReactNode {
  if (lead.eventDate === null) return null;
  return (
    <ListSection
      title={`Other events on ${formatDate(lead.eventDate)}`}
      listRows={listEventsOnDate}
      filter={{ date: lead.eventDate, excludedEventId: lead.eventId }}
      renderRow={(event) => <EventRow event={event} />}
      emptyMessage="The team has no other event that day."
    />
  );
}

import { isClosedStage } from '@crm/domain/entities/lead';
import { formatNumber } from '@crm/domain/format/count';
import { formatMoney } from '@crm/domain/format/money';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { useMemberName } from '../../data/viewer.ts';
import { CardList } from '../../ui/card.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatInstant, formatLongDate } from '../../ui/date-format.ts';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Section } from '../../ui/section.tsx';
import { ContactDetailRow } from '../contacts/contact-detail-row.tsx';
import type { LeadSummary } from './pipeline-queries.ts';

export function LeadDetails({ lead }: { lead: LeadSummary }): ReactNode {
  const today = useToday();
  const contact = useRecord('contacts', lead.contactId);
  const event = useRecord('events', lead.eventId);
  const ownerName = useMemberName(lead.ownerId);
  const { companyId, companyName } = lead;

  return (
    <Section title="Details">
      <CardList>
        {event && (
          <DetailRow
            label="Event"
            value={event.name}
            onPress={() => openRecord('events', event.id)}
          />
        )}
        {lead.lostReason !== null && <DetailRow label="Why it was lost" value={lead.lostReason} />}
        {contact && <ContactDetailRow contact={contact} />}
        {companyId !== null && (
          <DetailRow
            label="Company"
            value={companyName}
            onPress={() => openRecord('companies', companyId)}
          />
        )}
        <DetailRow label="Value" value={formatMoney(lead.value, lead.currency)} />
        {lead.followUpAt !== null && !isClosedStage(lead.stage) && (
          <DetailRow label="Follow-up" value={formatInstant(lead.followUpAt, today)} />
        )}
        {lead.eventDate !== null && (
          <DetailRow label="Event date" value={formatLongDate(lead.eventDate)} />
        )}
        {lead.guestCount !== null && (
          <DetailRow label="Expected guests" value={formatNumber(lead.guestCount)} />
        )}
        {lead.source !== null && <DetailRow label="Source" value={lead.source} />}
        <DetailRow label="Owner" value={ownerName} />
      </CardList>
    </Section>
  );
}

import { formatContactName } from '@crm/domain/entities/contact';
import { joinDetails } from '@crm/domain/format/labels';
import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { useToday } from '../../ui/clock.ts';
import { formatDaysFromToday } from '../../ui/date-format.ts';
import { Text } from '../../ui/text.tsx';
import { formatEventDates } from './event-row.tsx';
import type { EventTabProps } from './event-tab.ts';

/** Must be rendered inside a `Text`. */
export function EventSubtitle({ event }: EventTabProps): ReactNode {
  const today = useToday();
  const contact = useRecord('contacts', event.clientContactId);
  const { firstDay, status } = event;
  const isUpcoming = firstDay !== null && firstDay >= today && status !== 'cancelled';

  return (
    <>
      {joinDetails(formatEventDates(event), isUpcoming && formatDaysFromToday(firstDay, today))}
      {contact && (
        <>
          {' · '}
          <Link push href={`/contacts/${contact.id}`}>
            <Text variant="secondary" tone="primary" style={{ textDecorationLine: 'underline' }}>
              {formatContactName(contact)}
            </Text>
          </Link>
        </>
      )}
    </>
  );
}

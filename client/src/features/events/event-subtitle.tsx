import { formatContactName } from '@crm/domain/entities/contact';
import { joinDetails } from '@crm/domain/format/labels';
import { formatZoneName } from '@crm/domain/rules/run-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../data/record-queries.ts';
import { useViewer } from '../../data/viewer.ts';
import { useToday } from '../../ui/clock.ts';
import { formatDaysFromToday } from '../../ui/date-format.ts';
import { openRecord } from '../../ui/navigation.ts';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { MIN_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import type { EventTabProps } from './event-tab.ts';
import { formatEventDates } from './format-event-dates.ts';

export function EventSubtitle({ event }: EventTabProps): ReactNode {
  const { workspace } = useViewer();
  const today = useToday();
  const contact = useRecord('contacts', event.clientContactId);
  const { firstDay, status, timeZone } = event;
  const isUpcoming = firstDay !== null && firstDay >= today && status !== 'cancelled';

  return (
    <Row gap={4} style={styles.row}>
      <Text variant="secondary">
        {joinDetails(
          formatEventDates(event),
          isUpcoming && formatDaysFromToday(firstDay, today),
          timeZone !== workspace.timeZone && formatZoneName(timeZone),
        )}
        {contact && ' ·'}
      </Text>
      {contact && (
        <Touchable
          role="link"
          onPress={() => openRecord('contacts', contact.id)}
          style={styles.link}
        >
          <Text variant="secondary" tone="primary" numberOfLines={1} style={styles.linkText}>
            {formatContactName(contact)}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', marginTop: 6, marginBottom: 4 },
  link: {
    // The touch target is taller than the text, but must not make its line taller.
    marginVertical: -13,
    paddingVertical: 13,
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
  },
  linkText: { textDecorationLine: 'underline' },
});

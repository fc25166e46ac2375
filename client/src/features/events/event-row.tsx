import { formatContactName } from '@crm/domain/entities/contact';
import { formatCount } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../ui/clock.ts';
import { formatDateParts } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import type { EventSummary } from './event-queries.ts';
import { EventStatusBadge } from './event-status-badge.tsx';

function DateTile({ date }: { date: string | null }): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Text
        variant="label"
        tone="muted"
        style={{ fontSize: 10, lineHeight: 13, textTransform: 'uppercase' }}
      >
        {date ? formatDateParts(date, { month: 'short' }) : 'Date'}
      </Text>
      <Text variant="heading" isTabular style={{ lineHeight: 20 }}>
        {date ? Number(date.slice(8)) : '?'}
      </Text>
    </View>
  );
}

export function EventRow({ event }: { event: EventSummary }): ReactNode {
  const currentYear = useToday().slice(0, 4);
  const year = event.firstDay?.slice(0, 4);
  const dayCount = event.dayCount ?? 0;
  const guestCount = event.guestCount ?? 0;
  const size = joinDetails(
    dayCount > 1 && formatCount(dayCount, 'day'),
    guestCount > 0 && formatCount(guestCount, 'guest'),
  );
  return (
    <ListRow
      title={event.name}
      subtitle={joinDetails(year !== currentYear && year, size || formatContactName(event))}
      leading={<DateTile date={event.firstDay} />}
      trailing={<EventStatusBadge status={event.status} />}
      onPress={() => openRecord('events', event.id)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 8,
    backgroundColor: colors.surfaceVariant,
  },
}));

import { formatContactName } from '@crm/domain/entities/contact';
import type { EventStatus } from '@crm/domain/entities/event';
import { formatCount } from '@crm/domain/format/count';
import { EVENT_STATUS_LABELS, joinDetails } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatDateParts, formatDateRange } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, type Tone } from '../../ui/theme.ts';
import type { EventSummary } from './event-queries.ts';

const STATUS_TONES: Record<EventStatus, Tone> = {
  planned: 'info',
  confirmed: 'success',
  in_progress: 'warning',
  completed: 'neutral',
  cancelled: 'danger',
};

export function EventStatusBadge({ status }: { status: EventStatus }): ReactNode {
  return <Badge label={EVENT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export function formatEventDates({
  firstDay,
  lastDay,
}: Pick<RecordOf<'events'>, 'firstDay' | 'lastDay'>): string {
  return firstDay && lastDay ? formatDateRange(firstDay, lastDay) : 'No date yet';
}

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

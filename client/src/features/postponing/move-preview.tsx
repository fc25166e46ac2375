import { groupBy } from '@crm/domain/collections';
import { formatNumber } from '@crm/domain/format/count';
import { describeShortage } from '@crm/domain/queries/availability';
import { type DateShift, planEventMove } from '@crm/domain/queries/event-move';
import { isCalendarDate } from '@crm/domain/rules/calendar-date';
import type { EntityName, RecordOf } from '@crm/domain/schema/registry';
import { type ReactNode, useState } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { CardList } from '../../ui/card.tsx';
import { formatDate, formatFullDate, formatTime } from '../../ui/date-format.ts';
import { getDeviceDate, getDeviceTime } from '../../ui/device-time.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ShowMoreButton } from '../../ui/list/list-section.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Notice } from '../../ui/notice.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

const SECTION_TITLES: Partial<Record<EntityName, string>> = {
  'event-days': 'Days',
  tasks: 'Open tasks',
  invoices: 'Draft invoices',
  'event-services': 'Vendor payments',
  events: 'RSVP deadline',
  guests: 'Guest arrivals',
};

function formatDateOrInstant(value: string): string {
  if (isCalendarDate(value)) return formatFullDate(value);
  return `${formatDate(getDeviceDate(value))}, ${formatTime(getDeviceTime(value))}`;
}

function ShiftSection({ title, shifts }: { title: string; shifts: DateShift[] }): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section
      title={title}
      accessory={<Text variant="secondary">{formatNumber(shifts.length)}</Text>}
    >
      <CardList>
        {shifts.slice(0, rowCount).map(({ id, label, from, to }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={`${formatDateOrInstant(from)} → ${formatDateOrInstant(to)}`}
          />
        ))}
        {shifts.length > rowCount && (
          <ShowMoreButton title={title} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
        )}
      </CardList>
    </Section>
  );
}

export function MovePreview({
  event,
  dayCount,
}: {
  event: RecordOf<'events'>;
  dayCount: number;
}): ReactNode {
  const move = useLiveQuery(planEventMove, event, dayCount);
  if (!move) return null;
  return (
    <>
      {move.shortages.map((shortage) => (
        <Notice
          key={shortage.itemId}
          tone="danger"
          message={`${describeShortage(shortage, formatDate)} This event needs ${formatNumber(shortage.allocatedQty)}: allocate fewer, or choose another day.`}
          action={{
            label: 'See allocations',
            onPress: () => openRecord('inventory-items', shortage.itemId),
          }}
        />
      ))}
      {[...groupBy(move.shifts, (shift) => shift.entity)].map(([entityName, shifts]) => (
        <ShiftSection
          key={entityName}
          title={SECTION_TITLES[entityName] ?? 'Other dates'}
          shifts={shifts}
        />
      ))}
      <Text variant="secondary">
        Functions and cues keep their times. Appointments, completed tasks and issued invoices stay
        as they are. Guests and vendors are not notified.
      </Text>
    </>
  );
}

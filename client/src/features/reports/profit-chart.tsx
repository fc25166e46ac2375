import { groupBy } from '@crm/domain/collections';
import { formatMoney } from '@crm/domain/format/money';
import type { EventProfit } from '@crm/domain/queries/event-profit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from '../../ui/bar.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyNote } from '../../ui/empty-state.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Section } from '../../ui/section.tsx';
import { Column, Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { EventStatusBadge } from '../events/event-status-badge.tsx';

/** Per currency. The table lists every event. */
const MAX_CHARTED_EVENTS = 8;

function getLargerAmount({ revenue, expenses }: EventProfit): number {
  return Math.max(revenue, expenses);
}

function LegendItem({ label, color }: { label: string; color: string }): ReactNode {
  return (
    <Row gap={4}>
      <View style={{ width: 10, height: 10, borderRadius: 2, backgroundColor: color }} />
      <Text variant="secondary">{label}</Text>
    </Row>
  );
}

/** `events` share one currency, and so one scale. */
function CurrencyChart({ events }: { events: EventProfit[] }): ReactNode {
  const { colors } = useAppTheme();
  const largestEvents = [...events]
    .sort((left, right) => getLargerAmount(right) - getLargerAmount(left))
    .slice(0, MAX_CHARTED_EVENTS);
  const scale = Math.max(1, ...largestEvents.map(getLargerAmount));
  return (
    <Card style={{ paddingVertical: 4 }}>
      {largestEvents.map(({ id, name, status, currency, revenue, expenses, profit }) => (
        <Touchable
          key={id}
          onPress={() => openRecord('events', id, { tab: 'expenses' })}
          style={{ paddingHorizontal: 12, paddingVertical: 8, gap: 3 }}
        >
          <Row style={{ marginBottom: 2 }}>
            <Fill>
              <Text variant="strong" numberOfLines={1}>
                {name}
              </Text>
            </Fill>
            {status === 'cancelled' && <EventStatusBadge status={status} />}
            <Text variant="strong" tone={profit < 0 ? 'danger' : 'success'} isTabular>
              {formatMoney(profit, currency)}
            </Text>
          </Row>
          <Bar fraction={revenue / scale} height={10} hasTrack={false} />
          <Bar
            fraction={expenses / scale}
            height={10}
            hasTrack={false}
            color={colors.chartSecondary}
          />
        </Touchable>
      ))}
      {events.length > largestEvents.length && (
        <Text variant="secondary" style={{ paddingHorizontal: 12, paddingVertical: 8 }}>
          The {largestEvents.length} largest of {events.length} events
        </Text>
      )}
    </Card>
  );
}

export function ProfitChart({ events }: { events: EventProfit[] }): ReactNode {
  const { colors } = useAppTheme();
  const legend = (
    <Row>
      <LegendItem label="Revenue" color={colors.primary} />
      <LegendItem label="Expenses" color={colors.chartSecondary} />
    </Row>
  );
  return (
    <Section title="Profit per event" accessory={events.length > 0 && legend}>
      {events.length === 0 && <EmptyNote message="No event starts in this period." />}
      <Column gap={8}>
        {[...groupBy(events, (event) => event.currency)].map(([currency, group]) => (
          <CurrencyChart key={currency} events={group} />
        ))}
      </Column>
    </Section>
  );
}

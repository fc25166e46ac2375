import { joinDetails } from '@crm/domain/format/labels';
import { formatExactMoney } from '@crm/domain/format/money';
import type { ProfitTotals } from '@crm/domain/queries/event-profit';
import type { Report } from '@crm/domain/queries/report';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { CardList } from '../../ui/card.tsx';
import { formatDate } from '../../ui/date-format.ts';
import { useIsWide } from '../../ui/layout.ts';
import { RowFrame } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Section } from '../../ui/section.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

const ROWS_PER_PAGE = 15;

const AMOUNT_COLUMNS = [
  { name: 'revenue', title: 'Revenue' },
  { name: 'expenses', title: 'Expenses' },
  { name: 'profit', title: 'Profit' },
] as const;

/** On a phone the label goes above the cells, so that three full amounts fit on one line. */
function ProfitTableRow({
  label,
  onPress,
  children,
}: {
  label: ReactNode;
  onPress?: () => void;
  children: ReactNode;
}): ReactNode {
  const isWide = useIsWide();
  return (
    <RowFrame onPress={onPress}>
      <View style={[styles.row, isWide && styles.wideRow]}>
        <Row style={isWide && styles.half}>{label}</Row>
        <Row style={isWide && styles.half}>{children}</Row>
      </View>
    </RowFrame>
  );
}

function AmountCells({ totals }: { totals: ProfitTotals }): ReactNode {
  return AMOUNT_COLUMNS.map(({ name }) => (
    <Text
      key={name}
      variant={name === 'profit' ? 'strong' : 'body'}
      tone={totals[name] < 0 ? 'danger' : undefined}
      isTabular
      style={styles.amount}
    >
      {formatExactMoney(totals[name], totals.currency)}
    </Text>
  ));
}

export function ProfitTable({ report: { events, totals } }: { report: Report }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_PAGE);
  if (events.length === 0) return null;
  return (
    <Section title="Revenue against expenses">
      <CardList>
        <ProfitTableRow label={null}>
          {AMOUNT_COLUMNS.map(({ title }) => (
            <Text key={title} variant="label" tone="muted" style={styles.columnTitle}>
              {title}
            </Text>
          ))}
        </ProfitTableRow>
        {events.slice(0, visibleCount).map((event) => (
          <ProfitTableRow
            key={event.id}
            label={
              <>
                <Text variant="strong" numberOfLines={1} style={styles.name}>
                  {event.name}
                </Text>
                <Text variant="secondary">
                  {joinDetails(formatDate(event.date), event.status === 'cancelled' && 'Cancelled')}
                </Text>
              </>
            }
            onPress={() => openRecord('events', event.id, { tab: 'expenses' })}
          >
            <AmountCells totals={event} />
          </ProfitTableRow>
        ))}
        {events.length > visibleCount && (
          <Button
            label="Show more events"
            variant="text"
            onPress={() => setVisibleCount(visibleCount * 3)}
          />
        )}
        {totals.map((total) => (
          <ProfitTableRow
            key={total.currency}
            label={<Text variant="strong">Total in {total.currency}</Text>}
          >
            <AmountCells totals={total} />
          </ProfitTableRow>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minWidth: 0, gap: 2 },
  wideRow: { flexDirection: 'row' },
  half: { flex: 1, minWidth: 0 },
  name: { flexShrink: 1 },
  columnTitle: { flex: 1, textAlign: 'right' },
  amount: { flex: 1, textAlign: 'right', fontSize: 14 },
});

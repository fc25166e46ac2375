import { joinDetails } from '@crm/domain/format/labels';
import type { Report } from '@crm/domain/queries/report';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { CardList } from '../../ui/card.tsx';
import { formatDate } from '../../ui/date-format.ts';
import { openRecord } from '../../ui/navigation.ts';
import { Section } from '../../ui/section.tsx';
import { AmountHeader, AmountRow } from './amount-table.tsx';

const ROWS_PER_PAGE = 15;

export function ProfitTable({ report: { events, totals } }: { report: Report }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_PAGE);
  if (events.length === 0) return null;
  return (
    <Section title="Revenue against expenses">
      <CardList>
        <AmountHeader titles={['Revenue', 'Expenses', 'Profit']} />
        {events.slice(0, visibleCount).map((event) => (
          <AmountRow
            key={event.id}
            label={event.name}
            detail={joinDetails(
              formatDate(event.date),
              event.status === 'cancelled' && 'Cancelled',
            )}
            currency={event.currency}
            amounts={[event.revenue, event.expenses, event.profit]}
            onPress={() => openRecord('events', event.id, { tab: 'expenses' })}
          />
        ))}
        {events.length > visibleCount && (
          <Button
            label="Show more events"
            variant="text"
            onPress={() => setVisibleCount(visibleCount * 3)}
          />
        )}
        {totals.map(({ currency, revenue, expenses, profit }) => (
          <AmountRow
            key={currency}
            label={`Total in ${currency}`}
            currency={currency}
            amounts={[revenue, expenses, profit]}
          />
        ))}
      </CardList>
    </Section>
  );
}

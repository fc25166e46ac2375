import { groupBy, sumBy } from '@crm/domain/collections';
import { listCashByMonth } from '@crm/domain/queries/cash-by-month';
import type { ReportFilter } from '@crm/domain/queries/report';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { CardList } from '../../ui/card.tsx';
import { formatDateParts } from '../../ui/date-format.ts';
import { EmptyNote } from '../../ui/empty-state.tsx';
import { Section } from '../../ui/section.tsx';
import { Column } from '../../ui/stack.tsx';
import { AmountHeader, AmountRow } from './amount-table.tsx';

const AMOUNT_NAMES = ['received', 'paid', 'net'] as const;

export function CashTable({ filter }: { filter: ReportFilter }): ReactNode {
  const rows = useLiveQuery(listCashByMonth, filter);
  if (!rows) return null;
  return (
    <Section title="Cash by month">
      {rows.length === 0 && <EmptyNote message="No money came in or went out in this period." />}
      <Column gap={8}>
        {[...groupBy(rows, (row) => row.currency)].map(([currency, months]) => (
          <CardList key={currency}>
            <AmountHeader titles={['Received', 'Paid out', 'Net']} />
            {months.map((row) => (
              <AmountRow
                key={row.month}
                label={formatDateParts(`${row.month}-01`, { month: 'long', year: 'numeric' })}
                currency={currency}
                amounts={AMOUNT_NAMES.map((name) => row[name])}
              />
            ))}
            <AmountRow
              label={`Total in ${currency}`}
              currency={currency}
              amounts={AMOUNT_NAMES.map((name) => sumBy(months, (row) => row[name]))}
            />
          </CardList>
        ))}
      </Column>
    </Section>
  );
}

import { formatMoney } from '@crm/domain/format/money';
import { findEventProfit } from '@crm/domain/queries/event-profit';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { StatRow, StatTile } from '../../ui/stat-tile.tsx';
import type { EventTabProps } from './event-tab.ts';

export function ProfitTiles({ event }: EventTabProps): ReactNode {
  const {
    revenue = 0,
    expenses = 0,
    profit = 0,
  } = useLiveQuery(findEventProfit, event.id, event.timeZone) ?? {};
  return (
    <StatRow>
      <StatTile
        label={event.status === 'cancelled' ? 'Revenue (cancelled)' : 'Revenue'}
        value={formatMoney(revenue, event.currency)}
      />
      <StatTile label="Expenses" value={formatMoney(expenses, event.currency)} />
      <StatTile
        label="Profit"
        value={formatMoney(profit, event.currency)}
        tone={profit < 0 ? 'danger' : 'success'}
      />
    </StatRow>
  );
}

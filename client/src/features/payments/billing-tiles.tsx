import { formatMoney } from '@crm/domain/format/money';
import { findBillingSummary } from '@crm/domain/queries/billing-summary';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { StatRow, StatTile } from '../../ui/stat-tile.tsx';
import type { Tone } from '../../ui/theme.ts';
import type { EventTabProps } from '../events/event-tab.ts';

export function BillingTiles({ event }: EventTabProps): ReactNode {
  const summary = useLiveQuery(findBillingSummary, event.id);
  if (!summary) return null;
  const { invoiced, received, toCollect, profit, owedToVendors, expectedProfit, retained } =
    summary;
  const renderTile = (label: string, amount: number, tone?: Tone): ReactNode => (
    <StatTile
      label={label}
      value={formatMoney(amount, event.currency)}
      tone={amount < 0 ? 'danger' : tone}
    />
  );
  return (
    <StatRow>
      {renderTile('Invoiced', invoiced)}
      {renderTile('Received', received)}
      {toCollect < 0 && event.status !== 'cancelled'
        ? renderTile('Overpaid', -toCollect, 'warning')
        : renderTile('Still to collect', Math.max(0, toCollect))}
      {renderTile('Profit', profit, 'success')}
      {event.status === 'cancelled' ? (
        renderTile('Kept, without tax', retained)
      ) : (
        <>
          {renderTile('Owed to vendors', owedToVendors)}
          {renderTile('Expected profit', expectedProfit, 'success')}
        </>
      )}
    </StatRow>
  );
}

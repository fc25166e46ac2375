import { formatMoney } from '@crm/domain/format/money';
import { type ReportFilter, selectEventsInRange } from '@crm/domain/queries/report';
import { listRetainedAmounts } from '@crm/domain/queries/retained-amounts';
import { type Money, sumMoneyByCurrency } from '@crm/domain/rules/money';
import type { Reader } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { StatTile } from '../../ui/stat-tile.tsx';

async function sumRetainedAmounts(db: Reader, filter: ReportFilter): Promise<Money[]> {
  return sumMoneyByCurrency(await listRetainedAmounts(db, selectEventsInRange(db, filter)));
}

export function RetainedTile({ filter }: { filter: ReportFilter }): ReactNode {
  const totals = useLiveQuery(sumRetainedAmounts, filter);
  if (!totals?.length) return null;
  return (
    <StatTile
      label="Kept from cancelled events, without tax"
      value={totals.map(({ amount, currency }) => formatMoney(amount, currency))}
    />
  );
}

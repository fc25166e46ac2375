import { OPEN_LEAD_STAGES } from '@crm/domain/entities/lead';
import { formatCount } from '@crm/domain/format/count';
import { formatCompactMoney } from '@crm/domain/format/money';
import { sumReceivables } from '@crm/domain/queries/receivables';
import type { Money } from '@crm/domain/rules/money';
import { resolveReportOwnerId } from '@crm/domain/rules/permissions';
import { type Reader, sumColumn } from '@crm/domain/sql/reader';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery, useRetainedQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { useNow } from '../../ui/clock.ts';
import { StatRow, StatTile } from '../../ui/stat-tile.tsx';
import { countTasks } from '../tasks/task-queries.ts';

export function openDueTasks(): void {
  router.navigate('/tasks?tab=due');
}

function sumOpenLeads(db: Reader): Promise<Money[]> {
  return db
    .selectFrom('leads')
    .select((eb) => ['currency', sumColumn(eb.ref('value')).as('amount')])
    .where('stage', 'in', OPEN_LEAD_STAGES)
    .where('value', '>', 0)
    .groupBy('currency')
    .execute();
}

function TotalsTile({
  label,
  totals,
  path,
}: {
  label: string;
  totals: Money[] | undefined;
  path: string;
}): ReactNode {
  const { workspace } = useViewer();
  const shownTotals = totals?.length === 0 ? [{ amount: 0, currency: workspace.currency }] : totals;
  return (
    <StatTile
      label={label}
      value={
        shownTotals?.map(({ amount, currency }) => formatCompactMoney(amount, currency)) ?? '–'
      }
      onPress={() => router.navigate(path)}
    />
  );
}

function OverdueTile(): ReactNode {
  // The query's key changes every minute; the previous count stays visible meanwhile.
  const taskCount = useRetainedQuery(countTasks, { status: 'open', dueBefore: useNow() });
  return (
    <StatTile
      label="Overdue"
      value={taskCount === undefined ? '–' : formatCount(taskCount, 'task')}
      tone={taskCount ? 'danger' : undefined}
      onPress={openDueTasks}
    />
  );
}

export function DashboardTiles(): ReactNode {
  const pipeline = useLiveQuery(sumOpenLeads);
  const receivables = useLiveQuery(sumReceivables, resolveReportOwnerId(useViewer().member, null));
  return (
    <StatRow>
      <TotalsTile label="Pipeline" totals={pipeline} path="/leads" />
      <TotalsTile label="To collect" totals={receivables} path="/balances" />
      <OverdueTile />
    </StatRow>
  );
}

import { formatNumber, formatPercent } from '@crm/domain/format/count';
import { countGuests } from '@crm/domain/queries/head-counts';
import { type Reader, sumColumn } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { Toolbar } from '../../ui/screen/screen.tsx';
import { StatRow, StatTile } from '../../ui/stat-tile.tsx';
import { countChecklistItems } from '../checklist/checklist-queries.ts';
import { checklistTab } from '../checklist/checklist-tab.tsx';
import { guestsTab } from '../guests/guests-tab.tsx';
import { serviceLinesTab } from '../service-lines/service-lines-tab.tsx';
import type { EventTabProps } from './event-tab.ts';

async function sumServiceLines(db: Reader, eventId: string): Promise<number> {
  const { serviceTotal } = await db
    .selectFrom('event-services')
    .select((eb) => sumColumn(eb.ref('total')).as('serviceTotal'))
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow();
  return serviceTotal ?? 0;
}

function getFractionProps(count = 0, totalCount = 0): { value: string; progress: number } {
  if (totalCount === 0) return { value: '—', progress: 0 };
  return {
    value: `${formatNumber(count)}/${formatNumber(totalCount)}`,
    progress: count / totalCount,
  };
}

export function ProgressTiles({
  event,
  onSelectTab,
}: EventTabProps & { onSelectTab: (key: string) => void }): ReactNode {
  const itemCounts = useLiveQuery(countChecklistItems, event.id);
  const guestCounts = useLiveQuery(countGuests, event.id);
  const serviceTotal = useLiveQuery(sumServiceLines, event.id) ?? 0;
  const budgetRatio = event.budget > 0 ? serviceTotal / event.budget : null;
  const isOverBudget = budgetRatio !== null && budgetRatio > 1;

  return (
    <Toolbar>
      <StatRow>
        <StatTile
          label="Checklist"
          {...getFractionProps(itemCounts?.done, itemCounts?.all)}
          onPress={() => onSelectTab(checklistTab.key)}
        />
        <StatTile
          label="Coming"
          {...getFractionProps(guestCounts?.yes, guestCounts?.all)}
          onPress={() => onSelectTab(guestsTab.key)}
        />
        <StatTile
          label="Budget used"
          value={formatPercent(budgetRatio)}
          progress={budgetRatio ?? 0}
          tone={isOverBudget ? 'danger' : undefined}
          onPress={() => onSelectTab(serviceLinesTab.key)}
        />
      </StatRow>
    </Toolbar>
  );
}

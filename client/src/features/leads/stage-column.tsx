import { sumBy } from '@crm/domain/collections';
import type { LeadStage } from '@crm/domain/entities/lead';
import { formatNumber } from '@crm/domain/format/count';
import { LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import { formatTotals } from '@crm/domain/format/money';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { usePendingUpdates } from '../../data/optimistic-updates.ts';
import { type PagedRows, usePagedQuery } from '../../data/use-live-query.ts';
import { DropZone } from '../../ui/drag-and-drop';
import { FAB_CLEARANCE } from '../../ui/layout.ts';
import { FLASH_LIST_OPTIONS } from '../../ui/list/record-list.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { runAction } from '../../ui/toast.tsx';
import { StageBadge } from './lead-badges.tsx';
import { LeadCard } from './lead-card.tsx';
import { moveLead } from './move-lead.tsx';
import {
  findLeadSummary,
  type LeadSummary,
  listStageLeads,
  type PipelineFilter,
  type StageTotal,
} from './pipeline-queries.ts';

interface StageColumnProps {
  stage: LeadStage;
  filter: PipelineFilter;
  /** One per currency. */
  totals: StageTotal[];
  width: number;
  /** The cards mount when this first becomes true. */
  isNearViewport: boolean;
}

/** Includes the moves that the server has not confirmed yet. */
function useStageLeads(stage: LeadStage, filter: PipelineFilter): PagedRows<LeadSummary> {
  const page = usePagedQuery(listStageLeads, { ...filter, stage });
  const movedLeads = usePendingUpdates<LeadSummary>('leads').map(({ row, values }) => ({
    ...row,
    ...values,
  }));
  if (!page.rows || movedLeads.length === 0) return page;
  const unmovedLeads = page.rows.filter(
    (lead) => !movedLeads.some((moved) => moved.id === lead.id),
  );
  return { ...page, rows: [...movedLeads.filter((lead) => lead.stage === stage), ...unmovedLeads] };
}

export function StageColumn({
  stage,
  filter,
  totals,
  width,
  isNearViewport,
}: StageColumnProps): ReactNode {
  const client = useClient();
  const { rows, loadMore } = useStageLeads(stage, filter);
  const [showsCards, setShowsCards] = useState(isNearViewport);
  if (isNearViewport && !showsCards) setShowsCards(true);

  async function moveDroppedLead(leadId: string): Promise<void> {
    const lead = await findLeadSummary(client.copy.db, leadId);
    const pendingValues = client.pendingUpdates.getState()[leadId]?.values;
    if (lead) await moveLead(client, { ...lead, ...pendingValues }, stage);
  }

  return (
    <View role="region" aria-label={`${LEAD_STAGE_LABELS[stage]} leads`} style={{ width }}>
      <Row gap={6} style={styles.header}>
        <StageBadge stage={stage} />
        <Text variant="secondary" isTabular>
          {formatNumber(sumBy(totals, (total) => total.leadCount))}
        </Text>
        <Text variant="secondary" isTabular style={styles.totals}>
          {formatTotals(totals)}
        </Text>
      </Row>
      <DropZone onDrop={(leadId) => runAction(() => moveDroppedLead(leadId))}>
        {showsCards && rows && (
          <FlashList
            {...FLASH_LIST_OPTIONS}
            data={rows}
            keyExtractor={(lead) => lead.id}
            renderItem={({ item }) => <LeadCard lead={item} />}
            ListEmptyComponent={
              <Text variant="secondary" style={styles.emptyNote}>
                No leads here
              </Text>
            }
            onEndReached={loadMore}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.cards}
          />
        )}
      </DropZone>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 44 },
  totals: { flex: 1, textAlign: 'right' },
  cards: { paddingBottom: FAB_CLEARANCE },
  emptyNote: { paddingVertical: 32, textAlign: 'center' },
});

import { groupBy, sumBy } from '@crm/domain/collections';
import { LEAD_STAGES, type LeadStage } from '@crm/domain/entities/lead';
import { formatNumber } from '@crm/domain/format/count';
import { LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useContentWidth, useGutter, useIsWide } from '../../ui/layout.ts';
import { TabStrip } from '../../ui/tab-strip.tsx';
import type { PipelineFilter, StageTotal } from './pipeline-queries.ts';
import { StageColumn } from './stage-column.tsx';

const COLUMN_GAP = 12;
const MIN_COLUMN_WIDTH = 150;
const MAX_PHONE_COLUMN_WIDTH = 320;
/** On a phone this much of the next column stays visible, to show that the board scrolls. */
const NEXT_COLUMN_PREVIEW_WIDTH = 56;

export function PipelineBoard({
  filter,
  totals,
}: {
  filter: PipelineFilter;
  totals: StageTotal[];
}): ReactNode {
  const isWide = useIsWide();
  const gutter = useGutter();
  const contentWidth = useContentWidth();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [visibleStage, setVisibleStage] = useState<LeadStage>('new');

  const columnWidth = isWide
    ? Math.max(MIN_COLUMN_WIDTH, (contentWidth + COLUMN_GAP) / LEAD_STAGES.length - COLUMN_GAP)
    : Math.min(MAX_PHONE_COLUMN_WIDTH, contentWidth - NEXT_COLUMN_PREVIEW_WIDTH);
  const columnStride = columnWidth + COLUMN_GAP;
  const visibleIndex = LEAD_STAGES.indexOf(visibleStage);
  const visibleColumnCount = Math.floor((contentWidth + gutter) / columnStride);
  const totalsByStage = groupBy(totals, (total) => total.stage);
  const tabs = LEAD_STAGES.map((stage) => {
    const leadCount = sumBy(totalsByStage.get(stage) ?? [], (total) => total.leadCount);
    return { value: stage, label: `${LEAD_STAGE_LABELS[stage]} ${formatNumber(leadCount)}` };
  });

  function scrollToStage(stage: LeadStage): void {
    setVisibleStage(stage);
    scrollRef.current?.scrollTo({ x: LEAD_STAGES.indexOf(stage) * columnStride, animated: false });
  }

  return (
    <>
      {!isWide && <TabStrip tabs={tabs} value={visibleStage} onChange={scrollToStage} />}
      <ScrollView
        ref={scrollRef}
        horizontal
        snapToInterval={isWide ? undefined : columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={isWide}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setVisibleStage(
            LEAD_STAGES[Math.round(nativeEvent.contentOffset.x / columnStride)] ?? visibleStage,
          )
        }
        contentContainerStyle={{
          gap: COLUMN_GAP,
          paddingLeft: gutter,
          // On a phone, the last column must be able to scroll to the left edge too.
          paddingRight: isWide ? gutter : gutter + contentWidth - columnWidth,
        }}
      >
        {LEAD_STAGES.map((stage, index) => (
          <StageColumn
            key={stage}
            stage={stage}
            filter={filter}
            totals={totalsByStage.get(stage) ?? []}
            width={columnWidth}
            isNearViewport={isWide || Math.abs(index - visibleIndex) <= visibleColumnCount}
          />
        ))}
      </ScrollView>
    </>
  );
}

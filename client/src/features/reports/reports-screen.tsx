import { LEAD_STAGES } from '@crm/domain/entities/lead';
import { formatPercent } from '@crm/domain/format/count';
import { LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import { formatCompactMoney } from '@crm/domain/format/money';
import { buildReport, type ReportFilter } from '@crm/domain/queries/report';
import { isCalendarDate } from '@crm/domain/rules/calendar-date';
import { resolveReportOwnerId } from '@crm/domain/rules/permissions';
import { type ReactNode, useState } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { useToday } from '../../ui/clock.ts';
import { Deferred } from '../../ui/deferred.tsx';
import { MemberFilter } from '../../ui/filter-button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ScrollBody, SecondaryScreen } from '../../ui/screen/screen.tsx';
import { SectionColumns } from '../../ui/section.tsx';
import { StatRow, StatTile } from '../../ui/stat-tile.tsx';
import { useReportExportAction } from '../exports/export-actions.ts';
import { BalanceSections } from '../payments/balance-sections.tsx';
import { CashTable } from './cash-table.tsx';
import { ConversionChart } from './conversion-chart.tsx';
import { CountChart } from './count-chart.tsx';
import { ProfitChart } from './profit-chart.tsx';
import { ProfitTable } from './profit-table.tsx';
import { getPeriodRange, RangePicker } from './range-picker.tsx';
import { RetainedTile } from './retained-tile.tsx';

function ReportContent({ filter }: { filter: ReportFilter }): ReactNode {
  const { workspace } = useViewer();
  const report = useLiveQuery(buildReport, filter);
  if (!report) return null;

  const totals =
    report.totals.length > 0
      ? report.totals
      : [{ currency: workspace.currency, revenue: 0, profit: 0 }];
  return (
    <>
      <StatRow>
        <StatTile
          label="Revenue"
          value={totals.map(({ revenue, currency }) => formatCompactMoney(revenue, currency))}
        />
        <StatTile
          label="Profit"
          value={totals.map(({ profit, currency }) => formatCompactMoney(profit, currency))}
          tone={totals.some(({ profit }) => profit < 0) ? 'danger' : 'success'}
        />
        <StatTile label="Conversion" value={formatPercent(report.conversionRate)} />
        <RetainedTile filter={filter} />
      </StatRow>
      <SectionColumns>
        <ProfitChart events={report.events} />
        <CountChart
          title="Leads per stage"
          counts={LEAD_STAGES.map((stage) => ({
            label: LEAD_STAGE_LABELS[stage],
            count: report.stages[stage],
          }))}
        />
      </SectionColumns>
      <Deferred>
        <ProfitTable report={report} />
        <CashTable filter={filter} />
        <BalanceSections ownerId={filter.ownerId} />
        <SectionColumns>
          <ConversionChart
            title="Conversion by source"
            conversions={report.conversionBySource.map((row) => ({
              ...row,
              label: row.source ?? 'No source',
            }))}
          />
          {filter.ownerId === null && (
            <ConversionChart
              title="Conversion by member"
              conversions={report.conversionByMember.map((row) => ({
                ...row,
                label: row.displayName,
              }))}
            />
          )}
          <CountChart
            title="Why leads were lost"
            counts={report.lostReasons.map(({ reason, count }) => ({ label: reason, count }))}
          />
        </SectionColumns>
      </Deferred>
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const { member, workspace } = useViewer();
  const today = useToday();
  const [range, setRange] = useState(() => getPeriodRange('year', today));
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const { from, to } = range;
  const isOwner = member.role === 'owner';
  const isValidRange = isCalendarDate(from) && isCalendarDate(to) && from <= to;
  const exportAction = useReportExportAction({ from, to, ownerId });

  return (
    <SecondaryScreen
      title="Reports"
      menuActions={[isValidRange && exportAction]}
      overline={isOwner ? undefined : 'Your leads and events'}
    >
      <ScrollBody>
        <RangePicker range={range} onChange={setRange}>
          {isOwner && <MemberFilter label="Member" value={ownerId} onChange={setOwnerId} />}
        </RangePicker>
        {isValidRange ? (
          <ReportContent
            filter={{
              from,
              to,
              timeZone: workspace.timeZone,
              ownerId: resolveReportOwnerId(member, ownerId),
            }}
          />
        ) : (
          <Notice
            tone="info"
            message="Choose a start date, and an end date that is not before it."
          />
        )}
      </ScrollBody>
    </SecondaryScreen>
  );
}

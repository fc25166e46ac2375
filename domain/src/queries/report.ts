import { groupBy, sumBy } from '../collections.ts';
import type { LeadStage } from '../entities/lead.ts';
import { addDays, type DateRange } from '../rules/calendar-date.ts';
import { toInstant } from '../rules/time-zone.ts';
import type { Reader } from '../sql/reader.ts';
import {
  buildConversionBreakdown,
  computeConversionRate,
  type ConversionBreakdown,
  type LeadSelection,
} from './conversion.ts';
import {
  type EventProfit,
  type EventSelection,
  listEventProfits,
  type ProfitTotals,
} from './event-profit.ts';

export interface ReportFilter extends DateRange {
  timeZone: string;
  /** Null covers the whole workspace. */
  ownerId: string | null;
}

export interface Report extends ConversionBreakdown {
  stages: Record<LeadStage, number>;
  conversionRate: number | null;
  events: EventProfit[];
  totals: ProfitTotals[];
}

/** `end` is exclusive. */
function toInstantRange({ from, to, timeZone }: ReportFilter): { start: string; end: string } {
  return {
    start: toInstant(from, '00:00', timeZone),
    end: toInstant(addDays(to, 1), '00:00', timeZone),
  };
}

function selectLeadsInRange(
  db: Reader,
  filter: ReportFilter,
  column: 'createdAt' | 'closedAt',
): LeadSelection {
  const { start, end } = toInstantRange(filter);
  const query = db.selectFrom('leads').where(column, '>=', start).where(column, '<', end);
  return filter.ownerId ? query.where('ownerId', '=', filter.ownerId) : query;
}

async function countLeadsByStage(
  db: Reader,
  filter: ReportFilter,
  column: 'createdAt' | 'closedAt',
): Promise<Record<LeadStage, number>> {
  const rows = await selectLeadsInRange(db, filter, column)
    .select((eb) => ['stage', eb.fn.countAll<number>().as('leadCount')])
    .groupBy('stage')
    .execute();
  const counts = { new: 0, contacted: 0, qualified: 0, proposal: 0, won: 0, lost: 0 };
  for (const { stage, leadCount } of rows) counts[stage] = leadCount;
  return counts;
}

export function selectEventsInRange(db: Reader, filter: ReportFilter): EventSelection {
  const { start, end } = toInstantRange(filter);
  const query = db
    .selectFrom('events')
    .where((eb) =>
      eb.or([
        eb.between('events.firstDay', filter.from, filter.to),
        eb('events.firstDay', 'is', null)
          .and('events.createdAt', '>=', start)
          .and('events.createdAt', '<', end),
      ]),
    );
  return filter.ownerId ? query.where('events.ownerId', '=', filter.ownerId) : query;
}

function sumByCurrency(events: readonly EventProfit[]): ProfitTotals[] {
  return [...groupBy(events, (event) => event.currency)]
    .map(([currency, group]) => ({
      currency,
      revenue: sumBy(group, (event) => event.revenue),
      expenses: sumBy(group, (event) => event.expenses),
      profit: sumBy(group, (event) => event.profit),
    }))
    .sort((left, right) => left.currency.localeCompare(right.currency));
}

export async function buildReport(db: Reader, filter: ReportFilter): Promise<Report> {
  const [stages, closedCounts, breakdown, events] = await Promise.all([
    countLeadsByStage(db, filter, 'createdAt'),
    countLeadsByStage(db, filter, 'closedAt'),
    buildConversionBreakdown(db, selectLeadsInRange(db, filter, 'closedAt')),
    listEventProfits(selectEventsInRange(db, filter), filter.timeZone),
  ]);
  return {
    stages,
    conversionRate: computeConversionRate(closedCounts),
    ...breakdown,
    events,
    totals: sumByCurrency(events),
  };
}

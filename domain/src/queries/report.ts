import type { ExpressionBuilder, ExpressionWrapper, SelectQueryBuilder, SqlBool } from 'kysely';
import { groupBy, sumBy } from '../collections.ts';
import type { EventStatus } from '../entities/event.ts';
import type { LeadStage } from '../entities/lead.ts';
import { addDays, type DateRange } from '../rules/calendar-date.ts';
import { getZonedDate, toInstant } from '../rules/time-zone.ts';
import type { EntityTables } from '../schema/registry.ts';
import { type Reader, sumColumn } from '../sql/reader.ts';

export interface ReportFilter extends DateRange {
  timeZone: string;
  /** Null covers the whole workspace. */
  ownerId: string | null;
}

export interface ProfitTotals {
  currency: string;
  revenue: number;
  expenses: number;
  profit: number;
}

export interface EventProfit extends ProfitTotals {
  id: string;
  name: string;
  status: EventStatus;
  /** The event's first day, or the date on which it was created. */
  date: string;
}

export interface Report {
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

export function selectLeadsInRange(
  db: Reader,
  filter: ReportFilter,
  column: 'createdAt' | 'closedAt',
): SelectQueryBuilder<EntityTables, 'leads', object> {
  const { start, end } = toInstantRange(filter);
  const query = db.selectFrom('leads').where(column, '>=', start).where(column, '<', end);
  return filter.ownerId ? query.where('ownerId', '=', filter.ownerId) : query;
}

export function computeConversionRate({ won, lost }: { won: number; lost: number }): number | null {
  return won + lost === 0 ? null : won / (won + lost);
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

function isEventInRange(
  eb: ExpressionBuilder<EntityTables, 'events'>,
  filter: ReportFilter,
): ExpressionWrapper<EntityTables, 'events', SqlBool> {
  const { start, end } = toInstantRange(filter);
  return eb.or([
    eb.between('firstDay', filter.from, filter.to),
    eb('firstDay', 'is', null).and('createdAt', '>=', start).and('createdAt', '<', end),
  ]);
}

async function listEventProfits(db: Reader, filter: ReportFilter): Promise<EventProfit[]> {
  let query = db
    .selectFrom('events')
    .select((eb) => [
      'id',
      'name',
      'status',
      'currency',
      'firstDay',
      'createdAt',
      eb
        .selectFrom('event-services as line')
        .select((line) => sumColumn(line.ref('line.total')).as('sum'))
        .whereRef('line.eventId', '=', 'events.id')
        .as('serviceTotal'),
      eb
        .selectFrom('expenses')
        .select((expense) => sumColumn(expense.ref('expenses.amount')).as('sum'))
        .whereRef('expenses.eventId', '=', 'events.id')
        .as('expenseTotal'),
    ])
    .where((eb) => isEventInRange(eb, filter));
  if (filter.ownerId) query = query.where('ownerId', '=', filter.ownerId);

  const events = (await query.execute()).map((row): EventProfit => {
    const { id, name, status, currency } = row;
    // A cancelled event earns nothing, but what was spent on it stays spent.
    const revenue = status === 'cancelled' ? 0 : (row.serviceTotal ?? 0);
    const expenses = row.expenseTotal ?? 0;
    const date = row.firstDay ?? getZonedDate(row.createdAt, filter.timeZone);
    return { id, name, status, currency, date, revenue, expenses, profit: revenue - expenses };
  });
  return events.sort((left, right) => (left.date + left.id < right.date + right.id ? -1 : 1));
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
  const [stages, closedCounts, events] = await Promise.all([
    countLeadsByStage(db, filter, 'createdAt'),
    countLeadsByStage(db, filter, 'closedAt'),
    listEventProfits(db, filter),
  ]);
  return {
    stages,
    conversionRate: computeConversionRate(closedCounts),
    events,
    totals: sumByCurrency(events),
  };
}

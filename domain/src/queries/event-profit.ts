import type { SelectQueryBuilder } from 'kysely';
import type { EventStatus } from '../entities/event.ts';
import { getZonedDate } from '../rules/time-zone.ts';
import type { EntityTables } from '../schema/registry.ts';
import { type Reader, sumColumn } from '../sql/reader.ts';

export type EventSelection = SelectQueryBuilder<EntityTables, 'events', object>;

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

/** Sorted by date. `timeZone` dates the events that have no days. */
export async function listEventProfits(
  selection: EventSelection,
  timeZone: string,
): Promise<EventProfit[]> {
  const rows = await selection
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
    .execute();

  const events = rows.map((row): EventProfit => {
    const { id, name, status, currency } = row;
    // A cancelled event has no revenue, but its expenses still count.
    const revenue = status === 'cancelled' ? 0 : (row.serviceTotal ?? 0);
    const expenses = row.expenseTotal ?? 0;
    const date = row.firstDay ?? getZonedDate(row.createdAt, timeZone);
    return { id, name, status, currency, date, revenue, expenses, profit: revenue - expenses };
  });
  return events.sort((left, right) => (left.date + left.id < right.date + right.id ? -1 : 1));
}

export async function findEventProfit(
  db: Reader,
  eventId: string,
  timeZone: string,
): Promise<EventProfit | null> {
  const [profit] = await listEventProfits(
    db.selectFrom('events').where('id', '=', eventId),
    timeZone,
  );
  return profit ?? null;
}

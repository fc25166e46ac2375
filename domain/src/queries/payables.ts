import { type Reader, sumColumn } from '../sql/reader.ts';

/** What one event still owes to one vendor, in the event's currency. */
export interface Payable {
  eventId: string;
  eventName: string;
  vendorId: string;
  vendorName: string;
  currency: string;
  /** The sum of the agreed costs. */
  cost: number;
  /** The sum of the event's expenses that name the vendor. */
  paid: number;
  owed: number;
  /** The earliest due date whose costs, with all earlier ones, exceed `paid`. */
  dueOn: string | null;
}

export interface PayableFilter {
  eventId?: string;
  vendorId?: string;
  ownerId?: string | null;
  /** Counts only the costs that are due on or before this date. */
  dueBy?: string;
}

/** Sorted by due date. A cancelled event's services and their costs are excluded. */
export function listPayables(
  db: Reader,
  { eventId, vendorId, ownerId, dueBy }: PayableFilter,
  limit?: number,
): Promise<Payable[]> {
  let lines = db.selectFrom('event-services as line').where('line.vendorCost', '>', 0);
  if (eventId) lines = lines.where('line.eventId', '=', eventId);
  if (vendorId) lines = lines.where('line.vendorId', '=', vendorId);
  if (dueBy) lines = lines.where('line.vendorDueOn', '<=', dueBy);
  const balances = lines.groupBy(['line.eventId', 'line.vendorId']).select((eb) => [
    'line.eventId',
    'line.vendorId',
    sumColumn(eb.ref('line.vendorCost')).as('cost'),
    eb
      .selectFrom('expenses')
      .select((expense) => sumColumn(expense.ref('expenses.amount')).as('sum'))
      .whereRef('expenses.eventId', '=', 'line.eventId')
      .whereRef('expenses.vendorId', '=', 'line.vendorId')
      .$asScalar()
      .$notNull()
      .as('paid'),
  ]);

  let query = db
    .selectFrom(balances.as('balance'))
    // Cross joins fix the join order. With inner joins, SQLite pairs every event with every vendor.
    .crossJoin('events')
    .crossJoin('vendors')
    .whereRef('events.id', '=', 'balance.eventId')
    .whereRef('vendors.id', '=', 'balance.vendorId')
    .select(['events.id as eventId', 'events.name as eventName', 'events.currency'])
    .select(['vendors.id as vendorId', 'vendors.name as vendorName', 'cost', 'paid'])
    .select((eb) => [
      eb('cost', '-', eb.ref('paid')).as('owed'),
      eb
        .selectFrom('event-services as due')
        .select((due) => due.fn.min('due.vendorDueOn').as('date'))
        .whereRef('due.eventId', '=', 'balance.eventId')
        .whereRef('due.vendorId', '=', 'balance.vendorId')
        .where('balance.paid', '<', (due) =>
          due
            .selectFrom('event-services as earlier')
            .select((earlier) => sumColumn(earlier.ref('earlier.vendorCost')).as('sum'))
            .whereRef('earlier.eventId', '=', 'due.eventId')
            .whereRef('earlier.vendorId', '=', 'due.vendorId')
            .whereRef('earlier.vendorDueOn', '<=', 'due.vendorDueOn'),
        )
        .as('dueOn'),
    ])
    .whereRef('cost', '>', 'paid')
    .where('events.status', '!=', 'cancelled')
    .orderBy('dueOn', (order) => order.asc().nullsLast())
    .orderBy('vendorName');
  if (ownerId) query = query.where('events.ownerId', '=', ownerId);
  return (limit === undefined ? query : query.limit(limit)).execute();
}

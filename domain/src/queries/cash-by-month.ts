import { sql } from 'kysely';
import { type Reader, sumColumn } from '../sql/reader.ts';
import { selectOwnedEvents } from './client-balances.ts';
import type { ReportFilter } from './report.ts';

export interface MonthlyCash {
  /** `YYYY-MM` */
  month: string;
  currency: string;
  /** Payments less refunds, tax included. */
  received: number;
  /** Expenses. */
  paid: number;
  net: number;
}

/** Counts money on the date it moved, whatever its event's date. Sorted by currency, then month. */
export async function listCashByMonth(
  db: Reader,
  { from, to, ownerId }: ReportFilter,
): Promise<MonthlyCash[]> {
  const events = selectOwnedEvents(db, ownerId).select('events.currency');
  const payments = events
    .innerJoin('payments', 'payments.eventId', 'events.id')
    .select((eb) => [
      sql<string>`substr(${eb.ref('receivedOn')}, 1, 7)`.as('month'),
      sumColumn(eb.ref('amount')).as('received'),
      eb.lit<number>(0).as('paid'),
    ])
    .where((eb) => eb.between('receivedOn', from, to))
    .groupBy(['events.currency', 'month']);
  const expenses = events
    .innerJoin('expenses', 'expenses.eventId', 'events.id')
    .select((eb) => [
      sql<string>`substr(${eb.ref('paidAt')}, 1, 7)`.as('month'),
      eb.lit<number>(0).as('received'),
      sumColumn(eb.ref('amount')).as('paid'),
    ])
    .where((eb) => eb.between('paidAt', from, to))
    .groupBy(['events.currency', 'month']);
  const rows = await db
    .selectFrom(payments.unionAll(expenses).as('cash'))
    .select((eb) => [
      'month',
      'currency',
      sumColumn(eb.ref('received')).as('received'),
      sumColumn(eb.ref('paid')).as('paid'),
    ])
    .groupBy(['currency', 'month'])
    .orderBy('currency')
    .orderBy('month')
    .execute();
  return rows.map((row) => ({ ...row, net: row.received - row.paid }));
}

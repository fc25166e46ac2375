import { sumBy } from '../collections.ts';
import type { Reader } from '../sql/reader.ts';
import { type ClientBalance, listClientBalances } from './client-balances.ts';
import { listEventProfits } from './event-profit.ts';
import { listPayables } from './payables.ts';
import { listRetainedAmounts } from './retained-amounts.ts';

export interface BillingSummary extends ClientBalance {
  profit: number;
  owedToVendors: number;
  /** The profit once the vendors are paid. */
  expectedProfit: number;
  /** The money kept, net of tax and refunds; 0 unless the event is cancelled. */
  retained: number;
}

export async function findBillingSummary(
  db: Reader,
  eventId: string,
): Promise<BillingSummary | null> {
  const selection = db.selectFrom('events').where('events.id', '=', eventId);
  const [[balance], [event], payables, [retained]] = await Promise.all([
    listClientBalances(selection),
    // The zone affects only the event's `date`, which is not used here.
    listEventProfits(selection, 'UTC'),
    listPayables(db, { eventId }),
    listRetainedAmounts(db, selection),
  ]);
  if (!balance || !event) return null;
  const owedToVendors = sumBy(payables, (payable) => payable.owed);
  return {
    ...balance,
    profit: event.profit,
    owedToVendors,
    expectedProfit: event.profit - owedToVendors,
    retained: retained?.amount ?? 0,
  };
}

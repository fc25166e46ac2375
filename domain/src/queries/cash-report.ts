import { getZonedDate } from '../rules/time-zone.ts';
import type { Reader } from '../sql/reader.ts';
import { listCashByMonth, type MonthlyCash } from './cash-by-month.ts';
import { listPayables, type Payable } from './payables.ts';
import { listReceivables, type Receivable } from './receivables.ts';
import { type ReportFilter, selectEventsInRange } from './report.ts';
import { listRetainedAmounts, type RetainedAmount } from './retained-amounts.ts';

export interface CashReport {
  months: MonthlyCash[];
  retained: RetainedAmount[];
  receivables: Receivable[];
  payables: Payable[];
}

/** `receivables` and `payables` are as of `now`, whatever the filter's range. */
export async function buildCashReport(
  db: Reader,
  filter: ReportFilter,
  now: Date,
): Promise<CashReport> {
  const { ownerId, timeZone } = filter;
  const [months, retained, receivables, payables] = await Promise.all([
    listCashByMonth(db, filter),
    listRetainedAmounts(db, selectEventsInRange(db, filter)),
    listReceivables(db, { ownerId, today: getZonedDate(now.toISOString(), timeZone) }),
    listPayables(db, { ownerId }),
  ]);
  return { months, retained, receivables, payables };
}

// In both functions, `today` is the calendar date in the workspace's zone.
import type { QuoteStatus } from '../entities/quote.ts';
import type { RecordOf } from '../schema/registry.ts';

export type QuoteState = QuoteStatus | 'expired';
export type InvoiceState = 'draft' | 'due' | 'part_paid' | 'paid' | 'overdue' | 'void';
export type DocumentState = QuoteState | InvoiceState;

export function getQuoteState(
  { status, validUntil }: Pick<RecordOf<'quotes'>, 'status' | 'validUntil'>,
  today: string,
): QuoteState {
  return status === 'issued' && validUntil !== null && validUntil < today ? 'expired' : status;
}

/** `paidAmount` is net of refunds. A part-paid invoice past its due date is overdue. */
export function getInvoiceState(
  { status, total, dueOn }: Pick<RecordOf<'invoices'>, 'status' | 'total' | 'dueOn'>,
  paidAmount: number,
  today: string,
): InvoiceState {
  if (status !== 'issued') return status;
  if (paidAmount >= total) return 'paid';
  if (dueOn < today) return 'overdue';
  return paidAmount > 0 ? 'part_paid' : 'due';
}

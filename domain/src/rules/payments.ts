import type { RecordOf } from '../schema/registry.ts';

/** Returns why `payment` cannot name `invoice`, or null when it can. */
export function findPaymentInvoiceError(
  payment: Pick<RecordOf<'payments'>, 'eventId' | 'amount'>,
  invoice: Pick<RecordOf<'invoices'>, 'eventId' | 'status'>,
): string | null {
  if (invoice.eventId !== payment.eventId) return 'Choose an invoice of this event.';
  if (invoice.status === 'draft') return 'Issue this invoice before recording a payment for it.';
  if (invoice.status === 'void' && payment.amount > 0) {
    return 'This invoice is void. Choose another one, or none.';
  }
  return null;
}

import { ApiError, createFieldError } from '@crm/domain/api/errors';
import { listDistinct } from '@crm/domain/collections';
import { findPaymentInvoiceError } from '@crm/domain/rules/payments';
import type { RecordOf } from '@crm/domain/schema/registry';
import { queryInChunks, sumColumn } from '@crm/domain/sql/reader';
import { type Change, hasChanged, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

/** Only a changed `invoiceId` is checked, so a payment stays editable after its invoice is voided. */
async function assertInvoicesPayable(
  transaction: Transaction,
  changes: Change<'payments'>[],
): Promise<void> {
  const payments = listCurrentRecords(changes.filter((change) => hasChanged(change, 'invoiceId')));
  const invoiceById = await transaction.findRecords(
    'invoices',
    payments.map((payment) => payment.invoiceId),
  );
  for (const payment of payments) {
    const invoice = invoiceById.get(payment.invoiceId ?? '');
    const message = invoice && findPaymentInvoiceError(payment, invoice);
    if (message) throw createFieldError('invalid', 'invoiceId', message);
  }
}

/** Names the event or invoice of `payments` whose refunds now exceed what it received, if any. */
async function findOverRefundedSubject(
  { db }: Transaction,
  payments: readonly RecordOf<'payments'>[],
): Promise<'event' | 'invoice' | null> {
  for (const subject of ['event', 'invoice'] as const) {
    const column = `${subject}Id` as const;
    const ids = listDistinct(payments.map((payment) => payment[column]));
    const rows = await queryInChunks(ids, (chunk) =>
      db
        .selectFrom('payments')
        .select(column)
        .where(column, 'in', chunk)
        .groupBy(column)
        .having((eb) => sumColumn(eb.ref('amount')), '<', 0)
        .execute(),
    );
    if (rows.length > 0) return subject;
  }
  return null;
}

export async function assertPaymentsValid(
  transaction: Transaction,
  changes: Change<'payments'>[],
): Promise<void> {
  await assertInvoicesPayable(transaction, changes);
  // `previous` names the invoice that a payment was moved away from.
  const payments = changes.flatMap(({ previous, current }) => [previous ?? current, current]);
  const subject = await findOverRefundedSubject(transaction, payments);
  if (subject === null) return;
  const message = `Refunds cannot be more than what was received for their ${subject}.`;
  throw createFieldError('conflict', 'amount', message);
}

export async function assertNoRefundOrphaned(
  transaction: Transaction,
  deletedPayments: RecordOf<'payments'>[],
): Promise<void> {
  if ((await findOverRefundedSubject(transaction, deletedPayments)) === null) return;
  throw new ApiError('conflict', 'Money from this payment was refunded. Delete the refund first.');
}

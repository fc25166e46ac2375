import { createFieldError } from '@crm/domain/api/errors';
import { listDistinct } from '@crm/domain/collections';
import { findPaymentInvoiceError } from '@crm/domain/rules/payments';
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

async function assertRefundsCovered(
  { db }: Transaction,
  changes: Change<'payments'>[],
  column: 'eventId' | 'invoiceId',
): Promise<void> {
  const reductions = changes.filter(
    ({ previous, current }) => current.amount < Math.max(0, previous?.amount ?? 0),
  );
  const ids = listDistinct(reductions.map(({ current }) => current[column]));
  const overdrawn = await queryInChunks(ids, (chunk) =>
    db
      .selectFrom('payments')
      .select(column)
      .where(column, 'in', chunk)
      .groupBy(column)
      .having((eb) => sumColumn(eb.ref('amount')), '<', 0)
      .execute(),
  );
  if (overdrawn.length === 0) return;
  const subject = column === 'eventId' ? 'event' : 'invoice';
  throw createFieldError(
    'conflict',
    'amount',
    `Refunds cannot be more than what was received for this ${subject}.`,
  );
}

export async function assertPaymentsValid(
  transaction: Transaction,
  changes: Change<'payments'>[],
): Promise<void> {
  await assertInvoicesPayable(transaction, changes);
  await assertRefundsCovered(transaction, changes, 'eventId');
  await assertRefundsCovered(transaction, changes, 'invoiceId');
}

import { joinDetails } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { AmountText } from '../../ui/amount-text.tsx';
import { formatDate } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { openEditForm, openNewForm } from '../../ui/navigation.ts';
import { ReceiptStatus } from '../expenses/receipt-status.tsx';

type PaymentFilter = { eventId: string; invoiceId?: string };

type Payment = RecordOf<'payments'> & { invoiceNumber: string | null; receiptCount: number | null };

function listPayments(
  db: Reader,
  { eventId, invoiceId }: PaymentFilter,
  limit: number,
): Promise<Payment[]> {
  return db
    .selectFrom('payments')
    .leftJoin('invoices', 'invoices.id', 'payments.invoiceId')
    .selectAll('payments')
    .select((eb) => [
      'invoices.number as invoiceNumber',
      eb
        .selectFrom('attachments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('attachments.parentId', '=', 'payments.id')
        .as('receiptCount'),
    ])
    .where(invoiceId ? 'payments.invoiceId' : 'payments.eventId', '=', invoiceId ?? eventId)
    .orderBy('payments.receivedOn', 'desc')
    .orderBy('payments.createdAt', 'desc')
    .limit(limit)
    .execute();
}

/** The payments of an event or, with `invoiceId`, of one of its invoices. */
export function PaymentsSection({
  currency,
  ...filter
}: PaymentFilter & { currency: string }): ReactNode {
  return (
    <ListSection
      title="Payments"
      action={{
        label: 'Add',
        needsConnection: true,
        onPress: () => openNewForm('payments', filter),
      }}
      listRows={listPayments}
      filter={filter}
      renderRow={(payment) => (
        <ListRow
          title={payment.amount < 0 ? 'Refund' : 'Payment'}
          subtitle={joinDetails(
            formatDate(payment.receivedOn),
            payment.invoiceNumber,
            payment.note,
          )}
          trailing={
            <>
              <ReceiptStatus record={payment} />
              <AmountText amount={payment.amount} currency={currency} />
            </>
          }
          onPress={() => openEditForm('payments', payment.id)}
        />
      )}
      emptyMessage="Nothing received yet."
    />
  );
}

import { listEventInvoices } from '@crm/domain/queries/open-invoices';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { Button } from '../../ui/button.tsx';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { CreditNotice } from './credit-notice.tsx';
import { PaymentsSection } from './payments-section.tsx';

export function InvoicePayments({ invoice }: { invoice: RecordOf<'invoices'> }): ReactNode {
  const { id: invoiceId, eventId, currency } = invoice;
  const invoices = useLiveQuery(listEventInvoices, eventId, useWorkspaceToday());
  const eventInvoice = invoices?.find(({ id }) => id === invoiceId);
  if (!eventInvoice) return null;
  const { balance, paidAmount } = eventInvoice;
  return (
    <>
      <CreditNotice invoices={[eventInvoice]} />
      {balance > 0 && (
        <Button {...createAddAction('Record payment', 'payments', { eventId, invoiceId })} />
      )}
      {paidAmount !== 0 && (
        <PaymentsSection eventId={eventId} invoiceId={invoiceId} currency={currency} />
      )}
    </>
  );
}

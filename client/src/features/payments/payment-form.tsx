import { DOCUMENT_STATE_LABELS, formatDocumentTitle } from '@crm/domain/format/documents';
import { joinDetails } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import { findBillingSummary } from '@crm/domain/queries/billing-summary';
import { listEventInvoices } from '@crm/domain/queries/open-invoices';
import { findPaymentInvoiceError } from '@crm/domain/rules/payments';
import type { RecordOf } from '@crm/domain/schema/registry';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { ChoiceField, SegmentedField } from '../../ui/form/choice-field.tsx';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { MoneyField } from '../../ui/form/number-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useFormValue } from '../../ui/form/use-form.ts';
import { goBack } from '../../ui/navigation.ts';
import type { Option } from '../../ui/options.ts';
import { runAction } from '../../ui/toast.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { attachFiles } from '../attachments/attach-files.ts';
import { AttachmentsSection } from '../attachments/attachments-section.tsx';
import { StagedFilesSection, useStagedFiles } from '../attachments/staged-files.tsx';
import { EventChildLoader } from '../events/event-child-loader.tsx';
import { getSuggestedAmount, type PaymentFormOptions, usePaymentForm } from './use-payment-form.ts';

const KIND_OPTIONS = [
  { value: false, label: 'Payment' },
  { value: true, label: 'Refund' },
];

function listInvoiceOptions(
  { event, invoices }: PaymentFormOptions,
  selectedId: string | null,
  isRefund: boolean | null,
): Option<string | null>[] {
  const payment = { eventId: event.id, amount: isRefund ? -1 : 1 };
  const options = invoices
    .filter((invoice) => invoice.id === selectedId || !findPaymentInvoiceError(payment, invoice))
    .map((invoice) => ({
      value: invoice.id,
      label: formatDocumentTitle('invoices', invoice),
      description: joinDetails(
        DOCUMENT_STATE_LABELS[invoice.state],
        invoice.balance > 0 && `${formatMoney(invoice.balance, event.currency)} open`,
      ),
    }));
  return [...options, { value: null, label: 'No invoice' }];
}

function PaymentForm(props: PaymentFormOptions): ReactNode {
  // Saving changes the balances, which must not change the amount that a retry sends.
  const [options] = useState(props);
  const { event, payment } = options;
  const client = useClient();
  const backPath = `/events/${event.id}?tab=billing`;
  const form = usePaymentForm(options);
  const proof = useStagedFiles(form);
  const deleteAction = useDeleteAction({
    entityName: 'payments',
    record: payment,
    onDeleted: () => goBack(backPath),
  });
  const isRefund = useFormValue(form, 'isRefund');
  const invoiceId = useFormValue(form, 'invoiceId');
  const amount = useFormValue(form, 'amount') ?? 0;
  const excess =
    payment || isRefund ? 0 : amount - (getSuggestedAmount(options, invoiceId, false) ?? amount);

  function sendProofAndClose({ id }: RecordOf<'payments'>): void {
    runAction(() => attachFiles(client, { parentType: 'payment', parentId: id }, proof.files));
    goBack(backPath);
  }

  return (
    <FormScreen
      title={`${payment ? 'Edit' : 'Record'} ${isRefund ? 'refund' : 'payment'}`}
      overline={event.name}
      form={form}
      backPath={backPath}
      menuActions={[deleteAction]}
      onSaved={sendProofAndClose}
    >
      <SegmentedField form={form} name="isRefund" label="Kind" options={KIND_OPTIONS} />
      <ChoiceField
        form={form}
        name="invoiceId"
        label="Invoice"
        options={listInvoiceOptions(options, invoiceId, isRefund)}
      />
      <FieldRow>
        <MoneyField
          form={form}
          name="amount"
          label="Amount"
          currency={event.currency}
          hint={excess > 0 ? `${formatMoney(excess, event.currency)} more than is open` : undefined}
        />
        <DateField form={form} name="receivedOn" label={isRefund ? 'Refunded on' : 'Received on'} />
      </FieldRow>
      <TextField form={form} name="note" label="Note" placeholder="e.g. Bank transfer" />
      {payment ? (
        <AttachmentsSection title="Proof" parentType="payment" parentId={payment.id} />
      ) : (
        <StagedFilesSection title="Proof" eventId={event.id} {...proof} />
      )}
    </FormScreen>
  );
}

function PaymentFormLoader(props: Pick<PaymentFormOptions, 'event' | 'payment'>): ReactNode {
  const { invoiceId } = useLocalSearchParams<{ invoiceId?: string }>();
  // A new date at midnight would reload the query and unmount the form.
  const [today] = useState(useWorkspaceToday());
  const invoices = useLiveQuery(listEventInvoices, props.event.id, today);
  const summary = useLiveQuery(findBillingSummary, props.event.id);
  if (!invoices || !summary) return null;
  return (
    <PaymentForm
      {...props}
      invoices={invoices}
      toCollect={summary.toCollect}
      initialInvoiceId={invoiceId}
    />
  );
}

export function PaymentFormScreen(): ReactNode {
  return (
    <EventChildLoader entityName="payments">
      {(event, payment) => <PaymentFormLoader event={event} payment={payment} />}
    </EventChildLoader>
  );
}

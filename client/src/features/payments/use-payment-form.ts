import { payment as paymentEntity } from '@crm/domain/entities/payment';
import type { EventInvoice } from '@crm/domain/queries/open-invoices';
import type { Values } from '@crm/domain/schema/entity';
import { amountField, booleanField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { createRecord, updateRecord } from '../../data/writes.ts';
import { type Form, useForm, useFormValue } from '../../ui/form/use-form.ts';
import { useNewRecordId } from '../../ui/form/use-record-form.ts';
import { NO_STAGED_FILES } from '../attachments/staged-files.tsx';

// A phone's decimal keypad has no minus sign, so `isRefund` carries the sign.
const fields = { ...paymentEntity.fields, amount: amountField, isRefund: booleanField };

export type PaymentForm = Form<Values<typeof fields>, RecordOf<'payments'>>;

export interface PaymentFormOptions {
  event: RecordOf<'events'>;
  payment: RecordOf<'payments'> | null;
  invoices: EventInvoice[];
  /** What the client has still to pay for the whole event. */
  toCollect: number;
  /** Defaults to the earliest open invoice. */
  initialInvoiceId: string | undefined;
}

/** What is open on the invoice, or else on the event; for a refund, what is overpaid. */
export function getSuggestedAmount(
  { invoices, toCollect }: PaymentFormOptions,
  invoiceId: string | null,
  isRefund: boolean | null,
): number | null {
  const invoice = invoices.find(({ id }) => id === invoiceId);
  const openAmount = invoice ? invoice.balance - invoice.credit : toCollect;
  const amount = isRefund ? -openAmount : openAmount;
  return amount > 0 ? amount : null;
}

/** The amount follows the chosen invoice until the user types another. */
function useAmountSuggestion(form: PaymentForm, options: PaymentFormOptions): void {
  const amount = useFormValue(form, 'amount');
  const suggestion = getSuggestedAmount(
    options,
    useFormValue(form, 'invoiceId'),
    useFormValue(form, 'isRefund'),
  );
  const previousSuggestionRef = useRef(suggestion);
  const applySuggestion = useEffectEvent(() => {
    if (!options.payment && amount === previousSuggestionRef.current)
      form.setValue('amount', suggestion);
    previousSuggestionRef.current = suggestion;
  });
  useEffect(() => applySuggestion(), [suggestion]);
}

/** `options` must not change while the form is open. */
export function usePaymentForm(options: PaymentFormOptions): PaymentForm {
  const { event, payment, invoices, initialInvoiceId } = options;
  const client = useClient();
  const id = useNewRecordId();
  const invoiceId =
    initialInvoiceId ?? invoices.find(({ balance, credit }) => balance > credit)?.id ?? null;
  const initialValues = payment
    ? { ...payment, amount: Math.abs(payment.amount), isRefund: payment.amount < 0 }
    : {
        eventId: event.id,
        invoiceId,
        amount: getSuggestedAmount(options, invoiceId, false),
        isRefund: false,
      };
  const form = useForm<typeof fields, RecordOf<'payments'>>({
    group: { ...paymentEntity, fields },
    initialValues: { ...initialValues, ...NO_STAGED_FILES },
    save({ isRefund, amount, ...otherValues }) {
      const values = { ...otherValues, amount: isRefund ? -amount : amount };
      return payment
        ? updateRecord(client, 'payments', payment, values)
        : createRecord(client, 'payments', { ...values, id });
    },
  });
  useAmountSuggestion(form, options);
  return form;
}

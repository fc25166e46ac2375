import type { ReactNode } from 'react';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { MoneyField } from '../../ui/form/number-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import type { RecordForm } from '../../ui/form/use-record-form.ts';
import { VendorField } from '../vendors/vendor-field.tsx';
import { OriginalAmountFields } from './original-amount-fields.tsx';

interface ExpenseFieldsProps {
  form: RecordForm<'expenses'>;
  eventCurrency: string;
  autoFocus: boolean;
}

export function ExpenseFields({ form, eventCurrency, autoFocus }: ExpenseFieldsProps): ReactNode {
  return (
    <>
      <TextField
        form={form}
        name="description"
        label="Description"
        placeholder="e.g. Venue deposit"
        autoFocus={autoFocus}
      />
      <FieldRow>
        <MoneyField form={form} name="amount" label="Amount" currency={eventCurrency} />
        <DateField form={form} name="paidAt" label="Paid on" />
      </FieldRow>
      <OriginalAmountFields form={form} eventCurrency={eventCurrency} />
      <VendorField form={form} name="vendorId" label="Vendor" />
    </>
  );
}

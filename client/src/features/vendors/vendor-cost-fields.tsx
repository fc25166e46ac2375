import type { ReactNode } from 'react';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { MoneyField } from '../../ui/form/number-field.tsx';
import { useFormValue } from '../../ui/form/use-form.ts';
import type { RecordForm } from '../../ui/form/use-record-form.ts';

export function VendorCostFields({
  form,
  currency,
}: {
  form: RecordForm<'event-services'>;
  currency: string;
}): ReactNode {
  if (useFormValue(form, 'vendorId') === null) return null;
  return (
    <>
      <MoneyField
        form={form}
        name="vendorCost"
        label="Agreed cost"
        hint="For the whole line. Clients never see it."
        currency={currency}
      />
      <DateField form={form} name="vendorDueOn" label="Cost due on" isClearable />
    </>
  );
}

import type { Discount } from '@crm/domain/entities/billing-document';
import { percentField } from '@crm/domain/entities/shared-fields';
import { amountField, defineEnum } from '@crm/domain/schema/field-types';
import type { ReactNode } from 'react';
import { openDialog } from '../../../ui/dialogs/dialog-host.tsx';
import { SegmentedField } from '../../../ui/form/choice-field.tsx';
import { FormDialog } from '../../../ui/form/form-dialog.tsx';
import { MoneyField, QuantityField } from '../../../ui/form/number-field.tsx';
import { useForm, useFormValue } from '../../../ui/form/use-form.ts';
import { toOptions } from '../../../ui/options.ts';

const KIND_OPTIONS = toOptions<Discount['kind']>({ percent: 'Percentage', amount: 'Fixed amount' });
const DISCOUNT_FIELDS = {
  kind: defineEnum(['percent', 'amount']),
  percent: percentField,
  amount: amountField,
};
const HINT = 'Taken off before tax. Leave it empty for no discount.';

interface DiscountDialogOptions {
  discount: Discount | null;
  currency: string;
}

function DiscountDialog({
  discount,
  currency,
  onClose,
}: DiscountDialogOptions & { onClose: (discount: Discount | null) => void }): ReactNode {
  const { kind, value } = discount ?? { kind: 'percent', value: 0 };
  const form = useForm({
    group: { fields: DISCOUNT_FIELDS },
    initialValues: { kind, percent: 0, amount: 0, [kind]: value },
    save: (values) => Promise.resolve({ kind: values.kind, value: values[values.kind] }),
  });
  const isPercent = useFormValue(form, 'kind') === 'percent';
  return (
    <FormDialog title="Discount" form={form} submitLabel="Done" onClose={onClose}>
      <SegmentedField form={form} name="kind" label="Kind of discount" options={KIND_OPTIONS} />
      {isPercent ? (
        <QuantityField
          form={form}
          name="percent"
          label="Percent off"
          hint={HINT}
          blankValue={0}
          autoFocus
        />
      ) : (
        <MoneyField
          form={form}
          name="amount"
          label="Amount off"
          hint={HINT}
          currency={currency}
          blankValue={0}
          autoFocus
        />
      )}
    </FormDialog>
  );
}

/** Resolves to null when cancelled. A value of 0 means no discount. */
export function openDiscountDialog(options: DiscountDialogOptions): Promise<Discount | null> {
  return openDialog((close) => <DiscountDialog {...options} onClose={close} />);
}

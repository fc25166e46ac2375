import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { ChoiceField } from './choice-field.tsx';
import type { FieldProps } from './field-frame.tsx';
import { FieldRow } from './field-row.tsx';
import { CURRENCY_OPTIONS } from './locale-options.ts';
import { MoneyField } from './number-field.tsx';
import { useFormValue } from './use-form.ts';

interface CurrencyAmountFieldsProps<V> extends FieldProps<V> {
  /** Disables the currency, and says why. */
  currencyLockReason?: string;
}

/** An optional amount beside the record's own `currency` field. */
export function CurrencyAmountFields<V extends { currency: string }>({
  currencyLockReason,
  ...props
}: CurrencyAmountFieldsProps<V>): ReactNode {
  const { workspace } = useViewer();
  const currency = useFormValue(props.form, 'currency') ?? workspace.currency;
  return (
    <FieldRow>
      <MoneyField {...props} currency={currency} blankValue={0} />
      <ChoiceField
        form={props.form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint={currencyLockReason}
        isDisabled={currencyLockReason !== undefined}
      />
    </FieldRow>
  );
}

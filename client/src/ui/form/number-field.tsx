import { formatNumber } from '@crm/domain/format/count';
import { formatExactMoney } from '@crm/domain/format/money';
import { getCurrencyDigits } from '@crm/domain/rules/currency';
import { type DecimalSeparator, formatDecimal, parseDecimal } from '@crm/domain/rules/decimal';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { TextInput } from '../text-input.tsx';
import { Text } from '../text.tsx';
import { FieldFrame, type FieldProps, useField } from './field-frame.tsx';

const DEVICE_DECIMAL_SEPARATOR: DecimalSeparator = formatNumber(1.5).includes(',') ? ',' : '.';

interface NumberFieldProps<V> extends FieldProps<V> {
  /** The value that a blank input stands for; null by default. */
  blankValue?: number;
  autoFocus?: boolean;
}

interface DecimalFieldProps<V> extends NumberFieldProps<V> {
  decimalCount: number;
  /** The stored value is the parsed integer divided by this. */
  divisor: number;
  prefix?: string;
  formatValue: (value: number) => string;
}

/** Keeps the typed text as it is, and stores the parsed number; unreadable text stores NaN. */
function DecimalField<V>(props: DecimalFieldProps<V>): ReactNode {
  const {
    form,
    name,
    label,
    hint,
    blankValue = null,
    autoFocus,
    decimalCount,
    divisor,
    prefix,
    formatValue,
  } = props;
  const { value, setValue, error, registerInput } = useField<number>(form, name);

  function toText(number: number | null): string {
    if (number === null || number === blankValue || Number.isNaN(number)) return '';
    const text = formatDecimal(
      Math.round(number * divisor),
      decimalCount,
      DEVICE_DECIMAL_SEPARATOR,
    );
    return divisor === 1 || Number.isInteger(number) ? text : text.replace(/0+$/, '');
  }

  function parseText(typedText: string): number | null {
    if (typedText.trim() === '') return blankValue;
    return (
      (parseDecimal(typedText, decimalCount, DEVICE_DECIMAL_SEPARATOR)?.scaledValue ?? NaN) /
      divisor
    );
  }

  const [text, setText] = useState(() => toText(value));
  const [previousValue, setPreviousValue] = useState(value);
  if (!Object.is(previousValue, value)) {
    setPreviousValue(value);
    // The form can set the value itself, for example from the catalog.
    if (!Object.is(parseText(text), value)) setText(toText(value));
  }

  function handleTextChange(nextText: string): void {
    setText(nextText);
    setValue(parseText(nextText));
  }

  // When the currency changes, the typed figure stays and its minor units are computed again.
  const parseAgain = useEffectEvent(() => {
    if (!Object.is(parseText(text), value)) setValue(parseText(text));
  });
  useEffect(() => parseAgain(), [decimalCount]);

  const hasOtherSeparator = /\D/.test(text.replace(DEVICE_DECIMAL_SEPARATOR, '').replace('-', ''));
  const mayBeGrouped = /\D\d{3}$/.test(text);
  const showsReading = (hasOtherSeparator || mayBeGrouped) && Number.isFinite(value);
  return (
    <FieldFrame
      label={label}
      hint={showsReading ? `Read as ${formatValue(value ?? 0)}` : hint}
      error={error}
    >
      <TextInput
        ref={registerInput}
        aria-label={label}
        value={text}
        placeholder={blankValue === null ? undefined : String(blankValue)}
        onChangeText={handleTextChange}
        onSubmitEditing={form.submit}
        inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
        autoComplete="off"
        autoFocus={autoFocus}
        maxLength={30}
        hasError={error !== undefined}
        leading={prefix && <Text tone="muted">{prefix}</Text>}
      />
    </FieldFrame>
  );
}

/** Reads major units and stores minor units. */
export function MoneyField<V>({
  currency,
  ...props
}: NumberFieldProps<V> & { currency: string }): ReactNode {
  return (
    <DecimalField
      {...props}
      decimalCount={getCurrencyDigits(currency)}
      divisor={1}
      prefix={currency}
      formatValue={(amount) => formatExactMoney(amount, currency)}
    />
  );
}

/** A number with up to three decimals. */
export function QuantityField<V>(props: NumberFieldProps<V>): ReactNode {
  return (
    <DecimalField
      {...props}
      decimalCount={3}
      divisor={1000}
      formatValue={(quantity) => quantity.toLocaleString(undefined, { useGrouping: false })}
    />
  );
}

export function IntegerField<V>(props: NumberFieldProps<V>): ReactNode {
  return <DecimalField {...props} decimalCount={0} divisor={1} formatValue={String} />;
}

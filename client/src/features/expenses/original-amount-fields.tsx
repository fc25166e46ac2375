import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { CURRENCY_OPTIONS } from '../../ui/form/locale-options.ts';
import { MoneyField } from '../../ui/form/number-field.tsx';
import { useFormValue } from '../../ui/form/use-form.ts';
import type { RecordForm } from '../../ui/form/use-record-form.ts';
import { Column, Row } from '../../ui/stack.tsx';

export function OriginalAmountFields({
  form,
  eventCurrency,
}: {
  form: RecordForm<'expenses'>;
  eventCurrency: string;
}): ReactNode {
  const currency = useFormValue(form, 'originalCurrency');
  const options = CURRENCY_OPTIONS.filter(({ value }) => value !== eventCurrency);

  async function chooseCurrency(): Promise<void> {
    const option = await chooseOption({ title: 'Paid in', options });
    if (option) form.setValue('originalCurrency', option.value);
  }

  function clearOriginalAmount(): void {
    form.setValue('originalAmount', null);
    form.setValue('originalCurrency', null);
  }

  if (currency === null) {
    return (
      <Row style={styles.buttonRow}>
        <Button label="Paid in another currency" variant="text" onPress={chooseCurrency} />
      </Row>
    );
  }
  return (
    <Column gap={0}>
      <FieldRow>
        <MoneyField form={form} name="originalAmount" label="Original amount" currency={currency} />
        <ChoiceField form={form} name="originalCurrency" label="Paid in" options={options} />
      </FieldRow>
      <Row style={styles.buttonRow}>
        <Button label="Remove original amount" variant="text" onPress={clearOriginalAmount} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligns a text button's label, not its touch target, with the fields.
  buttonRow: { marginLeft: -12 },
});

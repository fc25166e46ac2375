import { type DocumentLine, lineFields } from '@crm/domain/entities/billing-document';
import type { ReactNode } from 'react';
import { openDialog } from '../../../ui/dialogs/dialog-host.tsx';
import { FieldRow } from '../../../ui/form/field-row.tsx';
import { FormDialog } from '../../../ui/form/form-dialog.tsx';
import { MoneyField, QuantityField } from '../../../ui/form/number-field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { type Draft, useForm } from '../../../ui/form/use-form.ts';

interface LineDialogOptions {
  title: string;
  currency: string;
  initialValues: Draft<DocumentLine>;
}

function LineDialog({
  title,
  currency,
  initialValues,
  onClose,
}: LineDialogOptions & { onClose: (line: DocumentLine | null) => void }): ReactNode {
  const form = useForm({
    group: { fields: lineFields },
    initialValues,
    save: (line) => Promise.resolve(line),
  });
  return (
    <FormDialog title={title} form={form} submitLabel="Done" onClose={onClose}>
      <TextField
        form={form}
        name="description"
        label="Description"
        autoFocus={!initialValues.description}
      />
      <MoneyField form={form} name="price" label="Price per unit" currency={currency} />
      <FieldRow>
        <QuantityField form={form} name="qty" label="Quantity" />
        <QuantityField form={form} name="taxRate" label="Tax rate (%)" blankValue={0} />
      </FieldRow>
    </FormDialog>
  );
}

/** Resolves to null when cancelled. */
export function openLineDialog(options: LineDialogOptions): Promise<DocumentLine | null> {
  return openDialog((close) => <LineDialog {...options} onClose={close} />);
}

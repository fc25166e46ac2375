import type { ReactNode } from 'react';
import type { FieldProps } from '../../../ui/form/field-frame.tsx';
import { FormDialog } from '../../../ui/form/form-dialog.tsx';
import { createEntitySource, RecordField } from '../../../ui/form/record-field.tsx';
import type { CreationDialogProps } from '../../../ui/form/record-picker.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useRecordForm } from '../../../ui/form/use-record-form.ts';

function NewCompanyDialog({ searchText, onClose }: CreationDialogProps): ReactNode {
  const form = useRecordForm('companies', null, { name: searchText });
  return (
    <FormDialog title="New company" form={form} submitLabel="Add company" onClose={onClose}>
      <TextField form={form} name="name" label="Company name" kind="name" autoFocus />
    </FormDialog>
  );
}

const COMPANY_SOURCE = {
  ...createEntitySource('companies', (company) => ({ label: company.name })),
  creation: { label: 'New company', Dialog: NewCompanyDialog },
};

export function CompanyField<V>(props: FieldProps<V>): ReactNode {
  return <RecordField {...props} source={COMPANY_SOURCE} />;
}

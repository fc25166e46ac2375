import type { ReactNode } from 'react';
import type { FieldProps } from '../../ui/form/field-frame.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { createEntitySource, RecordField } from '../../ui/form/record-field.tsx';
import type { CreationDialogProps } from '../../ui/form/record-picker.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { VendorFields } from './vendor-form.tsx';

function NewVendorDialog({ searchText, onClose }: CreationDialogProps): ReactNode {
  const form = useRecordForm('vendors', null, { name: searchText });
  return (
    <FormDialog title="New vendor" form={form} submitLabel="Add vendor" onClose={onClose}>
      <VendorFields form={form} />
    </FormDialog>
  );
}

const VENDOR_SOURCE = {
  ...createEntitySource('vendors', (vendor) => ({
    label: vendor.name,
    description: vendor.category,
  })),
  creation: { label: 'New vendor', Dialog: NewVendorDialog },
};

export function VendorField<V>(props: FieldProps<V>): ReactNode {
  return <RecordField {...props} source={VENDOR_SOURCE} />;
}

import type { ReactNode } from 'react';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import {
  createEntitySource,
  RecordField,
  type RecordFieldProps,
} from '../../ui/form/record-field.tsx';
import type { CreationDialogProps } from '../../ui/form/record-picker.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { ServiceFields } from './service-form.tsx';

function NewServiceDialog({ searchText, onClose }: CreationDialogProps): ReactNode {
  const form = useRecordForm('services', null, { name: searchText });
  return (
    <FormDialog title="New service" form={form} submitLabel="Add to catalog" onClose={onClose}>
      <ServiceFields form={form} />
    </FormDialog>
  );
}

export const SERVICE_SOURCE = {
  ...createEntitySource('services', (service) => ({ label: service.name })),
  creation: { label: 'New service', Dialog: NewServiceDialog },
};

export function ServiceField<V>(props: Omit<RecordFieldProps<V, 'services'>, 'source'>): ReactNode {
  return <RecordField {...props} source={SERVICE_SOURCE} />;
}

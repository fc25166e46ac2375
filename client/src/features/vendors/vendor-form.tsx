import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SuggestedTextField } from '../../ui/form/suggested-text-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { type RecordForm, useRecordForm } from '../../ui/form/use-record-form.ts';
import { OwnerOnly } from '../../ui/screen/owner-only.tsx';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { listVendorCategories } from './vendor-queries.ts';

const COMMON_CATEGORIES = ['Catering', 'Venue', 'Flowers', 'Music', 'Photography', 'Lighting'];

export function VendorFields({
  form,
  autoFocus = true,
}: {
  form: RecordForm<'vendors'>;
  autoFocus?: boolean;
}): ReactNode {
  const usedCategories = useLiveQuery(listVendorCategories) ?? [];
  return (
    <>
      <TextField form={form} name="name" label="Name" kind="name" autoFocus={autoFocus} />
      <SuggestedTextField
        form={form}
        name="category"
        label="Category"
        suggestions={[...usedCategories, ...COMMON_CATEGORIES]}
      />
      <TextField form={form} name="phone" label="Phone" kind="phone" />
      <TextField form={form} name="email" label="E-mail" kind="email" />
    </>
  );
}

export function VendorForm({ vendor }: { vendor?: RecordOf<'vendors'> }): ReactNode {
  const form = useRecordForm('vendors', vendor);
  return (
    <OwnerOnly title="Vendors">
      <FormScreen
        title={vendor ? 'Edit vendor' : 'New vendor'}
        form={form}
        backPath={vendor ? `/vendors/${vendor.id}` : '/vendors'}
      >
        <VendorFields form={form} autoFocus={!vendor} />
      </FormScreen>
    </OwnerOnly>
  );
}

export function EditVendorScreen(): ReactNode {
  return (
    <RecordLoader entityName="vendors">{(vendor) => <VendorForm vendor={vendor} />}</RecordLoader>
  );
}

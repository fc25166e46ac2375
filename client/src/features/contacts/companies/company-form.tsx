import type { RecordOf } from '@crm/domain/schema/registry';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useRecordForm } from '../../../ui/form/use-record-form.ts';
import { RecordLoader } from '../../../ui/screen/record-loader.tsx';
import { BillingAddressFields } from '../../billing/billing-address.tsx';

export const COMPANY_LIST_PATH = '/contacts?segment=companies';

export function CompanyForm({ company }: { company?: RecordOf<'companies'> }): ReactNode {
  const form = useRecordForm('companies', company);
  return (
    <FormScreen
      title={company ? 'Edit company' : 'New company'}
      form={form}
      backPath={company ? `/companies/${company.id}` : COMPANY_LIST_PATH}
      onSaved={company ? undefined : ({ id }): void => router.replace(`/companies/${id}`)}
    >
      <TextField form={form} name="name" label="Company name" kind="name" autoFocus={!company} />
      <TextField form={form} name="phone" label="Phone" kind="phone" />
      <TextField form={form} name="email" label="E-mail" kind="email" />
      <BillingAddressFields form={form} />
      <TextField form={form} name="notes" label="Notes" kind="notes" />
    </FormScreen>
  );
}

export function EditCompanyScreen(): ReactNode {
  return (
    <RecordLoader entityName="companies">
      {(company) => <CompanyForm company={company} />}
    </RecordLoader>
  );
}

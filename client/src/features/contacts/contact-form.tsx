import type { RecordOf } from '@crm/domain/schema/registry';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { type RecordForm, useRecordForm } from '../../ui/form/use-record-form.ts';
import { openRecord } from '../../ui/navigation.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { BillingAddressFields } from '../billing/billing-address.tsx';
import { CompanyField } from './companies/company-field.tsx';
import { DuplicateWarning } from './duplicates/duplicate-warning.tsx';

interface ContactFieldsProps {
  form: RecordForm<'contacts'>;
  autoFocus: boolean;
}

export function ContactFields({ form, autoFocus }: ContactFieldsProps): ReactNode {
  return (
    <>
      <FieldRow>
        <TextField
          form={form}
          name="firstName"
          label="First name"
          kind="name"
          autoFocus={autoFocus}
        />
        <TextField form={form} name="lastName" label="Last name" kind="name" />
      </FieldRow>
      <TextField form={form} name="phone" label="Phone" kind="phone" />
      <TextField form={form} name="email" label="E-mail" kind="email" />
    </>
  );
}

export function ContactForm({ contact }: { contact?: RecordOf<'contacts'> }): ReactNode {
  const { companyId } = useLocalSearchParams<{ companyId?: string }>();
  const form = useRecordForm('contacts', contact, contact ? {} : { companyId });
  return (
    <FormScreen
      title={contact ? 'Edit contact' : 'New contact'}
      form={form}
      backPath={contact ? `/contacts/${contact.id}` : '/contacts'}
      onSaved={contact ? undefined : ({ id }): void => router.replace(`/contacts/${id}`)}
    >
      <ContactFields form={form} autoFocus={!contact} />
      <DuplicateWarning
        form={form}
        editedContactId={contact?.id}
        actionLabel="Open that contact"
        onSelect={({ id }) => openRecord('contacts', id)}
      />
      <CompanyField form={form} name="companyId" label="Company" />
      <BillingAddressFields form={form} />
    </FormScreen>
  );
}

export function EditContactScreen(): ReactNode {
  return (
    <RecordLoader entityName="contacts">
      {(contact) => <ContactForm contact={contact} />}
    </RecordLoader>
  );
}

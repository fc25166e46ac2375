import { formatContactName } from '@crm/domain/entities/contact';
import type { ReactNode } from 'react';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import {
  createEntitySource,
  RecordField,
  type RecordFieldProps,
} from '../../ui/form/record-field.tsx';
import type { CreationDialogProps } from '../../ui/form/record-picker.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { type RecordForm, useRecordForm } from '../../ui/form/use-record-form.ts';

export function ContactFields({ form }: { form: RecordForm<'contacts'> }): ReactNode {
  return (
    <>
      <FieldRow>
        <TextField form={form} name="firstName" label="First name" kind="name" autoFocus />
        <TextField form={form} name="lastName" label="Last name" kind="name" />
      </FieldRow>
      <TextField form={form} name="phone" label="Phone" kind="phone" />
      <TextField form={form} name="email" label="E-mail" kind="email" />
    </>
  );
}

function NewContactDialog({ searchText, onClose }: CreationDialogProps): ReactNode {
  const [firstName, ...otherNames] = searchText.split(/\s+/);
  const form = useRecordForm('contacts', null, { firstName, lastName: otherNames.join(' ') });
  return (
    <FormDialog title="New contact" form={form} submitLabel="Add contact" onClose={onClose}>
      <ContactFields form={form} />
    </FormDialog>
  );
}

const CONTACT_SOURCE = {
  ...createEntitySource('contacts', (contact) => ({
    label: formatContactName(contact),
    description: contact.email ?? contact.phone,
  })),
  creation: { label: 'New contact', Dialog: NewContactDialog },
};

export function ContactField<V>(props: Omit<RecordFieldProps<V, 'contacts'>, 'source'>): ReactNode {
  return <RecordField {...props} source={CONTACT_SOURCE} />;
}

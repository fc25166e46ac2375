import { formatContactName } from '@crm/domain/entities/contact';
import type { ReactNode } from 'react';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import {
  createEntitySource,
  RecordField,
  type RecordFieldProps,
} from '../../ui/form/record-field.tsx';
import type { CreationDialogProps } from '../../ui/form/record-picker.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { ContactFields } from './contact-form.tsx';
import { DuplicateWarning } from './duplicates/duplicate-warning.tsx';

function NewContactDialog({ searchText, onClose }: CreationDialogProps): ReactNode {
  const [firstName, ...otherNames] = searchText.split(/\s+/);
  const form = useRecordForm('contacts', null, { firstName, lastName: otherNames.join(' ') });
  return (
    <FormDialog title="New contact" form={form} submitLabel="Add contact" onClose={onClose}>
      <ContactFields form={form} autoFocus />
      <DuplicateWarning form={form} actionLabel="Use that contact" onSelect={onClose} />
    </FormDialog>
  );
}

export const CONTACT_SOURCE = {
  ...createEntitySource('contacts', (contact) => ({
    label: formatContactName(contact),
    description: contact.email ?? contact.phone,
  })),
  creation: { label: 'New contact', Dialog: NewContactDialog },
};

export function ContactField<V>(props: Omit<RecordFieldProps<V, 'contacts'>, 'source'>): ReactNode {
  return <RecordField {...props} source={CONTACT_SOURCE} />;
}

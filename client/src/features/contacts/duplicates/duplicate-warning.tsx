import { formatContactName } from '@crm/domain/entities/contact';
import { describeSharedAddresses } from '@crm/domain/rules/contact-merge';
import { parsePhone } from '@crm/domain/rules/phone';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../../data/use-live-query.ts';
import { useViewer } from '../../../data/viewer.ts';
import { useFormValue } from '../../../ui/form/use-form.ts';
import type { RecordForm } from '../../../ui/form/use-record-form.ts';
import { Notice } from '../../../ui/notice.tsx';
import { listContactsByAddress } from './duplicate-queries.ts';

const MAX_WARNING_COUNT = 2;

interface DuplicateWarningProps {
  form: RecordForm<'contacts'>;
  editedContactId?: string;
  actionLabel: string;
  onSelect: (existingContact: RecordOf<'contacts'>) => void;
}

/** It never blocks the save, because a couple or an office can share a phone number. */
export function DuplicateWarning({
  form,
  editedContactId,
  actionLabel,
  onSelect,
}: DuplicateWarningProps): ReactNode {
  const { region } = useViewer().workspace;
  const phone = parsePhone(useFormValue(form, 'phone') ?? '', region);
  const email = useFormValue(form, 'email')?.trim() ?? null;
  const filter = { phone, email, excludedId: editedContactId ?? null };
  const { rows: contacts = [] } = usePagedQuery(listContactsByAddress, filter, MAX_WARNING_COUNT);
  // The new contact reaches the copy before the form closes, and would match itself.
  if (form.isSaving || form.saved) return null;

  return contacts.map((contact) => {
    const description = describeSharedAddresses(contact, filter);
    const isDismissed =
      editedContactId !== undefined && contact.distinctContactIds?.includes(editedContactId);
    return (
      description !== '' &&
      !isDismissed && (
        <Notice
          key={contact.id}
          tone="warning"
          message={`${formatContactName(contact)} already has this ${description}.`}
          action={{ label: actionLabel, onPress: () => onSelect(contact) }}
        />
      )
    );
  });
}

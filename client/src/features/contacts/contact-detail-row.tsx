import { formatContactName } from '@crm/domain/entities/contact';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { ContactButtons } from './contact-buttons.tsx';

/** The contact of another record, with every way to reach them. */
export function ContactDetailRow({ contact }: { contact: RecordOf<'contacts'> }): ReactNode {
  const name = formatContactName(contact);
  return (
    <DetailRow
      label="Contact"
      value={name}
      onPress={() => openRecord('contacts', contact.id)}
      trailingControl={
        <ContactButtons
          name={name}
          addresses={contact}
          channels={['call', 'message', 'whatsApp', 'email']}
        />
      }
    />
  );
}

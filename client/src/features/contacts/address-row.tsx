import { formatPhone } from '@crm/domain/rules/phone';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { DetailRow } from '../../ui/list/list-row.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { ContactButtons } from './contact-buttons.tsx';

/** `name` is whose number it is, for the buttons' labels. */
export function PhoneRow({ name, phone }: { name: string; phone: string }): ReactNode {
  const { region } = useViewer().workspace;
  return (
    <DetailRow
      label="Phone"
      value={formatPhone(phone, region)}
      trailingControl={
        <ContactButtons
          name={name}
          addresses={{ phone }}
          channels={['call', 'message', 'whatsApp']}
        />
      }
    />
  );
}

export function EmailRow({ name, email }: { name: string; email: string }): ReactNode {
  return (
    <DetailRow
      label="E-mail"
      value={email}
      trailingControl={<ContactButtons name={name} addresses={{ email }} channels={['email']} />}
    />
  );
}

/** The Phone and E-mail columns of a table. */
export function useAddressColumns(): TableColumn<{ phone: string | null; email: string | null }>[] {
  const { region } = useViewer().workspace;
  return [
    { title: 'Phone', flex: 2, renderCell: ({ phone }) => phone && formatPhone(phone, region) },
    { title: 'E-mail', flex: 3, renderCell: ({ email }) => email },
  ];
}

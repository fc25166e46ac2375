import { formatPhone } from '@crm/domain/rules/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useViewer } from '../../data/viewer.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { ContactButtons } from './contact-buttons.tsx';

interface DirectoryRowProps {
  entityName: 'contacts' | 'companies' | 'vendors';
  record: { id: string; phone: string | null; email: string | null };
  name: string;
  /** Defaults to the phone number or the e-mail address. */
  subtitle?: string | null;
}

/** A list row for a person or a business, with buttons to call and to e-mail. */
export function DirectoryRow({ entityName, record, name, subtitle }: DirectoryRowProps): ReactNode {
  const { region } = useViewer().workspace;
  return (
    <ListRow
      title={name}
      subtitle={subtitle ?? (record.phone ? formatPhone(record.phone, region) : record.email)}
      leading={
        <View aria-hidden>
          <Avatar name={name} size={36} />
        </View>
      }
      trailingControl={
        <ContactButtons name={name} addresses={record} channels={['email', 'call']} />
      }
      onPress={() => openRecord(entityName, record.id)}
    />
  );
}

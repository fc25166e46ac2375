import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { CardList } from '../../ui/card.tsx';
import { Section } from '../../ui/section.tsx';
import { SettingsRow } from './settings-row.tsx';
import { SignOutRow } from './sign-out-row.tsx';

export function AccountSection(): ReactNode {
  const { member } = useViewer();
  return (
    <Section title="Account">
      <CardList>
        <SettingsRow
          title="Change e-mail"
          subtitle={member.email}
          icon={Mail}
          path="/settings/email"
        />
        <SettingsRow title="Change password" icon={KeyRound} path="/settings/password" />
        <SettingsRow title="Devices" icon={MonitorSmartphone} path="/settings/devices" />
        <SettingsRow
          title={member.role === 'owner' ? 'Delete workspace' : 'Delete account'}
          icon={Trash}
          path="/settings/delete"
        />
        <SignOutRow />
      </CardList>
    </Section>
  );
}

import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useClient, useIsOnline } from '../../data/client-context.tsx';
import { signOut } from '../../data/session.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { confirmDiscardingUnsentFiles } from '../attachments/confirm-unsent-files.ts';

function confirmOfflineSignOut(): Promise<boolean> {
  return confirmAction({
    title: 'Sign out while offline?',
    message:
      'Signing out erases your workspace from this device, and you need a connection to sign in again.',
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  });
}

export function SignOutRow(): ReactNode {
  const client = useClient();
  const isOnline = useIsOnline();

  async function confirmAndSignOut(): Promise<void> {
    const unsentCount = client.uploads.listUploads().length;
    if (unsentCount > 0 && !(await confirmDiscardingUnsentFiles(unsentCount))) return;
    if (!isOnline && !(await confirmOfflineSignOut())) return;
    await signOut(client);
  }

  return <ListRow title="Sign out" icon={LogOut} onPress={confirmAndSignOut} />;
}

import type { RecordOf } from '@crm/domain/schema/registry';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { deleteRecord, sendWrite } from '../../data/writes.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { type MenuAction, MenuButton } from '../../ui/menu-button.tsx';
import { useOpenDestination } from '../../ui/navigation.ts';
import { showToast } from '../../ui/toast.tsx';

interface MemberRowProps {
  member: RecordOf<'members'>;
  onRemoved: () => Promise<unknown>;
}

export function MemberRow({ member, onRemoved }: MemberRowProps): ReactNode {
  const client = useClient();
  const openDestination = useOpenDestination();
  const { id, displayName } = member;
  const isOwner = member.role === 'owner';

  async function transferOwnership(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Make ${displayName} the Owner?`,
      message:
        'You become a Member. Only the Owner manages members, vendors, services, inventory and workspace settings, and only they can hand ownership back.',
      confirmLabel: 'Hand over',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendWrite(client, { method: 'POST', path: `/v1/members/${id}/make-owner` });
    openDestination('/');
    showToast(`${displayName} is now the Owner.`);
  }

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once. Their open leads, events, tasks and appointments pass to you, and their name stays on what they did. The invite code is replaced. Quote, invoice, RSVP and enquiry links that they shared stop working, so send those again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord(client, 'members', id);
    showToast(`${displayName} was removed.`);
    await onRemoved();
  }

  const actions: MenuAction[] = [
    { label: 'Make Owner', icon: Crown, needsConnection: true, onPress: transferOwnership },
    {
      label: 'Remove from workspace',
      icon: UserMinus,
      isDestructive: true,
      needsConnection: true,
      onPress: removeMember,
    },
  ];

  return (
    <ListRow
      title={displayName}
      subtitle={member.email}
      leading={<Avatar name={displayName} size={36} />}
      trailing={isOwner && <Badge label="Owner" tone="primary" />}
      trailingControl={
        !isOwner && (
          <MenuButton title={displayName} label={`Manage ${displayName}`} actions={actions} />
        )
      }
    />
  );
}

import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useMemberName, useViewer } from '../../data/viewer.ts';
import { EmptyState } from '../empty-state.tsx';
import { Screen } from './screen.tsx';

/** Guards a screen that a Member can still reach, by its address or after a change of ownership. */
export function OwnerOnly({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { member, workspace } = useViewer();
  const ownerName = useMemberName(workspace.ownerId);
  if (member.role === 'owner') return children;
  return (
    <Screen title={title} backPath="/">
      <EmptyState
        icon={Lock}
        title="Only the Owner can open this"
        message={`Ask ${ownerName} if something here needs to change.`}
      />
    </Screen>
  );
}

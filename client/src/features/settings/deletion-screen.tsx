import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { useOpenDestination } from '../../ui/navigation.ts';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { DeletionCard } from './deletion-card.tsx';

/** A workspace cannot be left without an Owner, so the Owner's account goes only with it. */
export function DeletionScreen(): ReactNode {
  const { member, workspace } = useViewer();
  const openDestination = useOpenDestination();
  const isOwner = member.role === 'owner';

  return (
    <Screen title={isOwner ? 'Delete workspace' : 'Delete account'} backPath="/settings">
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        {isOwner ? (
          <>
            <Notice
              tone="info"
              message="To delete only your own account, first make another member the Owner."
              action={{ label: 'Open Members', onPress: () => openDestination('/members') }}
            />
            <DeletionCard
              target="workspace"
              consequences={`This deletes ${workspace.name} with all its leads, contacts, events, guests, files and shared links, and the account of every member, yours included.`}
            />
          </>
        ) : (
          <DeletionCard
            target="account"
            consequences={`You leave ${workspace.name}, and your e-mail address and password are erased. Your open work passes to the Owner, and your name stays on what you did.`}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

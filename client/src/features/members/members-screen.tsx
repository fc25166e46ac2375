import type { Invite } from '@crm/domain/api/accounts';
import { formatCount } from '@crm/domain/format/count';
import type { ReactNode } from 'react';
import { useServerQuery } from '../../data/use-server-query.ts';
import { useActiveMembers } from '../../data/viewer.ts';
import { CardList } from '../../ui/card.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { OwnerOnly } from '../../ui/screen/owner-only.tsx';
import { ScrollBody, SecondaryScreen } from '../../ui/screen/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { ServerContent } from '../../ui/server-content.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { InviteCard } from './invite-card.tsx';
import { MemberRow } from './member-row.tsx';

const TITLE = 'Members & invites';

function MembersAndInvites(): ReactNode {
  const members = useActiveMembers();
  const exportAction = useExportAction('members', async () => members);
  const inviteQuery = useServerQuery<Invite>('/v1/invite');
  return (
    <SecondaryScreen title={TITLE} menuActions={[exportAction]}>
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <ServerContent query={inviteQuery}>
          {(invite) => <InviteCard invite={invite} onReplaced={inviteQuery.reload} />}
        </ServerContent>
        <Section title={formatCount(members.length, 'member')}>
          <CardList>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} onRemoved={inviteQuery.reload} />
            ))}
          </CardList>
        </Section>
      </ScrollBody>
    </SecondaryScreen>
  );
}

export function MembersScreen(): ReactNode {
  return (
    <OwnerOnly title={TITLE}>
      <MembersAndInvites />
    </OwnerOnly>
  );
}

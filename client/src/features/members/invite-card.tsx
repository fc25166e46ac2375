import type { Invite } from '@crm/domain/api/accounts';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { sendWrite } from '../../data/writes.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatInstant } from '../../ui/date-format.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useTextSharing } from '../../ui/use-text-sharing.ts';
import { InviteByMailDialog } from './invite-by-mail-dialog.tsx';

interface InviteCardProps {
  invite: Invite;
  onReplaced: () => Promise<unknown>;
}

export function InviteCard({ invite, onReplaced }: InviteCardProps): ReactNode {
  const client = useClient();
  const { workspace } = useViewer();
  const { shareText, copyText } = useTextSharing();
  const today = useToday();
  const invitation = `Join ${workspace.name} on Event CRM with the invite code ${invite.inviteCode}: ${invite.url}`;

  async function replaceCode(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Replace the invite code?',
      message:
        'Invitations that you have already sent stop working. Your members are not affected.',
      confirmLabel: 'Replace',
    });
    if (!isConfirmed) return;
    await sendWrite(client, { method: 'POST', path: '/v1/invite' });
    await onReplaced();
  }

  return (
    <Card isPadded style={styles.card}>
      <Row gap={0}>
        <Fill>
          <Text variant="secondary">Invite code</Text>
          <Text variant="title" selectable style={styles.code}>
            {invite.inviteCode}
          </Text>
        </Fill>
        <IconButton label="Copy code" icon={Copy} onPress={() => copyText(invite.inviteCode)} />
        <IconButton label="Replace code" icon={RefreshCw} needsConnection onPress={replaceCode} />
      </Row>
      <Text variant="secondary">
        Anyone with this code can join and see everything in {workspace.name}. Expires:{' '}
        {formatInstant(invite.expiresAt, today)}.
      </Text>
      <Row style={styles.buttons}>
        <Button
          label="Share invite"
          icon={Share2}
          variant="primary"
          onPress={() => shareText(invitation)}
        />
        {invite.canSendByMail && (
          <Button
            label="Invite by e-mail"
            icon={Mail}
            needsConnection
            onPress={() =>
              openDialog((close) => <InviteByMailDialog onClose={() => close(null)} />)
            }
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  code: { letterSpacing: 3 },
  buttons: { flexWrap: 'wrap' },
});

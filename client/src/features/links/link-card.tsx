import { canWithdrawLink, type SharedLink } from '@crm/domain/api/links';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { sendWrite } from '../../data/writes.ts';
import { type Action, Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useTextSharing } from '../../ui/use-text-sharing.ts';
import { ensureLink, type LinkSelector, useSharedLinks } from './shared-links.ts';

interface LinkCardProps {
  subject: LinkSelector;
  /** Says who the link is for and what it shows. */
  description: string;
  /** Replaces Share as the first button. */
  createMainAction?: (url: string) => Action;
}

function LinkControls({
  link,
  createMainAction,
  onWithdrawn,
}: Pick<LinkCardProps, 'createMainAction'> & {
  link: SharedLink;
  onWithdrawn: () => Promise<unknown>;
}): ReactNode {
  const client = useClient();
  const { member } = useViewer();
  const { shareText, copyText } = useTextSharing();
  const mainAction = createMainAction?.(link.url) ?? {
    label: 'Share',
    icon: Share2,
    onPress: (): unknown => shareText(link.url),
  };

  async function withdrawLink(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Withdraw this link?',
      message: 'It stops working for everyone who has it. You can create a new one.',
      confirmLabel: 'Withdraw link',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendWrite(client, { method: 'DELETE', path: `/v1/links/${link.id}` });
    await onWithdrawn();
  }

  return (
    <Column gap={8}>
      <Text selectable numberOfLines={1} tone="primary">
        {link.url}
      </Text>
      <Row style={{ flexWrap: 'wrap' }}>
        <Button {...mainAction} />
        <Button label="Copy" icon={Copy} onPress={() => copyText(link.url)} />
        {canWithdrawLink(member, link) && (
          <Button label="Withdraw" variant="text" needsConnection onPress={withdrawLink} />
        )}
      </Row>
    </Column>
  );
}

/** Creates, shares and withdraws the links to one subject. */
export function LinkCard({ subject, description, createMainAction }: LinkCardProps): ReactNode {
  const client = useClient();
  const { vendorId = null } = subject;
  const { data, error, reload } = useSharedLinks(subject);
  const links = data?.items.filter((link) => link.vendorId === vendorId);

  return (
    <Card isPadded style={{ gap: 12 }}>
      <Text tone="muted">{description}</Text>
      {!links && error && <Text tone="danger">{error.message}</Text>}
      {links?.map((link) => (
        <LinkControls
          key={link.id}
          link={link}
          createMainAction={createMainAction}
          onWithdrawn={reload}
        />
      ))}
      {links?.length === 0 && (
        <Row>
          <Button
            label="Create link"
            icon={Link}
            needsConnection
            onPress={() => ensureLink(client, subject).then(reload)}
          />
        </Row>
      )}
    </Card>
  );
}

import { assertLogoFile, LOGO_REQUIREMENTS } from '@crm/domain/api/billing';
import { resolveMimeType } from '@crm/domain/rules/attachment-files';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { sendAttachment } from '../../../data/attachments/send-attachment.ts';
import { useClient, useIsOnline } from '../../../data/client-context.tsx';
import type { Client } from '../../../data/client.ts';
import type { LocalFile } from '../../../data/ports/files.ts';
import { useRecord } from '../../../data/record-queries.ts';
import { useViewer } from '../../../data/viewer.ts';
import { createRecordId, deleteRecord, sendWrite } from '../../../data/writes.ts';
import { IconButton } from '../../../ui/button.tsx';
import { confirmAction } from '../../../ui/dialogs/confirm-action.tsx';
import { ListRow } from '../../../ui/list/list-row.tsx';
import { pickFiles } from '../../attachments/attach-files.ts';
import { AttachmentThumbnail } from '../../attachments/thumbnail.tsx';

async function uploadLogo(
  client: Client,
  workspaceId: string,
  { content, ...pickedFile }: LocalFile,
): Promise<void> {
  const file = { ...pickedFile, mimeType: resolveMimeType(pickedFile) };
  assertLogoFile(file);
  const id = createRecordId(client);
  await sendAttachment(
    client,
    { ...file, id, parentType: 'workspace', parentId: workspaceId },
    content,
    {},
  );
  await sendWrite(client, {
    method: 'PUT',
    path: '/v1/workspace/logo',
    body: { attachmentId: id },
  });
}

async function removeLogo(client: Client, logoId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Remove the logo?',
    message: 'Your pages and PDFs will show only your name.',
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (isConfirmed) await deleteRecord(client, 'attachments', logoId);
}

export function LogoRow(): ReactNode {
  const client = useClient();
  const isOnline = useIsOnline();
  const { workspace } = useViewer();
  const logo = useRecord('attachments', workspace.logoId);
  const [isUploading, setIsUploading] = useState(false);

  async function chooseLogo(): Promise<void> {
    const [file] = await pickFiles(client.ports.files);
    if (!file) return;
    setIsUploading(true);
    await uploadLogo(client, workspace.id, file).finally(() => setIsUploading(false));
  }

  return (
    <ListRow
      title={logo ? 'Change logo' : 'Add logo'}
      subtitle={isUploading ? 'Uploading…' : (logo?.fileName ?? LOGO_REQUIREMENTS)}
      icon={logo ? undefined : ImageIcon}
      leading={logo && <AttachmentThumbnail attachment={logo} />}
      onPress={isOnline && !isUploading ? chooseLogo : undefined}
      trailingControl={
        logo && (
          <IconButton
            label="Remove logo"
            icon={Trash}
            needsConnection
            onPress={() => removeLogo(client, logo.id)}
          />
        )
      }
    />
  );
}

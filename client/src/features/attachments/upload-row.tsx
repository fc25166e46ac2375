import { formatPercent } from '@crm/domain/format/count';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { QueuedUpload } from '../../data/attachments/upload-queue.ts';
import { useClient } from '../../data/client-context.tsx';
import { Bar } from '../../ui/bar.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { RowFrame } from '../../ui/list/list-row.tsx';
import { MenuButton } from '../../ui/menu-button.tsx';
import { Column, Fill } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { Thumbnail } from './thumbnail.tsx';

function UploadControls({ upload, progress }: QueuedUpload): ReactNode {
  const { uploads, ports } = useClient();
  const { fileName } = upload;

  async function shareFile(): Promise<void> {
    await ports.files.shareFile({ ...upload, content: await uploads.getContent(upload) });
  }

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this file?',
      message: `“${fileName}” has not been sent. A photo that you took here has no other copy.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await uploads.removeUpload(upload);
  }

  if (progress !== null)
    return <IconButton label={`Cancel sending ${fileName}`} icon={X} onPress={confirmAndDiscard} />;
  return (
    <>
      <Button
        label="Retry"
        accessibilityLabel={`Retry ${fileName}`}
        variant="text"
        needsConnection
        onPress={() => uploads.startUpload(upload)}
      />
      <MenuButton
        title={fileName}
        label={`More actions for ${fileName}`}
        actions={[
          { label: 'Download / Share', icon: Download, onPress: shareFile },
          { label: 'Discard file', icon: Trash, isDestructive: true, onPress: confirmAndDiscard },
        ]}
      />
    </>
  );
}

export function UploadRow({ item }: { item: QueuedUpload }): ReactNode {
  const { upload, progress, refusal } = item;
  return (
    <RowFrame trailingControl={<UploadControls {...item} />}>
      <Thumbnail mimeType={upload.mimeType} />
      <Fill>
        <Text variant="strong" numberOfLines={2}>
          {upload.fileName}
        </Text>
        {progress === null ? (
          <Text variant="secondary" tone="danger" role="alert">
            Not sent. {refusal ?? 'It is saved here, and the app will keep trying.'}
          </Text>
        ) : (
          <Column gap={4}>
            <Text variant="secondary" isTabular>
              Sending… {formatPercent(progress)}
            </Text>
            <Bar fraction={progress} height={4} />
          </Column>
        )}
      </Fill>
    </RowFrame>
  );
}

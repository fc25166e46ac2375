import { getDownloadName } from '@crm/domain/rules/attachment-files';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { Button } from '../../ui/button.tsx';
import { Divider } from '../../ui/card.tsx';
import { createRenameAction } from '../../ui/form/rename-action.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { goBack } from '../../ui/navigation.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { Screen } from '../../ui/screen/screen.tsx';
import { Fill } from '../../ui/stack.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { AttachmentPreview, DownloadProgress } from './attachment-preview.tsx';
import type { Attachment } from './attachment-queries.ts';
import { useAttachmentDetails } from './attachment-row.tsx';
import { useIsStored } from './thumbnail.tsx';

function AttachmentView({ attachment }: { attachment: Attachment }): ReactNode {
  const { attachmentCache, ports } = useClient();
  const isWide = useIsWide();
  const isStored = useIsStored(attachment);
  const details = useAttachmentDetails(attachment);
  const renameAction = createRenameAction({
    entityName: 'attachments',
    record: attachment,
    title: 'Rename file',
    fieldName: 'fileName',
    fieldLabel: 'Name',
  });
  const deleteAction = useDeleteAction({
    entityName: 'attachments',
    record: attachment,
    onDeleted: goBack,
  });
  const shareAction: IconAction = {
    label: 'Download / Share',
    icon: Download,
    needsConnection: !isStored,
    onPress: async () =>
      ports.files.shareFile({
        fileName: getDownloadName(attachment),
        mimeType: attachment.mimeType,
        content: await attachmentCache.loadFile(attachment),
      }),
  };

  return (
    <Screen
      title={attachment.fileName}
      subtitle={details}
      backPath="/"
      primaryAction={isWide && shareAction}
      menuActions={[renameAction, deleteAction]}
    >
      <Divider />
      <Fill>
        <AttachmentPreview attachment={attachment} />
        <DownloadProgress attachment={attachment} />
      </Fill>
      {/* A floating button would cover a corner of the document. */}
      {!isWide && (
        <View style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
          <Button {...shareAction} variant="primary" />
        </View>
      )}
    </Screen>
  );
}

export function AttachmentScreen(): ReactNode {
  return (
    <RecordLoader entityName="attachments">
      {(attachment) => <AttachmentView attachment={attachment} />}
    </RecordLoader>
  );
}

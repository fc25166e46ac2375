import { formatFileSize } from '@crm/domain/format/file-size';
import { joinDetails } from '@crm/domain/format/labels';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/client-context.tsx';
import { useMemberName } from '../../data/viewer.ts';
import { useToday } from '../../ui/clock.ts';
import { formatInstant } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import type { Attachment } from './attachment-queries.ts';
import { AttachmentThumbnail, useIsStored } from './thumbnail.tsx';

export function useAttachmentDetails({ sizeBytes, uploadedBy, createdAt }: Attachment): string {
  return joinDetails(
    formatFileSize(sizeBytes),
    useMemberName(uploadedBy),
    formatInstant(createdAt, useToday()),
  );
}

export function AttachmentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const details = useAttachmentDetails(attachment);
  const isStored = useIsStored(attachment);
  const isOnline = useIsOnline();
  return (
    <ListRow
      leading={<AttachmentThumbnail attachment={attachment} />}
      title={attachment.fileName}
      subtitle={isOnline || isStored ? details : 'Not on this device'}
      hasChevron
      onPress={() => openRecord('attachments', attachment.id)}
    />
  );
}

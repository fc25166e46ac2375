import type { AttachmentParent } from '@crm/domain/entities/attachment';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FileDropZone } from '../../ui/file-drop-zone.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { attachFiles, createAttachAction } from './attach-files.ts';
import { listAttachments } from './attachment-queries.ts';
import { AttachmentRow } from './attachment-row.tsx';
import { DROP_LABEL, useAttachmentHint } from './attachments-section.tsx';
import { KeepForTheDay } from './keep-for-the-day.tsx';
import { UploadList, useUploads } from './upload-list.tsx';

function toParent(eventId: string): AttachmentParent {
  return { parentType: 'event', parentId: eventId };
}

function NoAttachments({ event }: EventTabProps): ReactNode {
  const attachAction = createAttachAction(useClient(), toParent(event.id));
  const hint = useAttachmentHint();
  const uploads = useUploads(event.id);
  if (uploads.length > 0) return null;
  return (
    <EmptyState
      icon={Paperclip}
      title="No attachments yet"
      message={`Keep the floor plan, contracts and mood boards with the event. ${hint}`}
      actions={[{ ...attachAction, label: 'Attach the first file' }]}
    />
  );
}

function EventAttachments({ event }: EventTabProps): ReactNode {
  const client = useClient();
  const parent = toParent(event.id);
  const attachments = usePagedQuery(listAttachments, parent);
  const uploads = useUploads(event.id);
  return (
    <FileDropZone
      label={DROP_LABEL}
      isFilling
      onDrop={(files) => attachFiles(client, parent, files)}
    >
      <RecordList
        {...attachments}
        header={
          <>
            <KeepForTheDay event={event} />
            <UploadList items={uploads} />
          </>
        }
        renderRow={(attachment) => <AttachmentRow attachment={attachment} />}
        emptyState={<NoAttachments event={event} />}
      />
    </FileDropZone>
  );
}

export const attachmentsTab: EventTab = {
  key: 'attachments',
  label: 'Attachments',
  Content: EventAttachments,
  getActions: (event, client) => ({
    primaryAction: createAttachAction(client, toParent(event.id)),
  }),
};

import type { AttachmentParent } from '@crm/domain/entities/attachment';
import { formatFileSize } from '@crm/domain/format/file-size';
import { MAX_ATTACHMENT_BYTES } from '@crm/domain/rules/attachment-files';
import { Children, type ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import type { LocalFile } from '../../data/ports/files.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { CardList } from '../../ui/card.tsx';
import { EmptyNote } from '../../ui/empty-state.tsx';
import { FileDropZone } from '../../ui/file-drop-zone.tsx';
import { ShowMoreButton } from '../../ui/list/list-section.tsx';
import { Section } from '../../ui/section.tsx';
import { attachFiles, pickAttachments } from './attach-files.ts';
import { listAttachments } from './attachment-queries.ts';
import { AttachmentRow } from './attachment-row.tsx';
import { useUploads } from './upload-list.tsx';
import { UploadRow } from './upload-row.tsx';

const INITIAL_ROW_COUNT = 5;

export const DROP_LABEL = 'Drop to attach';

/** Says which files can be attached, and on a desktop that they can be dropped. */
export function useAttachmentHint(): string {
  const accepted = `photos, PDFs or Office documents of up to ${formatFileSize(MAX_ATTACHMENT_BYTES)}`;
  return useClient().ports.files.hasPhotoPickers ? `Attach ${accepted}.` : `Drop ${accepted} here.`;
}

interface FileSectionProps {
  title: string;
  /** Receives a photo that was being taken when the system ended the app. */
  recoveryParent: AttachmentParent;
  onAdd: (files: LocalFile[]) => unknown;
  /** The rows. */
  children: ReactNode;
}

export function FileSection({
  title,
  recoveryParent,
  onAdd,
  children,
}: FileSectionProps): ReactNode {
  const client = useClient();
  const hint = useAttachmentHint();
  return (
    <FileDropZone label={DROP_LABEL} onDrop={onAdd}>
      <Section
        title={title}
        action={{
          label: 'Attach a file',
          needsConnection: true,
          onPress: () => pickAttachments(client, recoveryParent).then(onAdd),
        }}
      >
        {Children.toArray(children).length > 0 ? (
          <CardList>{children}</CardList>
        ) : (
          <EmptyNote message={hint} />
        )}
      </Section>
    </FileDropZone>
  );
}

/** The attachments of any saved record, for a scrolling screen. */
export function AttachmentsSection({
  title = 'Attachments',
  ...parent
}: AttachmentParent & { title?: string }): ReactNode {
  const client = useClient();
  const uploads = useUploads(parent.parentId);
  const { rows, hasMore, loadMore } = usePagedQuery(listAttachments, parent, INITIAL_ROW_COUNT);
  if (!rows) return null;
  return (
    <FileSection
      title={title}
      recoveryParent={parent}
      onAdd={(files) => attachFiles(client, parent, files)}
    >
      {uploads.map((item) => (
        <UploadRow key={item.upload.id} item={item} />
      ))}
      {rows.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      {hasMore && <ShowMoreButton title={title} onPress={loadMore} />}
    </FileSection>
  );
}

import { queryInChunks, type Reader } from '@crm/domain/sql/reader';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import type { QueuedUpload } from '../../data/attachments/upload-queue.ts';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { CardList } from '../../ui/card.tsx';
import { Section } from '../../ui/section.tsx';
import { runAction } from '../../ui/toast.tsx';
import { UploadRow } from './upload-row.tsx';

function listSavedAttachments(db: Reader, ids: string[]): Promise<{ id: string }[]> {
  return queryInChunks(ids, (chunk) =>
    db.selectFrom('attachments').select('id').where('id', 'in', chunk).execute(),
  );
}

/** The unsent files of one parent, or without `parentId` all of them. */
export function useUploads(parentId?: string): QueuedUpload[] {
  const { uploads } = useClient();
  const items = useStore(uploads.store).items.filter(
    ({ upload }) => parentId === undefined || upload.parentId === parentId,
  );
  // A record can sync before its upload's response arrives, or although that was lost.
  const savedAttachments = useLiveQuery(
    listSavedAttachments,
    items.map(({ upload }) => upload.id),
  );
  const savedIds = new Set(savedAttachments?.map(({ id }) => id));
  const alreadySavedItem = items.find(
    ({ upload, progress }) => progress === null && savedIds.has(upload.id),
  );
  useEffect(() => {
    if (alreadySavedItem) runAction(() => uploads.removeUpload(alreadySavedItem.upload));
  }, [alreadySavedItem, uploads]);
  return items.filter(({ upload }) => !savedIds.has(upload.id));
}

export function UploadList({ items }: { items: QueuedUpload[] }): ReactNode {
  if (items.length === 0) return null;
  return (
    <CardList>
      {items.map((item) => (
        <UploadRow key={item.upload.id} item={item} />
      ))}
    </CardList>
  );
}

/** Every failed upload, so that none is overlooked, even when its parent has been deleted. */
export function UnsentFilesSection(): ReactNode {
  const failedItems = useUploads().filter(({ progress }) => progress === null);
  if (failedItems.length === 0) return null;
  return (
    <Section title="Files not sent">
      <UploadList items={failedItems} />
    </Section>
  );
}

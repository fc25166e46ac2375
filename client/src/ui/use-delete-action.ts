import { groupBy } from '@crm/domain/collections';
import { formatCount } from '@crm/domain/format/count';
import {
  listContainedRecords,
  listRestrictedContents,
  type ReferencingRecord,
} from '@crm/domain/queries/contents';
import { canDelete, findContentsError } from '@crm/domain/rules/permissions';
import { type EntityName, getEntity } from '@crm/domain/schema/registry';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useClient } from '../data/client-context.tsx';
import { isInitialSync } from '../data/sync-loop.ts';
import { useLiveQuery } from '../data/use-live-query.ts';
import { useViewer } from '../data/viewer.ts';
import { deleteRecord } from '../data/writes.ts';
import { confirmAction } from './dialogs/confirm-action.tsx';
import type { MenuAction } from './menu-button.tsx';
import { showToast } from './toast.tsx';

const UNCOUNTED_DELETION_MESSAGE =
  'This also deletes all that it holds, including what has not synced to this device yet. This cannot be undone.';

function describeDeletion(contents: ReferencingRecord[]): string {
  const counts = [...groupBy(contents, (record) => getEntity(record.entityName))]
    .filter(([entity]) => entity.writableBy !== 'server')
    .map(([{ label }, records]) => formatCount(records.length, label.singular, label.plural));
  const warning = 'This cannot be undone.';
  return counts.length > 0 ? `This also deletes ${counts.join(', ')}. ${warning}` : warning;
}

interface DeleteOptions {
  entityName: EntityName;
  record: { id: string; createdBy: string | null } | null | undefined;
  onDeleted?: () => void;
}

/** Returns false when there is no record, or the viewer may not delete it. */
export function useDeleteAction({
  entityName,
  record,
  onDeleted,
}: DeleteOptions): MenuAction | false {
  const client = useClient();
  const { member } = useViewer();
  const [isDeleting, setIsDeleting] = useState(false);
  const restrictedContents = useLiveQuery(
    listRestrictedContents,
    entityName,
    record ? [record.id] : [],
  );
  const refusal = findContentsError(member, entityName, restrictedContents ?? []);
  if (!record || !canDelete(member, entityName, record) || refusal?.code === 'forbidden')
    return false;
  const { singular } = getEntity(entityName).label;

  async function confirmAndDelete(id: string): Promise<void> {
    // A count from a partial copy would understate what is deleted.
    const isCopyComplete = !isInitialSync(client.sync.store.getState());
    const contents = await listContainedRecords(client.copy.db, entityName, [id]);
    const contentsError = findContentsError(member, entityName, contents);
    if (contentsError) throw contentsError;
    const isConfirmed = await confirmAction({
      title: `Delete this ${singular}?`,
      message: isCopyComplete ? describeDeletion(contents) : UNCOUNTED_DELETION_MESSAGE,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await deleteRecord(client, entityName, id).catch((error: unknown) => {
      setIsDeleting(false);
      throw error;
    });
    onDeleted?.();
    showToast(`The ${singular} was deleted.`);
  }

  return {
    label: `Delete ${singular}`,
    description: refusal?.message,
    icon: Trash,
    isDisabled: refusal !== null,
    isDestructive: true,
    needsConnection: true,
    isDeleting,
    onPress: () => confirmAndDelete(record.id),
  };
}

import type {
  ImportEntityName,
  ImportParameters,
  ImportResult,
  UndoResult,
} from '@crm/domain/api/imports';
import { formatCount } from '@crm/domain/format/count';
import { getEntity } from '@crm/domain/schema/registry';
import type { Client } from '../../data/client.ts';
import { postFile, type TransferOptions } from '../../data/file-transfers.ts';
import type { LocalFile } from '../../data/ports/files.ts';
import { sendWrite } from '../../data/writes.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { showToast } from '../../ui/toast.tsx';

export interface ImportTarget {
  entityName: ImportEntityName;
  /** The parameters that name the records' container: the event, for guests. */
  scope: { eventId?: string };
  /** The screen that lists the records. */
  listPath: string;
}

export interface ImportSource {
  /** A file's name, or a description of where the rows came from. */
  name: string;
  body: LocalFile | string;
  /** False for vCards, whose fields need no mapping. */
  hasColumns: boolean;
}

export function formatRecordCount(count: number, entityName: ImportEntityName): string {
  const { singular, plural } = getEntity(entityName).label;
  return formatCount(count, singular, plural);
}

export async function sendImport(
  client: Client,
  {
    target,
    source,
    parameters,
  }: { target: ImportTarget; source: ImportSource; parameters: ImportParameters },
  transferOptions: TransferOptions,
): Promise<ImportResult> {
  const query = new URLSearchParams({ ...target.scope, fileName: source.name, ...parameters });
  const path = `/v1/imports/${target.entityName}?${query.toString()}`;
  return (await postFile<ImportResult>(client, { path, body: source.body, ...transferOptions }))
    .body;
}

/** Resolves to false when the user cancels. */
export async function confirmAndUndoImport(
  client: Client,
  entityName: ImportEntityName,
  importId: string,
): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: 'Undo this import?',
    message: 'This removes what it added. Anything that has been edited or used since stays.',
    confirmLabel: 'Undo import',
    isDestructive: true,
  });
  if (!isConfirmed) return false;

  const { body } = await sendWrite<UndoResult>(client, {
    method: 'POST',
    path: `/v1/imports/${importId}/undo`,
  });
  const keptNote =
    body.changedCount > 0 ? ` ${formatCount(body.changedCount, 'other')} had changed since.` : '';
  showToast(`Removed ${formatRecordCount(body.deletedCount, entityName)}.${keptNote}`);
  return true;
}

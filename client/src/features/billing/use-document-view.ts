import type { DocumentEntityName } from '@crm/domain/entities/billing-document';
import {
  type DocumentContext,
  getDocumentParent,
  loadDocumentContext,
} from '@crm/domain/queries/document-context';
import { buildDocumentView, type DocumentView } from '@crm/domain/queries/document-view';
import type { Reader } from '@crm/domain/sql/reader';
import { findRecord } from '../../data/record-queries.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { formatDate, formatInstant } from '../../ui/date-format.ts';
import { getDeviceToday } from '../../ui/device-time.ts';

export interface ScreenView extends DocumentView, DocumentContext {
  parentPath: string;
}

async function findScreenView(
  db: Reader,
  entityName: DocumentEntityName,
  id: string,
  today: string,
): Promise<ScreenView | null> {
  const record = await findRecord(db, entityName, id);
  const workspace = await findRecord(db, 'workspaces', record?.workspaceId);
  if (!record || !workspace) return null;

  const deviceToday = getDeviceToday();
  const view = await buildDocumentView(db, record, {
    workspace,
    today,
    formatDate,
    formatInstant: (instant) => formatInstant(instant, deviceToday),
  });
  const parent = getDocumentParent(record);
  const parentPath =
    parent.entityName === 'leads' ? `/leads/${parent.id}` : `/events/${parent.id}?tab=billing`;
  return { ...view, ...(await loadDocumentContext(db, record)), parentPath };
}

export function useDocumentView(
  entityName: DocumentEntityName,
  id: string,
): ScreenView | null | undefined {
  return useLiveQuery(findScreenView, entityName, id, useWorkspaceToday());
}

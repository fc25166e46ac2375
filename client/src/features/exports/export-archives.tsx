import { MEGABYTE } from '@crm/domain/format/file-size';
import type { EntityTables, RecordOf } from '@crm/domain/schema/registry';
import { sumColumn } from '@crm/domain/sql/reader';
import type { SelectQueryBuilder } from 'kysely';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import type { Client } from '../../data/client.ts';
import { isInitialSync } from '../../data/sync-loop.ts';
import { useViewer } from '../../data/viewer.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { downloadExport } from '../../ui/dialogs/download-export.tsx';
import { openExternalUrl } from '../../ui/external-url.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import type { IconAction } from '../../ui/screen/screen-header.tsx';

/** The app holds a download in memory, so it leaves a larger one to the browser. */
const MAX_IN_APP_BYTES = 50 * MEGABYTE;

interface Archive {
  path: string;
  title: string;
  /** The attachments that the archive will hold. */
  attachments: SelectQueryBuilder<EntityTables, 'attachments', object>;
}

async function exportArchive(client: Client, { path, title, attachments }: Archive): Promise<void> {
  const { byteCount } = await attachments
    .select((eb) => sumColumn(eb.ref('sizeBytes')).as('byteCount'))
    .executeTakeFirstOrThrow();
  const isSizeKnown = !isInitialSync(client.sync.store.getState());
  if (isSizeKnown && byteCount <= MAX_IN_APP_BYTES)
    return downloadExport(client, `${title}.zip`, () => ({ path }));

  // Requested before asking, because a browser opens a window only straight after a press.
  const { body } = await client.api.send<{ url: string }>({
    method: 'GET',
    path: `${path}/download-url`,
  });
  const isConfirmed = await confirmAction({
    title: 'Download a large file?',
    message: 'Your browser downloads it and shows its progress, so you can keep working.',
    confirmLabel: 'Download',
  });
  if (isConfirmed) await openExternalUrl(body.url);
}

export function createReceiptsExportAction(client: Client, event: RecordOf<'events'>): IconAction {
  const { db } = client.copy;
  const expenseIds = db.selectFrom('expenses').select('id').where('eventId', '=', event.id);
  return {
    label: 'Export with receipts',
    icon: FileArchive,
    needsConnection: true,
    onPress: () =>
      exportArchive(client, {
        path: `/v1/exports/events/${event.id}/receipts`,
        title: `${event.name} expenses`,
        attachments: db.selectFrom('attachments').where('parentId', 'in', expenseIds),
      }),
  };
}

export function WorkspaceExportRow(): ReactNode {
  const client = useClient();
  const { workspace } = useViewer();
  return (
    <ListRow
      title="Export everything"
      subtitle="All records and attachments in one zip file"
      icon={FileArchive}
      onPress={() =>
        exportArchive(client, {
          path: '/v1/exports/workspace',
          title: workspace.name,
          attachments: client.copy.db.selectFrom('attachments'),
        })
      }
    />
  );
}

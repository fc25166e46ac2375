import { UserFacingError } from '@crm/domain/api/errors';
import { type ExportFormat, MAX_EXPORT_IDS } from '@crm/domain/api/exports';
import { formatNumber } from '@crm/domain/format/count';
import type { ReportFilter } from '@crm/domain/queries/report';
import { type EntityName, getEntity, type RecordOf } from '@crm/domain/schema/registry';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useClient } from '../../data/client-context.tsx';
import type { Client } from '../../data/client.ts';
import type { CopyQuery } from '../../data/query-cache.ts';
import { isInitialSync } from '../../data/sync-loop.ts';
import { getDeviceToday } from '../../ui/device-time.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { downloadExport } from '../../ui/dialogs/download-export.tsx';
import type { Option } from '../../ui/options.ts';
import type { IconAction } from '../../ui/screen/screen-header.tsx';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  {
    value: 'xlsx',
    label: 'Excel workbook',
    description: 'For Excel, Numbers and Google Sheets',
    icon: FileSpreadsheet,
  },
  { value: 'csv', label: 'CSV file', description: 'For other programs', icon: FileText },
];

type ListRows = CopyQuery<[limit: number], { id: string }[]>;

interface ListExport {
  entityName: EntityName;
  /** Names the file, and filters the records of an entity that has an `eventId`. */
  event?: Pick<RecordOf<'events'>, 'id' | 'name'>;
  /** The list's own query, so that the file has the same rows in the same order. */
  listRows?: ListRows;
}

export function createSpreadsheetAction(
  label: string,
  exportAs: (format: ExportFormat) => Promise<void>,
): IconAction {
  return {
    label,
    icon: Download,
    needsConnection: true,
    async onPress() {
      const option = await chooseOption({ title: 'Export as', options: FORMAT_OPTIONS });
      if (option) await exportAs(option.value);
    },
  };
}

async function listRowIds({ copy, sync }: Client, listRows: ListRows): Promise<string[]> {
  if (isInitialSync(sync.store.getState())) {
    throw new UserFacingError('Your workspace is still loading. Export when it has finished.');
  }
  const rows = await listRows(copy.db, MAX_EXPORT_IDS + 1);
  if (rows.length > MAX_EXPORT_IDS) {
    const limit = formatNumber(MAX_EXPORT_IDS);
    throw new UserFacingError(
      `Narrow this list to ${limit} rows, or export everything from Settings.`,
    );
  }
  return rows.map((row) => row.id);
}

export function createExportAction(
  client: Client,
  { entityName, event, listRows }: ListExport,
): IconAction {
  const { plural } = getEntity(entityName).label;
  // An event's menu also holds actions on the event itself, so there the label names the list.
  const label = event ? `Export ${plural}` : 'Export';
  return createSpreadsheetAction(label, (format) => {
    const prefix = event?.name ?? getDeviceToday();
    const fileName = `${prefix} ${plural}.${format}`;
    return downloadExport(client, fileName, async () => ({
      path: `/v1/exports/${entityName}?format=${format}${event ? `&eventId=${event.id}` : ''}`,
      json: listRows && { ids: await listRowIds(client, listRows) },
    }));
  });
}

/** Without `listRows`, every record of the entity is exported. */
export function useExportAction(entityName: EntityName, listRows?: ListRows): IconAction {
  return createExportAction(useClient(), { entityName, listRows });
}

export function useReportExportAction({
  from,
  to,
  ownerId,
}: Omit<ReportFilter, 'timeZone'>): IconAction {
  const client = useClient();
  const filters = `from=${from}&to=${to}${ownerId ? `&ownerId=${ownerId}` : ''}`;
  return createSpreadsheetAction('Export', (format) =>
    downloadExport(client, `Report ${from} to ${to}.${format}`, () => ({
      path: `/v1/exports/reports?format=${format}&${filters}`,
    })),
  );
}

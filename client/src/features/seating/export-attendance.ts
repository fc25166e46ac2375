import type { Client } from '../../data/client.ts';
import { downloadExport } from '../../ui/dialogs/download-export.tsx';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { createSpreadsheetAction } from '../exports/export-actions.ts';
import type { FunctionProps } from '../schedule/function-loader.tsx';

export function createAttendanceExportAction(
  client: Client,
  { event, eventFunction }: FunctionProps,
): IconAction {
  return createSpreadsheetAction('Export tables and check-ins', (format) =>
    downloadExport(client, `${event.name} ${eventFunction.title}.${format}`, () => ({
      path: `/v1/functions/${eventFunction.id}/attendance?format=${format}`,
    })),
  );
}

import { joinDetails } from '@crm/domain/format/labels';
import { listEventFunctions } from '@crm/domain/queries/schedule';
import { listTables } from '@crm/domain/queries/tables';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import Printer from 'lucide-react-native/icons/printer';
import type { Client } from '../../data/client.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { downloadExport } from '../../ui/dialogs/download-export.tsx';
import type { Option } from '../../ui/options.ts';
import type { IconAction } from '../../ui/screen/screen-header.tsx';

interface ListScope {
  title: string;
  params: { functionId?: string };
  hasTables: boolean;
}

async function listScopes(db: Reader, eventId: string, functionId?: string): Promise<ListScope[]> {
  const functions = await listEventFunctions(db, eventId);
  const scopes = await Promise.all(
    functions.map(async ({ id, title }) => ({
      title,
      params: { functionId: id },
      hasTables: (await listTables(db, id)).length > 0,
    })),
  );
  if (functionId) return scopes.filter(({ params }) => params.functionId === functionId);
  const hasTables = scopes.some((scope) => scope.hasTables);
  return [{ title: 'Whole event', params: {}, hasTables }, ...scopes];
}

function toListOptions({ title, params, hasTables }: ListScope): Option<URLSearchParams>[] {
  return (hasTables ? ['name', 'table'] : ['name']).map((by) => ({
    label: `${title}, by ${by}`,
    value: new URLSearchParams({ ...params, by }),
  }));
}

/** Offers the lists of one function, or without `functionId` those of the whole event too. */
export function createPrintAction(
  client: Client,
  event: RecordOf<'events'>,
  functionId?: string,
): IconAction {
  const label = 'Print guest list';

  async function printGuestList(): Promise<void> {
    const scopes = await listScopes(client.copy.db, event.id, functionId);
    const option = await chooseOption({ title: label, options: scopes.flatMap(toListOptions) });
    if (!option) return;
    const path = `/v1/events/${event.id}/guest-list?${option.value.toString()}`;
    const fileName = `${joinDetails('Guest list', event.name, option.label)}.pdf`;
    await downloadExport(client, fileName, () => ({ path }));
  }

  return { label, icon: Printer, needsConnection: true, onPress: printGuestList };
}

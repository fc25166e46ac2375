import { EVENT_STATUS_LABELS } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Client } from '../../data/client.ts';
import { updateOptimistically } from '../../data/optimistic-updates.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { toOptions } from '../../ui/options.ts';
import { offerToCloseTasks } from '../tasks/close-open-tasks.ts';

export async function chooseEventStatus(client: Client, event: RecordOf<'events'>): Promise<void> {
  const option = await chooseOption({
    title: 'Change status',
    options: toOptions(EVENT_STATUS_LABELS),
    selectedValue: event.status,
  });
  if (!option || option.value === event.status) return;
  await updateOptimistically(client, 'events', event, { status: option.value });
  if (option.value === 'cancelled')
    await offerToCloseTasks(client, { parentType: 'event', parentId: event.id });
}

import { formatCount } from '@crm/domain/format/count';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Client } from '../../data/client.ts';
import { sendBatch } from '../../data/writes.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';

/** Called after a lead is lost or an event is cancelled. */
export async function offerToCloseTasks(
  client: Client,
  { parentType, parentId }: Pick<RecordOf<'tasks'>, 'parentType' | 'parentId'>,
): Promise<void> {
  const tasks = await client.copy.db
    .selectFrom('tasks')
    .select('id')
    .where('parentType', '=', parentType)
    .where('parentId', '=', parentId)
    .where('status', '=', 'open')
    .execute();
  if (tasks.length === 0) return;

  const isConfirmed = await confirmAction({
    title: `Close ${formatCount(tasks.length, 'open task')}?`,
    message: `Closing marks this ${parentType}'s open tasks as done and stops their reminders.`,
    confirmLabel: 'Close tasks',
    cancelLabel: 'Keep open',
  });
  if (!isConfirmed) return;
  await sendBatch(
    client,
    tasks.map(({ id }) => ({ action: 'update', entity: 'tasks', id, values: { status: 'done' } })),
  );
}

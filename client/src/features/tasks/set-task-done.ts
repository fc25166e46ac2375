import type { RecordOf } from '@crm/domain/schema/registry';
import type { Client } from '../../data/client.ts';
import { updateOptimistically } from '../../data/optimistic-updates.ts';
import { showToast } from '../../ui/toast.tsx';

/** The undo is offered at once. If the server refuses, the error toast replaces it. */
export function setTaskDone(
  client: Client,
  task: RecordOf<'tasks'>,
  isDone: boolean,
): Promise<void> {
  if (isDone) {
    showToast('Task completed.', {
      label: 'Undo',
      onPress: () => setTaskDone(client, task, false),
    });
  }
  return updateOptimistically(client, 'tasks', task, { status: isDone ? 'done' : 'open' });
}

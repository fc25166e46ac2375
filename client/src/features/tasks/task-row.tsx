import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useOptimisticRow } from '../../data/optimistic-updates.ts';
import { MemberAvatar } from '../../ui/avatar.tsx';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { useNow, useToday } from '../../ui/clock.ts';
import { formatInstant, formatNearbyDate } from '../../ui/date-format.ts';
import { getDeviceDate } from '../../ui/device-time.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { setTaskDone } from './set-task-done.ts';
import type { TaskSummary } from './task-queries.ts';

interface TaskProps {
  task: RecordOf<'tasks'>;
}

export function useIsOverdue({ status, dueAt }: RecordOf<'tasks'>): boolean {
  const now = useNow();
  return status === 'open' && dueAt !== null && dueAt < now;
}

function formatTaskTime({ dueAt, completedAt }: RecordOf<'tasks'>, today: string): string {
  if (completedAt !== null) return `Done: ${formatNearbyDate(getDeviceDate(completedAt), today)}`;
  return dueAt === null ? 'No due date' : formatInstant(dueAt, today);
}

export function TaskTime({ task }: TaskProps): ReactNode {
  const today = useToday();
  return (
    <Text variant="secondary" tone={useIsOverdue(task) ? 'danger' : undefined}>
      {formatTaskTime(task, today)}
    </Text>
  );
}

export function TaskCheckCircle({ task }: TaskProps): ReactNode {
  const client = useClient();
  const { status } = useOptimisticRow(task);
  return (
    <CheckCircle
      label={task.title}
      isChecked={status === 'done'}
      onChange={(isDone) => setTaskDone(client, task, isDone)}
    />
  );
}

export function TaskRow({
  task,
  showsParent = false,
}: {
  task: TaskSummary;
  showsParent?: boolean;
}): ReactNode {
  return (
    <ListRow
      title={task.title}
      subtitle={
        <>
          <TaskTime task={task} />
          {showsParent && task.parentName !== null && ` · ${task.parentName}`}
        </>
      }
      leadingControl={<TaskCheckCircle task={task} />}
      trailing={<MemberAvatar memberId={task.assigneeId} />}
      onPress={() => openRecord('tasks', task.id)}
    />
  );
}

import { TASK_PARENT_ENTITIES } from '@crm/domain/entities/task';
import type { RecordOf } from '@crm/domain/schema/registry';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useOptimisticRow } from '../../data/optimistic-updates.ts';
import { useMemberName } from '../../data/viewer.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { CardList } from '../../ui/card.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatInstant } from '../../ui/date-format.ts';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createEditAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { Row } from '../../ui/stack.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { AttachmentsSection } from '../attachments/attachments-section.tsx';
import { formatReminderOffset } from '../reminders/reminder-field.tsx';
import { setTaskDone } from './set-task-done.ts';
import { PARENT_LABELS, useParentName } from './task-parent.ts';
import { useIsOverdue } from './task-row.tsx';

function TaskStatusBadge({ task }: { task: RecordOf<'tasks'> }): ReactNode {
  const isOverdue = useIsOverdue(task);
  if (task.status === 'done') return <Badge label="Done" tone="success" />;
  return isOverdue ? <Badge label="Overdue" tone="danger" /> : <Badge label="Open" tone="info" />;
}

function TaskDetails({ task }: { task: RecordOf<'tasks'> }): ReactNode {
  const { parentType, parentId, dueAt, completedAt } = task;
  const today = useToday();
  const parentName = useParentName(parentId);
  const assigneeName = useMemberName(task.assigneeId);
  return (
    <CardList>
      <DetailRow
        label={PARENT_LABELS[parentType]}
        value={parentName}
        onPress={() => openRecord(TASK_PARENT_ENTITIES[parentType], parentId)}
      />
      <DetailRow label="Due" value={dueAt === null ? 'No due date' : formatInstant(dueAt, today)} />
      {dueAt !== null && (
        <DetailRow label="Reminder" value={formatReminderOffset(task.reminderMinutes)} />
      )}
      <DetailRow label="Assigned to" value={assigneeName} />
      {completedAt !== null && (
        <DetailRow label="Completed" value={formatInstant(completedAt, today)} />
      )}
    </CardList>
  );
}

function TaskView({ storedTask }: { storedTask: RecordOf<'tasks'> }): ReactNode {
  const client = useClient();
  const task = useOptimisticRow(storedTask);
  const isDone = task.status === 'done';
  const deleteAction = useDeleteAction({
    entityName: 'tasks',
    record: task,
    onDeleted: () => goBack('/tasks'),
  });
  return (
    <Screen
      title={task.title}
      badge={<TaskStatusBadge task={task} />}
      backPath="/tasks"
      actions={[createEditAction('tasks', task.id)]}
      menuActions={[deleteAction]}
    >
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <Row>
          <Button
            label={isDone ? 'Reopen' : 'Mark as done'}
            icon={isDone ? RotateCcw : Check}
            variant={isDone ? 'secondary' : 'primary'}
            needsConnection
            onPress={() => setTaskDone(client, task, !isDone)}
          />
        </Row>
        <TaskDetails task={task} />
        <AttachmentsSection parentType="task" parentId={task.id} />
      </ScrollBody>
    </Screen>
  );
}

export function TaskScreen(): ReactNode {
  return <RecordLoader entityName="tasks">{(task) => <TaskView storedTask={task} />}</RecordLoader>;
}

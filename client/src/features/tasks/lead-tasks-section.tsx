import type { ReactNode } from 'react';
import { ListSection } from '../../ui/list/list-section.tsx';
import { createAddAction } from '../../ui/record-actions.ts';
import { listTasks } from './task-queries.ts';
import { TaskRow } from './task-row.tsx';

export function LeadTasksSection({ leadId }: { leadId: string }): ReactNode {
  const addAction = createAddAction('Add', 'tasks', { parentType: 'lead', parentId: leadId });
  return (
    <ListSection
      title="Tasks"
      action={addAction}
      listRows={listTasks}
      filter={{ parentId: leadId }}
      renderRow={(task) => <TaskRow task={task} />}
      emptyMessage="No tasks for this lead yet."
    />
  );
}

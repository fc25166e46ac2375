import type { ReactElement, ReactNode } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { RecordList } from '../../ui/list/record-list.tsx';
import { listTasks, type TaskFilter } from './task-queries.ts';
import { TaskRow } from './task-row.tsx';

interface TaskListProps {
  filter: TaskFilter;
  emptyState: ReactElement;
}

export function TaskList({ filter, emptyState }: TaskListProps): ReactNode {
  const tasks = usePagedQuery(listTasks, filter);
  const showsParent = filter.parentId === undefined;
  return (
    <RecordList
      {...tasks}
      renderRow={(task) => <TaskRow task={task} showsParent={showsParent} />}
      emptyState={emptyState}
    />
  );
}

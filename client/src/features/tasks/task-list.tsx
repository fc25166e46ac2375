import type { ReactElement, ReactNode } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { useMemberName } from '../../data/viewer.ts';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { listTasks, type TaskFilter, type TaskSummary } from './task-queries.ts';
import { TaskCheckCircle, TaskRow, TaskTime } from './task-row.tsx';

function AssigneeName({ task }: { task: TaskSummary }): ReactNode {
  return <Text numberOfLines={1}>{useMemberName(task.assigneeId)}</Text>;
}

const PARENT_COLUMN: TableColumn<TaskSummary> = {
  title: 'Lead or event',
  flex: 1.5,
  renderCell: (task) => task.parentName,
};

const COLUMNS: TableColumn<TaskSummary>[] = [
  { title: 'Task', flex: 3, renderCell: (task) => task.title },
  PARENT_COLUMN,
  { title: 'When', flex: 1.4, renderCell: (task) => <TaskTime task={task} /> },
  { title: 'Assigned to', renderCell: (task) => <AssigneeName task={task} /> },
];

interface TaskListProps {
  filter: TaskFilter;
  header?: ReactNode;
  emptyState: ReactElement;
}

export function TaskList({ filter, header, emptyState }: TaskListProps): ReactNode {
  const tasks = usePagedQuery(listTasks, filter);
  const showsParent = filter.parentId === undefined;
  return (
    <RecordList
      {...tasks}
      header={header}
      renderRow={(task) => <TaskRow task={task} showsParent={showsParent} />}
      table={{
        columns: COLUMNS.filter((column) => showsParent || column !== PARENT_COLUMN),
        onRowPress: (task) => openRecord('tasks', task.id),
        renderLeadingControl: (task) => <TaskCheckCircle task={task} />,
      }}
      emptyState={emptyState}
    />
  );
}

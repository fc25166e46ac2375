import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { createAddAction } from '../../ui/record-actions.ts';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { createExportAction } from '../exports/export-actions.ts';
import { TaskList } from './task-list.tsx';
import { listTasks } from './task-queries.ts';

function createAddTaskAction(label: string, eventId: string): IconAction {
  return createAddAction(label, 'tasks', { parentType: 'event', parentId: eventId });
}

function EventTasks({ event }: EventTabProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <TaskList
      filter={{ parentId: event.id, searchText }}
      header={<SearchField label="Search tasks" value={searchText} onChange={setSearchText} />}
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={CircleCheck}
            title="No tasks yet"
            message="Give each job for this event to a person, with a due date and a reminder."
            actions={[createAddTaskAction('Add the first task', event.id)]}
          />
        )
      }
    />
  );
}

export const tasksTab: EventTab = {
  key: 'tasks',
  label: 'Tasks',
  Content: EventTasks,
  getActions: (event, client) => ({
    primaryAction: createAddTaskAction('Add task', event.id),
    menuActions: [
      createExportAction(client, {
        entityName: 'tasks',
        event,
        listRows: (db, limit) => listTasks(db, { parentId: event.id }, limit),
      }),
    ],
  }),
};

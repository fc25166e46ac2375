import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { useToday } from '../../ui/clock.ts';
import { getEndOfDay } from '../../ui/device-time.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { toOptions } from '../../ui/options.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { Screen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { TabStrip } from '../../ui/tab-strip.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { PermissionBanner } from '../reminders/permission-banner.tsx';
import { TaskList } from './task-list.tsx';
import { listTasks, type TaskFilter } from './task-queries.ts';

type TaskTab = 'mine' | 'all' | 'due' | 'done';

const TABS = toOptions<TaskTab>({ mine: 'Mine', all: 'All', due: 'Due', done: 'Done' });

const EMPTY_TEXTS: Record<TaskTab, { title: string; message: string }> = {
  mine: { title: 'Nothing on your list', message: 'Open tasks assigned to you appear here.' },
  all: { title: 'No tasks yet', message: 'Note what has to be done for a lead or an event.' },
  due: { title: 'Nothing is due', message: 'Tasks that are due today or overdue appear here.' },
  done: { title: 'Nothing is done yet', message: 'Tap the circle beside a task to complete it.' },
};

export function TasksScreen(): ReactNode {
  const { member } = useViewer();
  const today = useToday();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'mine';
  const [searchText, setSearchText] = useState('');
  const filterByTab: Record<TaskTab, TaskFilter> = {
    mine: { status: 'open', assigneeId: member.id },
    all: {},
    due: { status: 'open', dueBefore: getEndOfDay(today) },
    done: { status: 'done' },
  };
  const filter = { ...filterByTab[tab], searchText };
  const exportAction = useExportAction('tasks', (db, limit) => listTasks(db, filter, limit));

  return (
    <Screen
      title="Tasks"
      primaryAction={createAddAction('Add task', 'tasks')}
      menuActions={[exportAction]}
    >
      <Toolbar>
        <PermissionBanner />
        <SearchField label="Search tasks" value={searchText} onChange={setSearchText} />
      </Toolbar>
      <TabStrip tabs={TABS} value={tab} onChange={(value) => router.setParams({ tab: value })} />
      <TaskList
        filter={filter}
        emptyState={
          searchText ? (
            <NoMatches />
          ) : (
            <EmptyState
              {...EMPTY_TEXTS[tab]}
              icon={CircleCheck}
              actions={[tab !== 'done' && createAddAction('Add a task', 'tasks')]}
            />
          )
        }
      />
    </Screen>
  );
}

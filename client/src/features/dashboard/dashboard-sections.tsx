import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../ui/clock.ts';
import { getEndOfDay } from '../../ui/device-time.ts';
import { ListSection } from '../../ui/list/list-section.tsx';
import { SectionColumns } from '../../ui/section.tsx';
import { Column } from '../../ui/stack.tsx';
import { listDayAppointments } from '../appointments/appointment-queries.ts';
import { AppointmentRow } from '../appointments/appointment-row.tsx';
import { listUpcomingEvents } from '../events/event-queries.ts';
import { EventRow } from '../events/event-row.tsx';
import { listTasks, type TaskFilter } from '../tasks/task-queries.ts';
import { TaskRow } from '../tasks/task-row.tsx';
import { openDueTasks } from './dashboard-tiles.tsx';
import { FollowUpsSection } from './follow-ups-section.tsx';
import { PaymentsDueSections } from './payments-due-sections.tsx';

/** Few enough that the tasks due start on a phone's first screen. */
const INITIAL_EVENT_COUNT = 3;

export function DashboardSections(): ReactNode {
  const today = useToday();
  const dueFilter: TaskFilter = { status: 'open', dueBefore: getEndOfDay(today) };
  return (
    <SectionColumns>
      <Column>
        <ListSection
          title="Upcoming events"
          action={{ label: 'All', onPress: () => router.navigate('/events') }}
          listRows={listUpcomingEvents}
          filter={today}
          initialRowCount={INITIAL_EVENT_COUNT}
          renderRow={(event) => <EventRow event={event} />}
          emptyMessage="No events are coming up."
        />
        <ListSection
          title="Tasks due"
          action={{ label: 'All', onPress: openDueTasks }}
          listRows={listTasks}
          filter={dueFilter}
          renderRow={(task) => <TaskRow task={task} showsParent />}
          emptyMessage="No tasks are due today."
        />
      </Column>
      <Column>
        <ListSection
          title="Appointments"
          action={{ label: 'All', onPress: () => router.navigate(`/appointments?date=${today}`) }}
          listRows={listDayAppointments}
          filter={today}
          renderRow={(appointment) => <AppointmentRow appointment={appointment} listDate={today} />}
          emptyMessage="No appointments today."
        />
        <FollowUpsSection />
        <PaymentsDueSections />
      </Column>
    </SectionColumns>
  );
}

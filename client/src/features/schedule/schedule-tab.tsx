import { listEventDays, listEventFunctions } from '@crm/domain/queries/schedule';
import type { RecordOf } from '@crm/domain/schema/registry';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { ScrollBody } from '../../ui/screen/screen.tsx';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { createExportAction } from '../exports/export-actions.ts';
import { openDayDialog } from './day-dialog.tsx';
import { DaySection } from './day-section.tsx';

function createAddDayAction(event: RecordOf<'events'>, label: string): IconAction {
  return { label, icon: Plus, needsConnection: true, onPress: () => openDayDialog(event) };
}

function Schedule({ event }: EventTabProps): ReactNode {
  const days = useLiveQuery(listEventDays, event.id);
  const functions = useLiveQuery(listEventFunctions, event.id);
  if (!days || !functions) return null;

  return (
    <ScrollBody>
      {days.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title="No days yet"
          message="Add each day of the event, then the functions on it."
          actions={[createAddDayAction(event, 'Add the first day')]}
        />
      )}
      {days.map((day, index) => (
        <DaySection
          key={day.id}
          event={event}
          day={day}
          dayNumber={index + 1}
          functions={functions.filter(({ eventDayId }) => eventDayId === day.id)}
        />
      ))}
    </ScrollBody>
  );
}

export const scheduleTab: EventTab = {
  key: 'days',
  label: 'Days & Functions',
  Content: Schedule,
  getActions: (event, client) => ({
    primaryAction: createAddDayAction(event, 'Add day'),
    menuActions: [
      createExportAction(client, {
        entityName: 'functions',
        event,
        listRows: (db) => listEventFunctions(db, event.id),
      }),
    ],
  }),
};

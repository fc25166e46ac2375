import { formatContactName } from '@crm/domain/entities/contact';
import { formatNumber } from '@crm/domain/format/count';
import { EVENT_STATUS_LABELS } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { toOptions } from '../../ui/options.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { Screen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { TabStrip } from '../../ui/tab-strip.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { type EventFilter, type EventSummary, listEvents } from './event-queries.ts';
import { EventRow } from './event-row.tsx';
import { EventStatusBadge } from './event-status-badge.tsx';
import { formatEventDates } from './format-event-dates.ts';

export const CREATE_EVENT_ACTION = createAddAction('Create event', 'events');

const TEMPLATES_ACTION = {
  label: 'Templates',
  icon: LayoutTemplate,
  isInfrequent: true,
  onPress: (): void => router.push('/events/templates'),
};

const STATUS_TABS = toOptions<EventFilter['status']>({
  active: 'Active',
  ...EVENT_STATUS_LABELS,
  all: 'All',
});

const COLUMNS: TableColumn<EventSummary>[] = [
  { title: 'Event', flex: 3, renderCell: (event) => event.name },
  { title: 'Dates', flex: 2, renderCell: formatEventDates },
  { title: 'Client', flex: 2, renderCell: formatContactName },
  { title: 'Status', flex: 1.3, renderCell: (event) => <EventStatusBadge status={event.status} /> },
  {
    title: 'Guests',
    isNumeric: true,
    renderCell: (event) => (event.guestCount ? formatNumber(event.guestCount) : '–'),
  },
  {
    title: 'Budget',
    flex: 1.5,
    isNumeric: true,
    renderCell: (event) => (event.budget ? formatMoney(event.budget, event.currency) : '–'),
  },
];

export function EventsScreen(): ReactNode {
  const [status, setStatus] = useState<EventFilter['status']>('active');
  const [searchText, setSearchText] = useState('');
  const events = usePagedQuery(listEvents, { status, searchText });
  const exportAction = useExportAction('events', (db, limit) =>
    listEvents(db, { status, searchText }, limit),
  );

  return (
    <Screen
      title="Events"
      primaryAction={CREATE_EVENT_ACTION}
      actions={[TEMPLATES_ACTION]}
      menuActions={[exportAction]}
    >
      <Toolbar>
        <SearchField label="Search events" value={searchText} onChange={setSearchText} />
      </Toolbar>
      <TabStrip tabs={STATUS_TABS} value={status} onChange={setStatus} />
      <RecordList
        {...events}
        renderRow={(event) => <EventRow event={event} />}
        table={{ columns: COLUMNS, onRowPress: (event) => openRecord('events', event.id) }}
        emptyState={
          searchText ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={CalendarHeart}
              title="No events here"
              message="Convert a Won lead, or create an event from scratch or a template."
              actions={[
                { ...CREATE_EVENT_ACTION, label: 'Create an event' },
                { ...TEMPLATES_ACTION, label: 'See templates' },
              ]}
            />
          )
        }
      />
    </Screen>
  );
}

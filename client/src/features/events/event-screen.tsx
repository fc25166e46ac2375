import { formatContactName } from '@crm/domain/entities/contact';
import { joinDetails } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import { router, useLocalSearchParams } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Funnel from 'lucide-react-native/icons/funnel';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useOptimisticRow } from '../../data/optimistic-updates.ts';
import { useRecord } from '../../data/record-queries.ts';
import { useToday } from '../../ui/clock.ts';
import { formatDaysFromToday } from '../../ui/date-format.ts';
import type { MenuAction } from '../../ui/menu-button.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createEditAction, useDeleteAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen } from '../../ui/screen/screen.tsx';
import { TabStrip } from '../../ui/tab-strip.tsx';
import { chooseEventStatus } from './change-status.ts';
import { EventStatusBadge, formatEventDates } from './event-row.tsx';
import { EVENT_TABS } from './event-tabs.ts';

const TAB_OPTIONS = EVENT_TABS.map(({ key, label }) => ({ value: key, label }));

function useEventMenuActions(event: RecordOf<'events'>): (MenuAction | false)[] {
  const client = useClient();
  const deleteAction = useDeleteAction({
    entityName: 'events',
    record: event,
    onDeleted: () => goBack('/events'),
  });
  const { leadId, clientContactId } = event;
  return [
    { ...createEditAction('events', event.id), label: 'Edit event' },
    {
      label: 'Change status',
      icon: CircleDot,
      needsConnection: true,
      onPress: () => chooseEventStatus(client, event),
    },
    clientContactId !== null && {
      label: 'Open client',
      icon: User,
      onPress: () => openRecord('contacts', clientContactId),
    },
    leadId !== null && {
      label: 'Open lead',
      icon: Funnel,
      onPress: () => openRecord('leads', leadId),
    },
    deleteAction,
  ];
}

function EventView({ storedEvent }: { storedEvent: RecordOf<'events'> }): ReactNode {
  const client = useClient();
  const today = useToday();
  const event = useOptimisticRow(storedEvent);
  const contact = useRecord('contacts', event.clientContactId);
  const eventMenuActions = useEventMenuActions(event);
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = EVENT_TABS.find(({ key }) => key === params.tab) ?? EVENT_TABS[0];
  const { menuActions = [], ...tabActions } = tab.getActions(event, client);
  const countdown =
    event.firstDay !== null &&
    event.firstDay >= today &&
    formatDaysFromToday(event.firstDay, today);

  return (
    <Screen
      {...tabActions}
      title={event.name}
      badge={<EventStatusBadge status={event.status} />}
      subtitle={joinDetails(
        formatEventDates(event),
        countdown,
        contact && formatContactName(contact),
      )}
      backPath="/events"
      menuActions={[...menuActions, ...eventMenuActions]}
    >
      <TabStrip
        tabs={TAB_OPTIONS}
        value={tab.key}
        onChange={(key) => router.setParams({ tab: key })}
      />
      <tab.Content event={event} />
    </Screen>
  );
}

export function EventScreen(): ReactNode {
  return (
    <RecordLoader entityName="events">{(event) => <EventView storedEvent={event} />}</RecordLoader>
  );
}

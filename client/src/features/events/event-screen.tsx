import { EVENT_STATUS_LABELS } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Funnel from 'lucide-react-native/icons/funnel';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { useOptimisticRow } from '../../data/optimistic-updates.ts';
import { BadgeButton } from '../../ui/badge-button.tsx';
import { useFontScale, useIsWide } from '../../ui/layout.ts';
import type { MenuAction } from '../../ui/menu-button.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createEditAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen } from '../../ui/screen/screen.tsx';
import { TabStrip } from '../../ui/tab-strip.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { createRunSheetAction } from '../run-sheet/run-sheet-actions.ts';
import { saveAsTemplate } from '../templates/save-template-dialog.tsx';
import { chooseEventStatus } from './change-status.ts';
import { EventStatusBadge } from './event-status-badge.tsx';
import { EventSubtitle } from './event-subtitle.tsx';
import { EVENT_TABS } from './event-tabs.ts';
import { ProgressTiles } from './progress-tiles.tsx';

const TAB_OPTIONS = EVENT_TABS.map(({ key, label }) => ({ value: key, label }));

/** Below these screen heights the header drops parts, to leave room for the tab's list. */
const MIN_HEIGHT_FOR_TILES = 640;
const MIN_HEIGHT_FOR_DETAILS = 480;

function selectTab(key: string): void {
  router.setParams({ tab: key });
}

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
    event.firstDay !== null && {
      label: 'Postpone',
      icon: CalendarClock,
      needsConnection: true,
      onPress: () => router.push(`/events/${event.id}/postpone`),
    },
    {
      label: 'Save as template',
      icon: LayoutTemplate,
      needsConnection: true,
      onPress: () => saveAsTemplate(event),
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

function StatusButton({ event }: { event: RecordOf<'events'> }): ReactNode {
  const client = useClient();
  return (
    <BadgeButton
      label={`Status: ${EVENT_STATUS_LABELS[event.status]}`}
      needsConnection
      onPress={() => chooseEventStatus(client, event)}
    >
      <EventStatusBadge status={event.status} />
    </BadgeButton>
  );
}

function EventView({ storedEvent }: { storedEvent: RecordOf<'events'> }): ReactNode {
  const client = useClient();
  const isWide = useIsWide();
  const event = useOptimisticRow(storedEvent);
  const eventMenuActions = useEventMenuActions(event);
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = EVENT_TABS.find(({ key }) => key === params.tab) ?? EVENT_TABS[0];
  const {
    primaryAction = false,
    actions: tabActions = [],
    menuActions = [],
  } = tab.getActions(event, client);
  const actions = [createRunSheetAction(event.id), ...tabActions];
  // Measured rather than read from the window, because an open keyboard reduces it too.
  const [height, setHeight] = useState(Infinity);
  const showsDetails = height >= MIN_HEIGHT_FOR_DETAILS;
  const tabMenuActions = showsDetails ? menuActions : [primaryAction, ...actions, ...menuActions];
  const minHeightForTiles = tab === EVENT_TABS[0] ? MIN_HEIGHT_FOR_DETAILS : MIN_HEIGHT_FOR_TILES;
  const showsTiles = height >= minHeightForTiles * useFontScale() && !tab.hasOwnCounts;
  const tiles = <ProgressTiles event={event} onSelectTab={selectTab} />;

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Screen
        title={event.name}
        badge={showsDetails && <StatusButton event={event} />}
        subtitle={showsDetails && <EventSubtitle event={event} />}
        backPath="/events"
        primaryAction={showsDetails && primaryAction}
        actions={showsDetails ? actions : []}
        menuActions={[...tabMenuActions, ...eventMenuActions]}
      >
        {showsTiles && !isWide && tiles}
        <TabStrip tabs={TAB_OPTIONS} value={tab.key} onChange={selectTab} />
        {showsTiles && isWide && <View style={{ paddingTop: 8 }}>{tiles}</View>}
        <tab.Content event={event} />
      </Screen>
    </View>
  );
}

export function EventScreen(): ReactNode {
  return (
    <RecordLoader entityName="events">{(event) => <EventView storedEvent={event} />}</RecordLoader>
  );
}

import {
  listRunSheet,
  type RunSheetFunction,
  type ScheduledCue,
} from '@crm/domain/queries/run-sheet';
import { filterRunSheet, findNowAndNext, formatZoneName } from '@crm/domain/rules/run-sheet';
import { getZonedDate, getZonedTime } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ClipboardClock from 'lucide-react-native/icons/clipboard-clock';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useNow } from '../../ui/clock.ts';
import { formatTime } from '../../ui/date-format.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FilterButton } from '../../ui/filter-button.tsx';
import { FAB_CLEARANCE, useGutter } from '../../ui/layout.ts';
import { FLASH_LIST_OPTIONS } from '../../ui/list/record-list.tsx';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, Toolbar } from '../../ui/screen/screen.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { createExportAction } from '../exports/export-actions.ts';
import { listResponsibleOptions } from './responsible-options.ts';
import { createAddCueAction } from './run-sheet-actions.ts';
import { FunctionSection, NowAndNextSection } from './run-sheet-sections.tsx';
import { type CueShift, undoCueShift } from './shift-cues.ts';
import { openShiftDialog } from './shift-dialog.tsx';
import { ShiftSummary } from './shift-summary.tsx';

function CueList({
  functions,
  timeZone,
}: {
  functions: RunSheetFunction[];
  timeZone: string;
}): ReactNode {
  const client = useClient();
  const gutter = useGutter();
  const now = useNow();
  const [responsibleId, setResponsibleId] = useState<string | null>(null);
  const [lastShift, setLastShift] = useState<CueShift | null>(null);
  const visibleFunctions = filterRunSheet(functions, responsibleId);
  const listProps = {
    nowAndNext: findNowAndNext(visibleFunctions, now),
    async onShiftFrom(cue: ScheduledCue): Promise<void> {
      const shift = await openShiftDialog(functions, cue);
      if (shift) setLastShift(shift);
    },
  };

  async function undoShift(shift: CueShift): Promise<void> {
    await undoCueShift(client, shift, functions);
    setLastShift(null);
  }

  return (
    <>
      <Toolbar>
        <Row style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
          <Column gap={0}>
            <Text variant="figure" isTabular>
              {formatTime(getZonedTime(now, timeZone))}
            </Text>
            <Text variant="secondary">{formatZoneName(timeZone)}</Text>
          </Column>
          <FilterButton
            label="Cues of"
            options={listResponsibleOptions(functions)}
            value={responsibleId}
            onChange={setResponsibleId}
          />
        </Row>
        {lastShift && (
          <ShiftSummary
            shift={lastShift}
            onUndo={() => undoShift(lastShift)}
            onDismiss={() => setLastShift(null)}
          />
        )}
      </Toolbar>
      <FlashList
        {...FLASH_LIST_OPTIONS}
        data={visibleFunctions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FunctionSection eventFunction={item} {...listProps} />}
        ListHeaderComponent={
          <NowAndNextSection
            functions={functions}
            venueToday={getZonedDate(now, timeZone)}
            {...listProps}
          />
        }
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: FAB_CLEARANCE }}
      />
    </>
  );
}

function RunSheet({ event }: { event: RecordOf<'events'> }): ReactNode {
  const client = useClient();
  const functions = useLiveQuery(listRunSheet, event.id, event.timeZone);
  if (!functions) return null;
  const eventPath = `/events/${event.id}`;
  const hasFunctions = functions.length > 0;
  const exportAction = createExportAction(client, {
    entityName: 'cues',
    event,
    listRows: async () => functions.flatMap(({ cues }) => cues),
  });
  return (
    <Screen
      title="Run sheet"
      overline={event.name}
      backPath={eventPath}
      primaryAction={hasFunctions && createAddCueAction(functions)}
      actions={[
        {
          label: 'Share',
          icon: Share2,
          onPress: () => router.push(`${eventPath}/run-sheet/share`),
        },
      ]}
      menuActions={[{ ...exportAction, label: 'Export all cues' }]}
    >
      {hasFunctions ? (
        <CueList functions={functions} timeZone={event.timeZone} />
      ) : (
        <EmptyState
          icon={ClipboardClock}
          title="No functions yet"
          message="A run sheet times what happens within each function. Add the event's days and functions first."
          actions={[
            {
              label: 'Open Days & Functions',
              onPress: () => router.dismissTo(`${eventPath}?tab=days`),
            },
          ]}
        />
      )}
    </Screen>
  );
}

export function RunSheetScreen(): ReactNode {
  return <RecordLoader entityName="events">{(event) => <RunSheet event={event} />}</RecordLoader>;
}

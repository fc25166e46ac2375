import type { RunSheetFunction } from '@crm/domain/queries/run-sheet';
import { shiftCueStart } from '@crm/domain/rules/cue-times';
import type { RecordOf } from '@crm/domain/schema/registry';
import { router } from 'expo-router';
import ClipboardClock from 'lucide-react-native/icons/clipboard-clock';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import type { Client } from '../../data/client.ts';
import { formatLongDate } from '../../ui/date-format.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { downloadExport } from '../../ui/dialogs/download-export.tsx';
import { openNewForm } from '../../ui/navigation.ts';
import type { IconAction } from '../../ui/screen/screen-header.tsx';

const DEFAULT_CUE_INTERVAL_MINUTES = 15;

export function createRunSheetAction(eventId: string): IconAction {
  return {
    label: 'Run sheet',
    icon: ClipboardClock,
    onPress: () => router.push(`/events/${eventId}/run-sheet`),
  };
}

export function createPackingListAction(client: Client, event: RecordOf<'events'>): IconAction {
  const path = `/v1/events/${event.id}/packing-list/pdf`;
  return {
    label: 'Packing list',
    icon: Printer,
    needsConnection: true,
    onPress: () => downloadExport(client, `Packing list – ${event.name}.pdf`, () => ({ path })),
  };
}

/** The form proposes the time that follows the function's last cue. */
export function openNewCueForm({ id, startTime, cues }: RunSheetFunction): void {
  const lastCue = cues.at(-1);
  const nextStart =
    lastCue && shiftCueStart(lastCue, lastCue.durationMinutes ?? DEFAULT_CUE_INTERVAL_MINUTES);
  openNewForm('cues', { functionId: id, startTime: nextStart?.startTime ?? startTime });
}

async function chooseFunction(
  functions: RunSheetFunction[],
): Promise<RunSheetFunction | undefined> {
  if (functions.length === 1) return functions[0];
  const options = functions.map((value) => ({
    value,
    label: value.title,
    description: formatLongDate(value.date),
  }));
  return (await chooseOption({ title: 'Add a cue to', options }))?.value;
}

export function createAddCueAction(functions: RunSheetFunction[]): IconAction {
  return {
    label: 'Add cue',
    icon: Plus,
    needsConnection: true,
    async onPress(): Promise<void> {
      const eventFunction = await chooseFunction(functions);
      if (eventFunction) openNewCueForm(eventFunction);
    },
  };
}

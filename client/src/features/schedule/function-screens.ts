import { joinDetails } from '@crm/domain/format/labels';
import { listEventDays, listEventFunctions } from '@crm/domain/queries/schedule';
import type { RecordOf } from '@crm/domain/schema/registry';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { Client } from '../../data/client.ts';
import { formatLongDate, formatTime } from '../../ui/date-format.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { openNewForm } from '../../ui/navigation.ts';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { openDayDialog } from './day-dialog.tsx';

/** Each key is the last segment of the screen's path. */
const FUNCTION_SCREENS = {
  'check-in': { label: 'Check-in', icon: UserCheck },
  tables: { label: 'Tables', icon: Armchair },
};

type FunctionScreenName = keyof typeof FUNCTION_SCREENS;

export function createFunctionAction(
  screenName: FunctionScreenName,
  functionId: string,
): IconAction {
  return {
    ...FUNCTION_SCREENS[screenName],
    onPress: () => router.navigate(`/functions/${functionId}/${screenName}`),
  };
}

async function offerFirstFunction({ copy }: Client, event: RecordOf<'events'>): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Add a function first',
    message:
      'Guests are seated and checked in at a function, such as a dinner. One is enough, and everyone on the guest list is invited to it.',
    confirmLabel: 'Add function',
  });
  if (!isConfirmed) return;
  if (event.firstDay === null) await openDayDialog(event);
  const [day] = await listEventDays(copy.db, event.id);
  if (day) openNewForm('functions', { eventDayId: day.id });
}

async function chooseFunctionScreen(
  screenName: FunctionScreenName,
  client: Client,
  event: RecordOf<'events'>,
): Promise<void> {
  const functions = await listEventFunctions(client.copy.db, event.id);
  if (functions.length === 0) return offerFirstFunction(client, event);
  const options = functions.map(({ id, title, date, startTime }) => ({
    value: createFunctionAction(screenName, id),
    label: title,
    description: joinDetails(formatLongDate(date), formatTime(startTime)),
  }));
  const title = `${FUNCTION_SCREENS[screenName].label} for which function?`;
  const option = options.length === 1 ? options[0] : await chooseOption({ title, options });
  option?.value.onPress();
}

/** Asks which function, unless the event has only one. */
export function createChooseFunctionAction(
  screenName: FunctionScreenName,
  client: Client,
  event: RecordOf<'events'>,
): IconAction {
  return {
    ...FUNCTION_SCREENS[screenName],
    onPress: () => chooseFunctionScreen(screenName, client, event),
  };
}

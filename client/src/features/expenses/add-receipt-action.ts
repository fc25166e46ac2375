import { addDays } from '@crm/domain/rules/calendar-date';
import Camera from 'lucide-react-native/icons/camera';
import type { Client } from '../../data/client.ts';
import { findRecord } from '../../data/record-queries.ts';
import { getDeviceDate } from '../../ui/device-time.ts';
import { pickRecord, type RecordSource } from '../../ui/form/record-picker.tsx';
import { openRecord } from '../../ui/navigation.ts';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { showToast } from '../../ui/toast.tsx';
import {
  attachFiles,
  captureAttachments,
  filterAttachableFiles,
} from '../attachments/attach-files.ts';
import { EVENT_PICKER_SOURCE } from '../events/event-picker-source.ts';
import { openReceiptDialog } from './receipt-dialog.tsx';

/** Receipts keep arriving after an event, so the picker offers it for this long after its end. */
const RECENT_EVENT_DAYS = 14;

const RECENT_EVENTS_SOURCE: RecordSource = {
  async searchOptions(db, searchText, limit) {
    if (searchText.trim()) return EVENT_PICKER_SOURCE.searchOptions(db, searchText, limit);
    const minLastDay = addDays(getDeviceDate(new Date().toISOString()), -RECENT_EVENT_DAYS);
    const events = await db
      .selectFrom('events')
      .selectAll()
      .where('status', '!=', 'cancelled')
      .where((eb) => eb('lastDay', '>=', minLastDay).or('lastDay', 'is', null))
      .orderBy('firstDay', (order) => order.asc().nullsLast())
      .limit(limit)
      .execute();
    return events.map((event) => ({
      value: event.id,
      ...EVENT_PICKER_SOURCE.describeRecord(event),
    }));
  },
};

async function addReceipt(client: Client): Promise<void> {
  const eventId = await pickRecord({
    title: 'Add a receipt: which event?',
    source: RECENT_EVENTS_SOURCE,
  });
  const event = await findRecord(client.copy.db, 'events', eventId);
  if (!event) return;
  const files = await captureAttachments(client, { parentType: 'event', parentId: event.id });
  const result = await openReceiptDialog(event, filterAttachableFiles(files));
  if (!result) return;
  await attachFiles(
    client,
    { parentType: 'expense', parentId: result.expense.id },
    result.receipts,
  );
  showToast('Expense saved.', {
    label: 'View',
    onPress: () => openRecord('events', event.id, { tab: 'expenses' }),
  });
}

/** Asks for the event, opens the camera, and saves the photo with a new expense. */
export function createAddReceiptAction(client: Client): IconAction {
  return {
    label: 'Add a receipt',
    icon: Camera,
    needsConnection: true,
    onPress: () => addReceipt(client),
  };
}

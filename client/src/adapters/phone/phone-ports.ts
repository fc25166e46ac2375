import { getRandomBytes } from 'expo-crypto';
import type { Ports } from '../../data/ports/ports.ts';
import { getRegion } from '../device-region.ts';
import { createSingleTab } from '../single-tab.ts';
import { phoneAddressBook } from './address-book.ts';
import { registerBackgroundTask } from './background-task.ts';
import { PhoneDateTimeInput } from './date-time-input.tsx';
import { phoneFileViewers } from './file-viewers.tsx';
import { phoneFiles } from './files.ts';
import { getFirstWeekday } from './first-weekday.ts';
import { subscribeToNetworkChanges } from './network-changes.ts';
import { phoneNotifications } from './notifications.ts';
import { phoneQrScanner } from './qr-scanner.tsx';
import { openPhoneDatabase } from './sql-database.ts';
import { phonePreferences, phoneSecrets } from './storage.ts';
import { phoneTextSharing } from './text-sharing.ts';

/** The entry point adds the transport, which decides the server and the pinning. */
export function createPhonePorts(): Omit<Ports, 'transport'> {
  return {
    sql: openPhoneDatabase(),
    tabs: createSingleTab(),
    subscribeToNetworkChanges,
    secrets: phoneSecrets,
    preferences: phonePreferences,
    files: phoneFiles,
    fileViewers: phoneFileViewers,
    qrScanner: phoneQrScanner,
    addressBook: phoneAddressBook,
    textSharing: phoneTextSharing,
    getRandomBytes,
    notifications: phoneNotifications,
    registerBackgroundTask,
    getFirstWeekday,
    getRegion,
    DateTimeInput: PhoneDateTimeInput,
  };
}

import type { Ports, SecretStore } from '../../data/ports/ports.ts';
import { getRegion } from '../device-region.ts';
import { createXhrTransport } from '../xhr-transport.ts';
import { createBrowserTabs } from './browser-tabs.ts';
import { BrowserDateTimeInput } from './date-time-input.tsx';
import { browserFileViewers } from './file-viewers.tsx';
import { createBrowserFiles } from './files.ts';
import { getFirstWeekday } from './first-weekday.ts';
import { subscribeToNetworkChanges } from './network-changes.ts';
import { BrowserNotifications } from './notifications.ts';
import { browserQrScanner } from './qr-scanner.tsx';
import { BrowserDatabase } from './sql-database.ts';
import { trackTabRole } from './tab-role.ts';
import { browserTextSharing } from './text-sharing.ts';

const SECRET_KEY = 'credentials';

const browserSecrets: SecretStore = {
  readSecret: async () => localStorage.getItem(SECRET_KEY),
  writeSecret: async (secret) => localStorage.setItem(SECRET_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(SECRET_KEY),
};

export function createBrowserPorts(): Ports {
  const tabRole = trackTabRole();
  return {
    transport: createXhrTransport(location.origin),
    sql: new BrowserDatabase(tabRole),
    tabs: createBrowserTabs(tabRole, SECRET_KEY),
    subscribeToNetworkChanges,
    secrets: browserSecrets,
    preferences: localStorage,
    files: createBrowserFiles(),
    fileViewers: browserFileViewers,
    qrScanner: browserQrScanner,
    addressBook: null,
    textSharing: browserTextSharing,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    notifications: new BrowserNotifications(),
    registerBackgroundTask: null,
    getFirstWeekday,
    getRegion,
    DateTimeInput: BrowserDateTimeInput,
  };
}

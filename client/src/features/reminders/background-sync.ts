import type { Client } from '../../data/client.ts';
import { restoreSession } from '../../data/session.ts';
import { getReminderScheduler } from './reminder-scheduler.ts';

/** The system can end a background run after about 30 seconds. */
const SYNC_TIMEOUT_MS = 20_000;

/** Brings in teammates' changes while no screen is mounted. Resolves to false if the sync failed. */
export async function runBackgroundSync(client: Client): Promise<boolean> {
  if (client.session.getState().status === 'loading') await restoreSession(client);
  const isSignedIn = client.session.getState().status === 'signed-in';
  // Android can unmount the screens, which stops the loop, and keep the process for this task.
  if (isSignedIn) client.sync.start();
  const isCurrent = !isSignedIn || (await client.sync.waitUntilCurrent(SYNC_TIMEOUT_MS));
  // Also offline: reminders that have fired free their slots for later ones.
  await getReminderScheduler(client).reconcileSchedule();
  return isCurrent;
}

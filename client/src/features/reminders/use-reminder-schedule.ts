import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { REMINDER_TABLES } from './reminder-queries.ts';
import { getReminderScheduler } from './reminder-scheduler.ts';

/** Syncs without changes arrive at intervals, and refill the schedule as its reminders fire. */
function needsReconciliation(changedTables: string[]): boolean {
  return changedTables.length === 0 || changedTables.some((name) => REMINDER_TABLES.has(name));
}

/** Reconciles at launch, after a sync, on a sign-in or sign-out, and on return to the foreground. */
export function useReminderSchedule(): void {
  const client = useClient();
  useEffect(() => {
    const reconcileSchedule = (): void => void getReminderScheduler(client).reconcileSchedule();
    reconcileSchedule();
    const unsubscribeFromSession = client.session.subscribe(reconcileSchedule);
    const unsubscribeFromSync = client.sync.store.subscribe((state, previousState) => {
      const hasSynced = state.lastSyncedAt !== previousState.lastSyncedAt;
      if (hasSynced && needsReconciliation(state.changedTables)) reconcileSchedule();
    });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reconcileSchedule();
    });
    return (): void => {
      unsubscribeFromSession();
      unsubscribeFromSync();
      subscription.remove();
    };
  }, [client]);
}

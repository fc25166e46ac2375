import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { getReminderScheduler } from './reminder-scheduler.ts';

/** Reconciles at launch, after each sync, on a sign-in or sign-out, and on return to the foreground. */
export function useReminderSchedule(): void {
  const client = useClient();
  useEffect(() => {
    const reconcileSchedule = (): void => void getReminderScheduler(client).reconcileSchedule();
    reconcileSchedule();
    const unsubscribeFromSession = client.session.subscribe(reconcileSchedule);
    const unsubscribeFromSync = client.sync.store.subscribe((state, previousState) => {
      if (state.lastSyncedAt !== previousState.lastSyncedAt) reconcileSchedule();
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

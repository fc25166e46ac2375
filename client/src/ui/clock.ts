import { MILLISECONDS_PER_MINUTE } from '@crm/domain/rules/durations';
import { getWorkspaceDate } from '@crm/domain/rules/time-zone';
import { useSyncExternalStore } from 'react';
import { useViewer } from '../data/viewer.ts';
import { getDeviceDate } from './device-time.ts';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let interval: ReturnType<typeof setInterval> | undefined;

/** One timer serves all subscribers. React re-renders one only when its own value changes. */
function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0)
    interval = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(interval);
  };
}

function getCurrentMinute(): string {
  const timestamp = Date.now();
  return new Date(timestamp - (timestamp % MILLISECONDS_PER_MINUTE)).toISOString();
}

/** The current instant, truncated to the minute. */
export function useNow(): string {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

/** The device's date. It rolls over at midnight while the app is open. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => getDeviceDate(getCurrentMinute()));
}

/** Documents expire and fall due in the workspace's zone, so that the app agrees with their pages. */
export function useWorkspaceToday(): string {
  return getWorkspaceDate({ now: useNow(), workspace: useViewer().workspace });
}

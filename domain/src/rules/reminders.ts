import { MILLISECONDS_PER_MINUTE } from './durations.ts';

/** iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_REMINDERS = 60;

const REMINDER_ENTITY_NAMES = ['tasks', 'appointments'] as const;

const ID_SEPARATOR = '_';

export interface ReminderTarget {
  entityName: (typeof REMINDER_ENTITY_NAMES)[number];
  recordId: string;
}

export interface Reminder extends ReminderTarget {
  /** A task's due time, or an appointment's start. */
  dueAt: string;
  reminderMinutes: number;
}

/** The offset is elapsed time, so a daylight-saving transition does not change it. */
export function computeFireTimestamp({ dueAt, reminderMinutes }: Reminder): number {
  return Date.parse(dueAt) - reminderMinutes * MILLISECONDS_PER_MINUTE;
}

/** Includes the fire time, so that the notification of a rescheduled record becomes stale. */
export function getNotificationId(reminder: Reminder): string {
  return [reminder.entityName, reminder.recordId, computeFireTimestamp(reminder)].join(
    ID_SEPARATOR,
  );
}

/** Returns null for a notification that is not a reminder. */
export function parseNotificationId(notificationId: string): ReminderTarget | null {
  const [prefix, recordId] = notificationId.split(ID_SEPARATOR);
  const entityName = REMINDER_ENTITY_NAMES.find((name) => name === prefix);
  return entityName && recordId ? { entityName, recordId } : null;
}

/**
 * Compares a member's `reminders` with the notifications that a device has scheduled or shows.
 * An elapsed reminder is never scheduled, but its notification is kept: it is either showing, or
 * the system is delivering it late.
 */
export function planReminders<Item extends Reminder>(
  reminders: readonly Item[],
  notificationIds: readonly string[],
  nowTimestamp: number,
): { upcoming: Item[]; staleIds: string[] } {
  const elapsed = reminders.filter((reminder) => computeFireTimestamp(reminder) <= nowTimestamp);
  const upcoming = reminders
    .filter((reminder) => computeFireTimestamp(reminder) > nowTimestamp)
    .sort((left, right) => computeFireTimestamp(left) - computeFireTimestamp(right))
    .slice(0, MAX_SCHEDULED_REMINDERS);
  const validIds = new Set([...elapsed, ...upcoming].map(getNotificationId));
  const staleIds = notificationIds.filter((id) => parseNotificationId(id) && !validIds.has(id));
  return { upcoming, staleIds };
}

import { parseNotificationId } from '@crm/domain/rules/reminders';
import { useEffect } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { openRecord } from '../../ui/navigation.ts';

function openReminderTarget(notificationId: string): void {
  const target = parseNotificationId(notificationId);
  if (target) openRecord(target.entityName, target.recordId);
}

/** Render it after the stack, which must be mounted when the launching tap is reported. */
export function ReminderTapHandler(): null {
  const { notifications } = useClient().ports;
  useEffect(() => notifications.subscribeToTaps(openReminderTarget), [notifications]);
  return null;
}

import { PermissionStatus } from 'expo';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, Notifications } from '../../data/ports/notifications.ts';

const CHANNEL_ID = 'reminders';

/** Idempotent. Android 13 shows no permission prompt until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain, status } = await ExpoNotifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // Android reports `granted` even when the app's notifications are switched off.
  if (status === PermissionStatus.DENIED) return 'denied';
  return (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

/** The library's default handler shows a banner and plays a sound in the foreground too. */
export const phoneNotifications: Notifications = {
  getPermission,

  async requestPermission() {
    await ensureChannel();
    if ((await getPermission()) === 'inexact')
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    else await ExpoNotifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async listNotificationIds() {
    const scheduled = await ExpoNotifications.getAllScheduledNotificationsAsync();
    const presented = await ExpoNotifications.getPresentedNotificationsAsync();
    const requests = [...scheduled, ...presented.map(({ request }) => request)];
    return requests.map(({ identifier }) => identifier);
  },

  async scheduleNotification({ id, title, body, fireTimestamp }) {
    await ensureChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: fireTimestamp,
        channelId: CHANNEL_ID,
      },
    });
  },

  async removeNotification(id) {
    await ExpoNotifications.cancelScheduledNotificationAsync(id);
    await ExpoNotifications.dismissNotificationAsync(id);
  },

  subscribeToTaps(listener) {
    function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
      // The response is retained until cleared, and would be reported again at the next sign-in.
      ExpoNotifications.clearLastNotificationResponse();
      listener(notification.request.identifier);
    }
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};

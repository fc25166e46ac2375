export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireTimestamp: number;
}

/** `inexact` means granted, but without Android's permission for exact alarms. */
export type NotificationPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

/** Notifications that the device raises by itself, without a push service. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Asks for the permission that is missing in the `undetermined` or `inexact` state. */
  requestPermission(): Promise<void>;
  /** Null in browsers, whose site settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
  /** Returns the ids of the notifications that are scheduled or showing. */
  listNotificationIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification, and dismisses it if it is showing. */
  removeNotification(id: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
}

import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../data/ports/notifications.ts';
import { ACTION_TOAST_DURATION_MS, showToast } from '../../ui/toast.tsx';

/** The clock is polled, because a long timeout pauses during sleep and overflows after 24 days. */
const POLL_INTERVAL_MS = 1000;

function readPermission(): NotificationPermission {
  // Without the API, as in Safari on iOS, there is nothing to grant: reminders are toasts.
  if (!('Notification' in window)) return 'granted';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Returns null without permission, and in mobile browsers, whose pages cannot construct one. */
function showSystemNotification({ id, title, body }: LocalNotification): Notification | null {
  try {
    return readPermission() === 'granted' ? new Notification(title, { body, tag: id }) : null;
  } catch {
    return null;
  }
}

/** Raises reminders while the app is open: as system notifications, or else as toasts. */
export class BrowserNotifications implements Notifications {
  readonly openSettings = null;
  readonly #scheduledById = new Map<string, LocalNotification>();
  readonly #dismissById = new Map<string, () => void>();
  #pendingToasts: LocalNotification[] = [];
  #tapListener: ((notificationId: string) => void) | null = null;

  constructor() {
    setInterval(() => this.#fireDueNotifications(), POLL_INTERVAL_MS);
    setInterval(() => this.#showNextToast(), ACTION_TOAST_DURATION_MS);
  }

  async getPermission(): Promise<NotificationPermission> {
    return readPermission();
  }

  async requestPermission(): Promise<void> {
    await Notification.requestPermission();
  }

  async listNotificationIds(): Promise<string[]> {
    return [...this.#scheduledById.keys(), ...this.#dismissById.keys()];
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.#scheduledById.set(notification.id, notification);
  }

  async removeNotification(id: string): Promise<void> {
    this.#scheduledById.delete(id);
    this.#pendingToasts = this.#pendingToasts.filter((notification) => notification.id !== id);
    this.#dismissById.get(id)?.();
    this.#dismissById.delete(id);
  }

  subscribeToTaps(listener: (notificationId: string) => void): () => void {
    this.#tapListener = listener;
    return () => {
      this.#tapListener = null;
    };
  }

  #fireDueNotifications(): void {
    // A hidden tab leaves toasts to a visible one.
    if (document.hidden && readPermission() !== 'granted') return;
    for (const [id, notification] of this.#scheduledById) {
      if (notification.fireTimestamp > Date.now()) continue;
      this.#scheduledById.delete(id);
      void this.#showInOneTab(notification);
    }
  }

  /** Every tab has the same schedule. Only the one that gets a notification's lock shows it. */
  async #showInOneTab(notification: LocalNotification): Promise<void> {
    // Web Locks do not exist over plain HTTP.
    if (!isSecureContext) return this.#showUntilRemoved(notification);
    await navigator.locks.request(
      `notification:${notification.id}`,
      { ifAvailable: true },
      (lock) => lock && this.#showUntilRemoved(notification),
    );
  }

  async #showUntilRemoved(notification: LocalNotification): Promise<void> {
    const systemNotification = showSystemNotification(notification);
    systemNotification?.addEventListener('click', () => {
      window.focus();
      systemNotification.close();
      this.#tapListener?.(notification.id);
    });
    if (!systemNotification) this.#pendingToasts.push(notification);
    await new Promise<void>((resolve) => this.#dismissById.set(notification.id, resolve));
    systemNotification?.close();
  }

  /** One toast replaces another, so they are shown in turn, and only in a visible tab. */
  #showNextToast(): void {
    const notification = document.hidden ? undefined : this.#pendingToasts.shift();
    if (!notification) return;
    showToast(`${notification.title}\n${notification.body}`, {
      label: 'Open',
      onPress: () => this.#tapListener?.(notification.id),
    });
  }
}

import { joinDetails } from '@crm/domain/format/labels';
import {
  computeFireTimestamp,
  getNotificationId,
  parseNotificationId,
  planReminders,
} from '@crm/domain/rules/reminders';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Client } from '../../data/client.ts';
import type { LocalNotification, NotificationPermission } from '../../data/ports/notifications.ts';
import { formatInstant } from '../../ui/date-format.ts';
import { getDeviceDate } from '../../ui/device-time.ts';
import { listReminders, type ReminderRow } from './reminder-queries.ts';

function buildNotification(reminder: ReminderRow): LocalNotification {
  const fireTimestamp = computeFireTimestamp(reminder);
  // "Today" and "Tomorrow" must be true when the notification fires.
  const fireDate = getDeviceDate(new Date(fireTimestamp).toISOString());
  return {
    id: getNotificationId(reminder),
    title: reminder.title,
    body: joinDetails(formatInstant(reminder.dueAt, fireDate), reminder.detail),
    fireTimestamp,
  };
}

/** Keeps the device's notifications equal to the signed-in member's reminders. */
class ReminderScheduler {
  /** Null until the first reconciliation. */
  readonly permission: StoreApi<NotificationPermission | null> =
    createStore<NotificationPermission | null>(() => null);
  readonly #client: Client;
  /**
   * The content that this process scheduled, by notification id. It is empty at launch, so every
   * reminder is scheduled again: Android lists saved requests even when their alarms are gone.
   */
  readonly #scheduledContentById = new Map<string, string>();
  #latestRun: Promise<void> = Promise.resolve();
  #isRunQueued = false;

  constructor(client: Client) {
    this.#client = client;
  }

  /** Makes the schedule match the copy. Calls made during a run share one further run. */
  reconcileSchedule(): Promise<void> {
    if (this.#isRunQueued) return this.#latestRun;
    this.#isRunQueued = true;
    this.#latestRun = this.#latestRun
      .then(() => {
        this.#isRunQueued = false;
        return this.#runReconciliation();
      })
      .catch((error: unknown) => {
        // A sign-out erases the copy under a running query, and queues a run of its own.
        if (this.#client.session.getState().status === 'signed-in') console.error(error);
      });
    return this.#latestRun;
  }

  async requestPermission(): Promise<void> {
    await this.#client.ports.notifications.requestPermission();
    await this.reconcileSchedule();
  }

  async #runReconciliation(): Promise<void> {
    const { ports, copy } = this.#client;
    await this.#refreshPermission();
    const notificationIds = await ports.notifications.listNotificationIds();
    const session = this.#client.session.getState();
    if (session.status === 'signed-out') await this.#removeNotifications(notificationIds);
    if (session.status !== 'signed-in') return;

    const nowTimestamp = Date.now();
    const recordIds = notificationIds.flatMap((id) => parseNotificationId(id)?.recordId ?? []);
    const reminders = await listReminders(copy.db, session.memberId, { recordIds, nowTimestamp });
    const { upcoming, staleIds } = planReminders(reminders, notificationIds, nowTimestamp);
    await this.#removeNotifications(staleIds);
    // One rejection, such as for a fire time that has just passed, must not stop the others.
    await Promise.allSettled(
      upcoming.map((reminder) => this.#scheduleNotification(buildNotification(reminder))),
    );
  }

  async #refreshPermission(): Promise<void> {
    const permission = await this.#client.ports.notifications.getPermission();
    // A request made under the previous permission was dropped, or has an inexact alarm.
    if (permission !== this.permission.getState()) this.#scheduledContentById.clear();
    this.permission.setState(permission);
  }

  async #scheduleNotification(notification: LocalNotification): Promise<void> {
    const content = JSON.stringify(notification);
    if (this.#scheduledContentById.get(notification.id) === content) return;
    await this.#client.ports.notifications.scheduleNotification(notification);
    this.#scheduledContentById.set(notification.id, content);
  }

  async #removeNotifications(ids: string[]): Promise<void> {
    for (const id of ids) {
      this.#scheduledContentById.delete(id);
      await this.#client.ports.notifications.removeNotification(id);
    }
  }
}

const schedulerByClient = new WeakMap<Client, ReminderScheduler>();

/** The screens and the background task share one scheduler, so their runs cannot interleave. */
export function getReminderScheduler(client: Client): ReminderScheduler {
  const scheduler = schedulerByClient.get(client) ?? new ReminderScheduler(client);
  schedulerByClient.set(client, scheduler);
  return scheduler;
}

/** A device's notification centre. Time passes only through `advanceTo`. */
export class TestNotifications {
  permission = 'granted';
  /** What the user answers at the permission prompt. */
  promptResult = 'granted';
  openSettings = jest.fn(async () => {});
  #scheduledById = new Map();
  #showingById = new Map();
  #tapListener = null;
  #launchTapId = null;

  get scheduled() {
    return [...this.#scheduledById.values()];
  }

  get showing() {
    return [...this.#showingById.values()];
  }

  /** Shows the notifications that fire at or before `timestamp`. */
  advanceTo(timestamp) {
    for (const notification of this.scheduled) {
      if (notification.fireTimestamp > timestamp) continue;
      this.#scheduledById.delete(notification.id);
      this.#showingById.set(notification.id, notification);
    }
  }

  /** Without a listener the tap is retained, as when it launches the app. */
  tapNotification(id) {
    this.#showingById.delete(id);
    if (this.#tapListener) this.#tapListener(id);
    else this.#launchTapId = id;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.promptResult;
  }

  async listNotificationIds() {
    return [...this.#scheduledById.keys(), ...this.#showingById.keys()];
  }

  async scheduleNotification(notification) {
    this.#scheduledById.set(notification.id, {
      ...notification,
      isExact: this.permission === 'granted',
    });
  }

  async removeNotification(id) {
    this.#scheduledById.delete(id);
    this.#showingById.delete(id);
  }

  subscribeToTaps(listener) {
    this.#tapListener = listener;
    if (this.#launchTapId) listener(this.#launchTapId);
    this.#launchTapId = null;
    return () => {
      this.#tapListener = null;
    };
  }
}

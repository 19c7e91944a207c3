import { createNanoEvents } from 'nanoevents';
import type { LocalNotification, Notifier } from '../../../src/lib/notifications/Notifier';
import type { Unsubscribe } from '../../../src/lib/system/events';

export class FakeNotifier implements Notifier {
  readonly events = createNanoEvents<{ change: () => void; tap: (alertId: string) => void }>();
  /** Every call of `showNotification`, in order. */
  readonly history: LocalNotification[] = [];
  /** What the notification tray holds now. */
  readonly shownNotifications = new Map<string, LocalNotification>();
  private launchAlertId: string | null = null;

  async showNotification(notification: LocalNotification): Promise<void> {
    this.history.push(notification);
    this.shownNotifications.set(notification.id, notification);
    this.events.emit('change');
  }

  async dismissNotification(id: string): Promise<void> {
    this.shownNotifications.delete(id);
    this.events.emit('change');
  }

  async listShownIds(): Promise<string[]> {
    return [...this.shownNotifications.keys()];
  }

  onAlertTap(listener: (alertId: string) => void): Unsubscribe {
    if (this.launchAlertId !== null) {
      listener(this.launchAlertId);
      this.launchAlertId = null;
    }
    return this.events.on('tap', listener);
  }

  /** Without a listener, this is the tap that launches the app. */
  tapAlert(alertId: string): void {
    if (this.events.events.tap?.length) {
      this.events.emit('tap', alertId);
    } else {
      this.launchAlertId = alertId;
    }
  }
}

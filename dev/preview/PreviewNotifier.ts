import { createNanoEvents } from 'nanoevents';
import type { LocalNotification, Notifier } from '../../src/lib/notifications/Notifier';
import type { Unsubscribe } from '../../src/lib/system/events';
import type { PhoneStore } from './createPhoneStore';

/** Shows notifications in the dev panel. */
export class PreviewNotifier implements Notifier {
  /** Everything shown since launch, including notifications that were later replaced or dismissed. */
  readonly history: LocalNotification[] = [];
  private readonly events = createNanoEvents<{ tap(alertId: string): void }>();

  constructor(private readonly store: PhoneStore) {}

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.store.getState().permissions.notifications === 'granted') {
      this.history.push(notification);
      this.store.setState({ notifications: [notification, ...this.listOthers(notification.id)] });
    }
  }

  async dismissNotification(id: string): Promise<void> {
    this.store.setState({ notifications: this.listOthers(id) });
  }

  async listShownIds(): Promise<string[]> {
    return this.store.getState().notifications.map(({ id }) => id);
  }

  onAlertTap(listener: (alertId: string) => void): Unsubscribe {
    return this.events.on('tap', listener);
  }

  tapNotification({ id, alertId }: LocalNotification): void {
    void this.dismissNotification(id);
    if (alertId !== null) {
      this.events.emit('tap', alertId);
    }
  }

  private listOthers(excludedId: string): LocalNotification[] {
    return this.store.getState().notifications.filter(({ id }) => id !== excludedId);
  }
}

import type { Severity } from '../alerts/alert';
import type { Unsubscribe } from '../system/events';

export interface LocalNotification {
  /** A notification replaces a shown one with the same id. */
  id: string;
  title: string;
  subtitle: string | null;
  body: string;
  /** The severity whose sound and priority apply, or null for silent delivery. */
  sound: Severity | null;
  /** The alert that a tap opens. */
  alertId: string | null;
}

export interface Notifier {
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  listShownIds(): Promise<string[]>;
  /** Also delivers, once, the tap that launched the app. */
  onAlertTap(listener: (alertId: string) => void): Unsubscribe;
}

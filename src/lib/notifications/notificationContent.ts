import type { Severity } from '../alerts/alert';
import type { ReceivedAlert } from '../alerts/ReceivedAlert';
import type { LocalNotification } from './Notifier';

export const SEVERITY_LABELS: Record<Severity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const TEST_ALARM_NOTIFICATION: LocalNotification = {
  id: 'test-alarm',
  title: 'Test alarm: there is no emergency',
  subtitle: null,
  body: 'This is how a Critical alert sounds on this phone. Nobody else receives this test.',
  sound: 'critical',
  alertId: null,
};

export const SERVICE_STOPPED_NOTIFICATION: LocalNotification = {
  id: 'service-stopped',
  title: 'Open Beaconline to keep receiving alerts',
  subtitle: null,
  body: 'Beaconline stopped running in the background. Alerts may be late until you open it.',
  sound: 'low',
  alertId: null,
};

/** The id is the alert's hash, so each later notification about the alert replaces the one before. */
export function buildAlertNotification(
  { alert, hash }: ReceivedAlert,
  kind: 'alert' | 'cancelled' | 'untrusted',
  isAudible: boolean,
): LocalNotification {
  const textsByKind = {
    alert: {
      title: alert.title,
      subtitle: `${SEVERITY_LABELS[alert.severity]} · ${alert.issuerName}`,
      body: alert.body,
    },
    cancelled: {
      title: `Cancelled: ${alert.title}`,
      subtitle: null,
      body: `${alert.issuerName} has cancelled this alert.`,
    },
    untrusted: {
      title: 'Sender no longer trusted',
      subtitle: null,
      body: `“${alert.title}” can no longer be confirmed as genuine.`,
    },
  };
  return { id: hash, alertId: alert.id, sound: isAudible ? alert.severity : null, ...textsByKind[kind] };
}

import { CATEGORY_LABELS, SEVERITY_LABELS } from '../../components/alert/alertAppearance';
import { formatClockTime, formatDate } from '../../components/time/formatTime';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';

/** Text that leaves the screen has no banner, so it opens with whether the alert is in force. */
function describeAlertKind({ alert, state, verification }: ReceivedAlert): string {
  if (verification !== 'verified') {
    return 'Unverified alert';
  }
  const kinds = {
    active: `${SEVERITY_LABELS[alert.severity]} ${CATEGORY_LABELS[alert.category].toLowerCase()} alert`,
    expired: 'Expired alert',
    cancelled: 'Cancelled alert',
  };
  return kinds[state];
}

export function buildSpokenText(receivedAlert: ReceivedAlert): string {
  const { title, body, issuerName } = receivedAlert.alert;
  const sender =
    receivedAlert.verification === 'verified' ? `From ${issuerName}.` : 'The sender is not confirmed.';
  return `${describeAlertKind(receivedAlert)}. ${title}.\n${body}\n${sender}`;
}

export function buildSharedText(receivedAlert: ReceivedAlert, areaLabel: string, nowMs: number): string {
  const { alert, expiresAtMs, state } = receivedAlert;
  // "Today" would be wrong when the message is read on a later day.
  const formatDateAndTime = (timeMs: number): string =>
    `${formatDate(timeMs, nowMs)}, ${formatClockTime(timeMs)}`;
  return [
    `${describeAlertKind(receivedAlert)}: ${alert.title}`,
    '',
    alert.body,
    '',
    `Area: ${areaLabel}`,
    `Issued: ${formatDateAndTime(Date.parse(alert.issuedAt))}`,
    ...(state === 'active' ? [`Expires: ${formatDateAndTime(expiresAtMs)}`] : []),
    `From ${alert.issuerName}, via Beaconline`,
  ].join('\n');
}

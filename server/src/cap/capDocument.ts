import type { Alert } from '../alerts/alert.js';
import type { CapMessage } from './capMessages.js';
import { serializeXml } from './serializeXml.js';

const CAP_CATEGORIES: Record<Alert['category'], { category: string; event: string }> = {
  weather: { category: 'Met', event: 'Weather alert' },
  security: { category: 'Security', event: 'Security alert' },
  public_safety: { category: 'Safety', event: 'Public safety alert' },
  health: { category: 'Health', event: 'Health alert' },
  fire: { category: 'Fire', event: 'Fire alert' },
  other: { category: 'Other', event: 'Alert' },
};

// CAP requires an urgency, which issuers do not state, so it follows the severity.
const CAP_SEVERITIES: Record<Alert['severity'], { severity: string; urgency: string }> = {
  low: { severity: 'Minor', urgency: 'Expected' },
  medium: { severity: 'Moderate', urgency: 'Expected' },
  high: { severity: 'Severe', urgency: 'Immediate' },
  critical: { severity: 'Extreme', urgency: 'Immediate' },
};

const REVOCATION_NOTE = "The sender's signing key was revoked. Disregard the referenced message.";

// String() would write a coordinate near zero with an exponent.
const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 7, useGrouping: false });

/** CAP allows neither fractions of a second nor Z. */
function formatCapTime(time: Date | string): string {
  return new Date(time).toISOString().replace(/\.\d{3}Z$/, '-00:00');
}

export function getHeadline(message: CapMessage): string {
  const title = (message.type === 'alert' ? message.alert : message.target).title.replaceAll('\n', ' ');
  const prefix = { alert: '', cancellation: 'Cancelled: ', revocation: 'Sender no longer trusted: ' };
  return prefix[message.type] + title;
}

export function getDescription(message: CapMessage): string {
  return message.type === 'revocation' ? REVOCATION_NOTE : message.alert.body;
}

function buildInfo(message: CapMessage): object {
  const { alert } = message;
  const { severity, urgency } = CAP_SEVERITIES[alert.severity];
  const center = `${decimalFormat.format(alert.centerLat)},${decimalFormat.format(alert.centerLon)}`;
  const radius = decimalFormat.format(alert.radiusKm);
  // The schema fixes the order of the elements.
  return {
    ...CAP_CATEGORIES[alert.category],
    urgency: message.type === 'alert' ? urgency : 'Past',
    severity,
    certainty: 'Unknown',
    expires: formatCapTime(alert.expiresAt),
    senderName: alert.issuerName,
    headline: getHeadline(message),
    description: getDescription(message),
    area: { areaDesc: `Within ${radius} km of ${center}`, circle: `${center} ${radius}` },
  };
}

function formatReference({ issuerId, id, issuedAt }: Alert): string {
  return `${issuerId},${id},${formatCapTime(issuedAt)}`;
}

export function renderCapDocument(message: CapMessage): string {
  return serializeXml({
    alert: {
      '@xmlns': 'urn:oasis:names:tc:emergency:cap:1.2',
      identifier: message.identifier,
      sender: message.alert.issuerId,
      sent: formatCapTime(message.sentAt),
      status: 'Actual',
      msgType: message.type === 'alert' ? 'Alert' : 'Cancel',
      scope: 'Public',
      references: message.type === 'alert' ? undefined : formatReference(message.target),
      info: buildInfo(message),
    },
  });
}

import { formatCount } from '../../components/formatCount';
import { formatDuration, formatTimestamp } from '../../components/time/formatTime';
import type { IssuedAlert } from '../../lib/issuer/issuedAlert';
import { MINUTE_MS, SECOND_MS } from '../../lib/system/durations';

function describeNextAttempt({ receivedAlert, upload }: IssuedAlert, nowMs: number): string {
  if (upload.nextAttemptAtMs === null && !receivedAlert.isOwn) {
    return 'uploads when online';
  }
  const delayMs = (upload.nextAttemptAtMs ?? nowMs) - nowMs;
  if (delayMs <= 0) {
    return 'trying now';
  }
  // Rounds down, because `nowMs` lags by up to one tick.
  const secondCount = Math.max(1, Math.floor(delayMs / SECOND_MS));
  return `next try in ${delayMs < MINUTE_MS ? `${secondCount} s` : formatDuration(delayMs)}`;
}

function describeRelays({ receivedAlert: { isOwn, relayCount } }: IssuedAlert): string {
  if (relayCount > 0) {
    return `Passed to ${formatCount(relayCount, 'phone')} nearby`;
  }
  return isOwn ? 'Not passed on yet' : 'Received over the mesh';
}

/** How far the alert has travelled and what happens to it next, in one line. */
export function describeDelivery(issuedAlert: IssuedAlert, nowMs: number): string {
  const { receivedAlert, status, upload } = issuedAlert;
  const { cancelledAtMs, expiresAtMs, relayCount } = receivedAlert;
  const expiry = `${formatDuration(expiresAtMs - nowMs)} left`;
  switch (status) {
    case 'active':
      return `${relayCount > 0 ? 'Sent online and mesh' : 'Sent online'} · ${expiry}`;
    case 'waiting':
      return `${describeRelays(issuedAlert)} · ${describeNextAttempt(issuedAlert, nowMs)}`;
    case 'failed':
      return `${describeRelays(issuedAlert)} · ${expiry}`;
    case 'expired': {
      const expiredAt = `Expired ${formatTimestamp(expiresAtMs, nowMs)}`;
      return upload.state === 'uploaded' ? expiredAt : `${expiredAt} · not uploaded`;
    }
    case 'cancelled': {
      if (upload.state === 'uploaded') {
        return `Cancelled ${formatTimestamp(cancelledAtMs ?? nowMs, nowMs)}`;
      }
      const warning = 'People may still see it as active';
      return upload.state === 'queued' ? `${warning} · ${describeNextAttempt(issuedAlert, nowMs)}` : warning;
    }
    case 'revoked':
      return 'It no longer counts as verified';
  }
}

import type { Alert } from './alert';
import type { AlertState, ReceivedAlert } from './ReceivedAlert';
import { MAX_ALERT_LIFETIME_MS } from './validation';

/** An alert that is dated in the future still expires at most one maximum lifetime after it arrived. */
export function calculateExpiryMs(alert: Alert, receivedAtMs: number): number {
  return Math.min(Date.parse(alert.expiresAt), receivedAtMs + MAX_ALERT_LIFETIME_MS);
}

export function deriveAlertState(
  { cancelledAtMs, expiresAtMs }: Pick<ReceivedAlert, 'cancelledAtMs' | 'expiresAtMs'>,
  nowMs: number,
): AlertState {
  if (cancelledAtMs !== null) {
    return 'cancelled';
  }
  return expiresAtMs <= nowMs ? 'expired' : 'active';
}

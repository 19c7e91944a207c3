import type { Alert } from '../../src/lib/alerts/alert';
import type { ReceivedAlert } from '../../src/lib/alerts/ReceivedAlert';
import type { ValidDraft } from '../../src/lib/issuer/draftValidation';
import { HOUR_MS } from '../../src/lib/system/durations';
import { SAN_FRANCISCO } from '../signedFixtures';
import { START_TIME_MS } from '../VirtualClock';

export const HOME_IN_SAN_FRANCISCO = { homeLat: SAN_FRANCISCO.lat, homeLon: SAN_FRANCISCO.lon };

/** About 300 km from San Francisco. */
export const RENO = { lat: 39.5296, lon: -119.8138 };
export const CENTER_IN_RENO = { centerLat: RENO.lat, centerLon: RENO.lon };

export const VALID_DRAFT: ValidDraft = {
  title: 'Flash flood warning',
  body: 'Move to higher ground now.',
  severity: 'high',
  category: 'weather',
  area: { center: SAN_FRANCISCO, radiusKm: 5 },
  expiry: { kind: 'duration', durationMs: 6 * HOUR_MS },
};

/** A timestamp `offsetMs` after the virtual clock's start. */
export function formatTimestamp(offsetMs: number): string {
  return new Date(START_TIME_MS + offsetMs).toISOString();
}

/** A stored row, for filling a database without verifying thousands of signatures. */
export function createReceivedAlert(alert: Alert, overrides: Partial<ReceivedAlert> = {}): ReceivedAlert {
  return {
    alert,
    hash: alert.id.replaceAll('-', '').slice(-16),
    receivedAtMs: Date.parse(alert.issuedAt),
    expiresAtMs: Date.parse(alert.expiresAt),
    cancelledAtMs: null,
    via: 'online',
    hops: 0,
    verification: 'verified',
    inArea: true,
    state: 'active',
    read: false,
    relayCount: 0,
    isOwn: false,
    isHidden: false,
    notificationState: 'closed',
    uploadState: 'uploaded',
    uploadFailureMessage: null,
    ...overrides,
  };
}

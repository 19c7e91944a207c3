import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { assertPlainText } from '../http/assertPlainText.js';
import { httpErrors } from '../http/httpErrors.js';

/** The Alert schema of openapi.yaml. */
export interface Alert {
  id: string;
  issuerId: string;
  issuerName: string;
  title: string;
  body: string;
  severity: 'low' | 'medium' | 'high' | 'critical';
  category: 'weather' | 'security' | 'public_safety' | 'health' | 'fire' | 'other';
  centerLat: number;
  centerLon: number;
  radiusKm: number;
  issuedAt: string;
  expiresAt: string;
  cancelsId: string | null;
  signature: string;
  keyId: string;
}

export const MAX_LIFETIME_MS = 72 * HOUR_MS;
export const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** Checks the rules that the schema cannot express. An expired alert is valid: uploads can be days late. */
export function validateAlert(alert: Alert): void {
  const { issuerName, title, body } = alert;
  assertPlainText({ issuerName, title, body });

  const issuedAtMs = parseTimestamp('issuedAt', alert.issuedAt);
  const lifetimeMs = parseTimestamp('expiresAt', alert.expiresAt) - issuedAtMs;
  if (lifetimeMs <= 0 || lifetimeMs > MAX_LIFETIME_MS) throw httpErrors.createInvalidLifetimeError();
  if (issuedAtMs > Date.now() + MAX_CLOCK_SKEW_MS) throw httpErrors.createIssuedInFutureError();
}

function parseTimestamp(field: string, timestamp: string): number {
  const date = new Date(timestamp);
  // Date turns 31 February into a day of March, so the parsed date must reproduce the text.
  if (Number.isNaN(date.getTime()) || !date.toISOString().startsWith(timestamp.slice(0, -1))) {
    throw httpErrors.createInvalidFieldError(field, 'is not a calendar date');
  }
  return date.getTime();
}

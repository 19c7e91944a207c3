import { Category, Severity } from '../api/generated/client';
import type { Alert, IssuerKey } from '../api/generated/client';
import type { CircularArea } from '../geo/coordinates';

export type { Alert, Category, IssuerKey, Severity };

export type UnsignedAlert = Omit<Alert, 'signature'>;

/** In ascending order. */
export const SEVERITIES: readonly Severity[] = Object.values(Severity);
export const CATEGORIES: readonly Category[] = Object.values(Category);

export function getSeverityRank(severity: Severity): number {
  return SEVERITIES.indexOf(severity);
}

export function getAlertArea(alert: Pick<Alert, 'centerLat' | 'centerLon' | 'radiusKm'>): CircularArea {
  return { center: { lat: alert.centerLat, lon: alert.centerLon }, radiusKm: alert.radiusKm };
}

/** Orders alerts for verification and transfer: cancellations, then severity, then newest. */
export function compareAlertPriority(first: Alert, second: Alert): number {
  return (
    Number(second.cancelsId !== null) - Number(first.cancelsId !== null) ||
    getSeverityRank(second.severity) - getSeverityRank(first.severity) ||
    Number(second.issuedAt > first.issuedAt) - Number(second.issuedAt < first.issuedAt)
  );
}

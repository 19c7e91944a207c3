import type { AlertContent } from '../../dev/sampleAlerts';
import type { Draft } from '../../src/lib/issuer/draft';

export function createSampleDraft({
  centerLat,
  centerLon,
  radiusKm,
  ...content
}: AlertContent): Partial<Draft> {
  return { ...content, area: { center: { lat: centerLat, lon: centerLon }, radiusKm } };
}

import type { CircularArea } from '../../lib/geo/coordinates';
import { formatRadius } from '../../lib/geo/formatGeography';
import { useAreaName } from '../map/useAreaName';

/** "San Francisco · 9 km radius". */
export function useAreaLabel(area: CircularArea): string {
  return `${useAreaName(area)} · ${formatRadius(area.radiusKm)} radius`;
}

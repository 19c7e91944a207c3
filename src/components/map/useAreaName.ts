import type { CircularArea } from '../../lib/geo/coordinates';
import { formatCoordinates } from '../../lib/geo/formatGeography';
import { useGeodata } from '../../store/hooks';

/** Falls back to coordinates while the geodata asset is opening. */
export function useAreaName(area: CircularArea): string {
  return useGeodata()?.getAreaName(area) ?? formatCoordinates(area.center);
}

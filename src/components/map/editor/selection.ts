import type { Coordinates } from '../../../lib/geo/coordinates';
import { formatCoordinates } from '../../../lib/geo/formatGeography';
import type { Geodata, PostalArea } from '../../../lib/geo/Geodata';
import type { Town } from '../../../lib/geo/LocalityRepository';

export interface Selection {
  center: Coordinates;
  /** The short name that is saved: "San Francisco 94122". Without one, the nearest locality names the point. */
  label?: string;
  /** The name under the map, if it differs from `label`: "San Francisco, California". */
  caption?: string;
}

/** Leaves out missing and repeated names, as in "Berlin, Berlin". */
export function joinNames(...names: (string | null)[]): string {
  return [...new Set(names)].filter(Boolean).join(', ');
}

export function createPostalSelection({ center, code, name, regionName }: PostalArea): Selection {
  return { center, label: `${name} ${code}`, caption: joinNames(name, regionName) };
}

export function createTownSelection({ center, name, regionName }: Town): Selection {
  return { center, label: name, caption: joinNames(name, regionName) };
}

export function getSelectionLabel({ center, label }: Selection, geodata: Geodata | null): string {
  return label ?? geodata?.getAreaName({ center, radiusKm: 0 }) ?? formatCoordinates(center);
}

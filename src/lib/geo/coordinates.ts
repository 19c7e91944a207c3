export interface Coordinates {
  lat: number;
  lon: number;
}

export interface CircularArea {
  center: Coordinates;
  radiusKm: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

import type { Coordinates } from './coordinates';

/** "100 m", "2.5 km", "200 km". Keeps the precision of the value, unlike `formatDistance`. */
export function formatRadius(radiusKm: number): string {
  const meters = Math.round(radiusKm * 1000);
  return meters < 1000 ? `${meters} m` : `${meters / 1000} km`;
}

/** Rounds down, so that a hazard never reads as farther away than it is: "350 m", "4 km", "1,200 km". */
export function formatDistance(distanceKm: number): string {
  if (distanceKm < 1) {
    return `${Math.max(10, Math.floor(distanceKm * 100) * 10)} m`;
  }
  return `${String(Math.floor(distanceKm)).replace(/\B(?=\d{3}$)/, ',')} km`;
}

/** "37.76° N, 122.48° W" */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

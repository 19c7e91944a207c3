import { calculateDistanceKm, convertToRadians } from './coordinates';
import type { CircularArea, Coordinates } from './coordinates';
import { formatDistance } from './formatGeography';

export interface UserLocations {
  home: Coordinates | null;
  live: Coordinates | null;
}

export interface Proximity {
  isInside: boolean;
  /** Follows an area name: "4 km east", "you are inside this area". */
  phrase: string;
  /** Stands alone: "This area is 4 km east of you", "Your home is inside this area". */
  sentence: string;
}

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** The initial direction of the great circle from `from` to `to`. */
function getCompassDirection(from: Coordinates, to: Coordinates): string {
  const fromLatitude = convertToRadians(from.lat);
  const toLatitude = convertToRadians(to.lat);
  const longitudeDelta = convertToRadians(to.lon - from.lon);
  const bearing = Math.atan2(
    Math.sin(longitudeDelta) * Math.cos(toLatitude),
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
      Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta),
  );
  return COMPASS_DIRECTIONS.at(Math.round(bearing / (Math.PI / 4))) ?? 'north';
}

/**
 * Relates `area` to the nearer of the user's locations, or returns null if neither is known.
 * The distance is to the edge, since the centre of a large area can be far from a user who is almost in it.
 */
export function describeProximity(area: CircularArea, { home, live }: UserLocations): Proximity | null {
  const measureDistanceKm = (location: Coordinates | null): number =>
    location ? calculateDistanceKm(location, area.center) - area.radiusKm : Infinity;
  const liveDistanceKm = measureDistanceKm(live);
  const homeDistanceKm = measureDistanceKm(home);

  if (liveDistanceKm <= 0) {
    return { isInside: true, phrase: 'you are inside this area', sentence: 'You are inside this area' };
  }
  if (homeDistanceKm <= 0) {
    return {
      isInside: true,
      phrase: 'your home is inside this area',
      sentence: 'Your home is inside this area',
    };
  }

  const isHomeNearer = homeDistanceKm < liveDistanceKm;
  const origin = isHomeNearer ? home : live;
  if (!origin) {
    return null;
  }
  const distance = formatDistance(Math.min(homeDistanceKm, liveDistanceKm));
  const offset = `${distance} ${getCompassDirection(origin, area.center)}`;
  return {
    isInside: false,
    phrase: isHomeNearer && live ? `${offset} of home` : offset,
    sentence: `This area is ${offset} of ${isHomeNearer ? 'your home' : 'you'}`,
  };
}

import { geoAzimuthalEquidistant, geoMercator } from 'd3-geo';
import type { GeoProjection } from 'd3-geo';
import { calculateDistanceKm, convertToRadians, EARTH_RADIUS_KM, KM_PER_DEGREE } from '../coordinates';
import type { CircularArea, Coordinates } from '../coordinates';
import { WORLD_SIZE } from '../geodataFormat';
import type { Bounds } from '../LocalityRepository';

/** What a map shows, independent of the library that draws it. */
export interface MapCamera {
  center: Coordinates;
  /** The ground distance that one point covers at `center`. */
  kmPerPoint: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Web Mercator ends at 85°, and distorts a large circle well before that. */
const MAX_MERCATOR_LATITUDE = 83;
const MIN_KM_PER_POINT = 0.0005;
const MAX_POLAR_KM_PER_POINT = 5;
const MIN_ZOOM = 1;
/** The share of the shorter side that a fitted area spans. */
const FILL_RATIO = 0.8;
/** A fitted view widens to include a location up to this many radii from the centre of the area. */
const MAX_INCLUDED_DISTANCE_RATIO = 6;

export function isPolar({ lat }: Coordinates): boolean {
  return Math.abs(lat) > MAX_MERCATOR_LATITUDE;
}

function calculateParallelRadiusKm({ lat }: Coordinates): number {
  return EARTH_RADIUS_KM * Math.cos(convertToRadians(lat));
}

/** The fractional Web Mercator zoom level. */
export function calculateZoom({ center, kmPerPoint }: MapCamera): number {
  return Math.log2((2 * Math.PI * calculateParallelRadiusKm(center)) / kmPerPoint / WORLD_SIZE);
}

/** Web Mercator, as in the online map, but azimuthal near a pole. The camera's meridian is never the cut. */
export function createProjection({ center, kmPerPoint }: MapCamera, size: Size): GeoProjection {
  const projection = isPolar(center)
    ? geoAzimuthalEquidistant()
        .rotate([-center.lon, -center.lat])
        .scale(EARTH_RADIUS_KM / kmPerPoint)
    : geoMercator()
        .rotate([-center.lon, 0])
        .center([0, center.lat])
        .scale(calculateParallelRadiusKm(center) / kmPerPoint);
  return projection.translate([size.width / 2, size.height / 2]);
}

export function projectPoint(projection: GeoProjection, { lat, lon }: Coordinates): Point {
  const [x, y] = projection([lon, lat]) ?? [NaN, NaN];
  return { x, y };
}

function unprojectPoint(projection: GeoProjection, { x, y }: Point): Coordinates {
  const [lon, lat] = projection.invert?.([x, y]) ?? [NaN, NaN];
  return { lat, lon };
}

/** Only for a camera that is not polar. */
export function calculateBounds(camera: MapCamera, size: Size): Bounds {
  const projection = createProjection(camera, size);
  const halfWidth = (180 * size.width) / (WORLD_SIZE * 2 ** calculateZoom(camera));
  return {
    south: unprojectPoint(projection, { x: 0, y: size.height }).lat,
    north: unprojectPoint(projection, { x: 0, y: 0 }).lat,
    centerLon: camera.center.lon,
    halfWidth: Math.min(180, halfWidth),
  };
}

/** The inverse of `calculateBounds`. */
export function calculateKmPerPoint(center: Coordinates, longitudeSpan: number, size: Size): number {
  return (longitudeSpan * KM_PER_DEGREE * Math.cos(convertToRadians(center.lat))) / size.width;
}

/** Moves the map under the camera by `offset` points, as a finger does. */
export function panCamera(camera: MapCamera, offset: Point): MapCamera {
  const projection = createProjection(camera, { width: 0, height: 0 });
  const { lat, lon } = unprojectPoint(projection, { x: -offset.x, y: -offset.y });
  if (isPolar(camera.center)) {
    return { ...camera, center: { lat, lon } };
  }
  const center = { lat: Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat)), lon };
  // The zoom level stays constant, so the ground scale follows the latitude.
  const scaleRatio = calculateParallelRadiusKm(center) / calculateParallelRadiusKm(camera.center);
  return { center, kmPerPoint: camera.kmPerPoint * scaleRatio };
}

/** A shift of less than one point is a side effect of zooming. */
export function hasPanned(from: MapCamera, to: MapCamera): boolean {
  return calculateDistanceKm(from.center, to.center) >= to.kmPerPoint;
}

/** A `factor` above 1 zooms in. */
export function zoomCamera(camera: MapCamera, factor: number): MapCamera {
  const minFactor = isPolar(camera.center)
    ? camera.kmPerPoint / MAX_POLAR_KM_PER_POINT
    : 2 ** (MIN_ZOOM - calculateZoom(camera));
  const kmPerPoint = Math.max(MIN_KM_PER_POINT, camera.kmPerPoint / Math.max(minFactor, factor));
  return { center: camera.center, kmPerPoint };
}

/** Shows all of `area`, and also those of `locations` that are near it. */
export function fitCamera(area: CircularArea, size: Size, locations: Coordinates[] = []): MapCamera {
  const radius = (FILL_RATIO * Math.min(size.width, size.height)) / 2;
  const camera = { center: area.center, kmPerPoint: area.radiusKm / radius };
  const projection = createProjection(camera, { width: 0, height: 0 });
  const points = locations
    .filter((location) => {
      const distanceRatio = calculateDistanceKm(area.center, location) / area.radiusKm;
      return distanceRatio > 1 && distanceRatio <= MAX_INCLUDED_DISTANCE_RATIO;
    })
    .map((location) => projectPoint(projection, location));
  if (points.length === 0) {
    return camera;
  }

  const left = Math.min(-radius, ...points.map(({ x }) => x));
  const right = Math.max(radius, ...points.map(({ x }) => x));
  const top = Math.min(-radius, ...points.map(({ y }) => y));
  const bottom = Math.max(radius, ...points.map(({ y }) => y));
  const overflowRatio = Math.max((right - left) / size.width, (bottom - top) / size.height) / FILL_RATIO;
  const centeredCamera = panCamera(camera, { x: -(left + right) / 2, y: -(top + bottom) / 2 });
  return zoomCamera(centeredCamera, 1 / overflowRatio);
}

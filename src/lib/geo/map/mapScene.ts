import { geoCircle, geoPath } from 'd3-geo';
import type { GeoProjection } from 'd3-geo';
import { KM_PER_DEGREE } from '../coordinates';
import type { CircularArea } from '../coordinates';
import { formatRadius } from '../formatGeography';
import type { Geodata } from '../Geodata';
import type { Locality } from '../LocalityRepository';
import type { UserLocations } from '../proximity';
import { calculateBounds, calculateZoom, createProjection, isPolar, projectPoint } from './camera';
import type { MapCamera, Point, Size } from './camera';
import { createSquare, LabelLayout } from './labelLayout';
import type { PlacedText, Rectangle } from './labelLayout';
import { createTileLayer } from './visibleTiles';
import type { TileLayer } from './visibleTiles';

export interface MapSceneOptions {
  camera: MapCamera;
  size: Size;
  area: CircularArea | null;
  userLocations: UserLocations;
  /** The parts of the map that controls cover. */
  obstacles: Rectangle[];
  /** The part of the map that a pin covers. */
  pin?: Rectangle;
}

export interface Distance {
  /** In points. */
  length: number;
  text: string;
}

export interface UserMarker extends Point {
  kind: keyof UserLocations;
  label: PlacedText | null;
}

export interface LocalityLabel extends Point {
  id: number;
  label: PlacedText;
}

/** `x` and `y` give the centre. */
interface DistanceRing extends Point {
  radius: number;
  label: PlacedText | null;
}

/** Everything that the offline map draws, in points from its top left corner. */
export interface MapScene {
  /** Null where no trustworthy coastline exists. `rings` then replace it. */
  tileLayer: TileLayer | null;
  rings: DistanceRing[];
  areaPath: string | null;
  markers: UserMarker[];
  /** Largest locality first. */
  localities: LocalityLabel[];
  scaleBar: Distance;
}

const USER_MARKER_LABELS = { live: 'You', home: 'Home' } as const;
export const USER_MARKER_RADIUS = 12;
/** This many of the largest localities in view take precedence over other labels. */
export const MAJOR_LOCALITY_COUNT = 3;

/** The coastline can be off by a few hundred metres. Closer in, it would put whole streets on the wrong side. */
const MIN_COAST_KM_PER_POINT = 0.015;
const MAX_SCALE_BAR_LENGTH = 90;
const MAX_RING_SPACING = 72;
const POINTS_PER_LABEL = 12_500;
const LOCALITY_LABEL_GAPS = [6];
/** The wider gaps move the name of a major locality past a marker or pin that covers it. */
const MAJOR_LOCALITY_LABEL_GAPS = [6, 12, 18];
const CIRCLE_STEP_DEGREES = 4;

/** The largest 1, 2 or 5 times a power of ten that does not exceed `maxValue`. */
function findRoundValue(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
}

function createDistance(distanceKm: number, camera: MapCamera): Distance {
  return { length: distanceKm / camera.kmPerPoint, text: formatRadius(distanceKm) };
}

function placeRings({ camera, size }: MapSceneOptions, center: Point, layout: LabelLayout): DistanceRing[] {
  const spacingKm = findRoundValue(MAX_RING_SPACING * camera.kmPerPoint);
  const ringCount = Math.floor((Math.hypot(size.width, size.height) * camera.kmPerPoint) / spacingKm);
  return Array.from({ length: ringCount }, (_, index) => {
    const { length: radius, text } = createDistance((index + 1) * spacingKm, camera);
    return {
      ...center,
      radius,
      label: layout.placeCenteredText(text, { x: center.x - radius, y: center.y }),
    };
  });
}

function createAreaPath(
  { center, radiusKm }: CircularArea,
  camera: MapCamera,
  projection: GeoProjection,
): string | null {
  // geoCircle loses precision at a pole, where the projection keeps a circle round anyway.
  if (isPolar(camera.center)) {
    const createPath = geoPath(projection).pointRadius(radiusKm / camera.kmPerPoint);
    return createPath({ type: 'Point', coordinates: [center.lon, center.lat] });
  }
  const createCircle = geoCircle()
    .center([center.lon, center.lat])
    .radius(radiusKm / KM_PER_DEGREE)
    .precision(CIRCLE_STEP_DEGREES);
  return geoPath(projection)(createCircle());
}

function projectUserLocations(
  locations: UserLocations,
  projection: GeoProjection,
): Omit<UserMarker, 'label'>[] {
  return (['home', 'live'] as const).flatMap((kind) => {
    const location = locations[kind];
    return location ? [{ ...projectPoint(projection, location), kind }] : [];
  });
}

function placeLocalities(
  localities: Locality[],
  projection: GeoProjection,
  layout: LabelLayout,
  { gaps, maxCount }: { gaps: number[]; maxCount: number },
): LocalityLabel[] {
  const localityLabels: LocalityLabel[] = [];
  for (const { id, name, center } of localities) {
    if (localityLabels.length >= maxCount) {
      break;
    }
    const point = projectPoint(projection, center);
    const label = layout.placeDotLabel(name, point, gaps);
    if (label) {
      localityLabels.push({ ...point, id, label });
    }
  }
  return localityLabels;
}

/** `geodata` is null while the asset is opening. */
export function createMapScene(geodata: Geodata | null, options: MapSceneOptions): MapScene {
  const { camera, size, area, userLocations, obstacles, pin } = options;
  const projection = createProjection(camera, size);
  const hasFeatures = geodata !== null && !isPolar(camera.center);
  const hasCoast = hasFeatures && camera.kmPerPoint >= MIN_COAST_KM_PER_POINT;
  const candidates = hasFeatures
    ? geodata.listLabelCandidates(calculateBounds(camera, size), calculateZoom(camera))
    : [];

  const layout = new LabelLayout(size, obstacles);
  const markerPoints = projectUserLocations(userLocations, projection);
  markerPoints.forEach((point) => layout.addSymbol(createSquare(point, USER_MARKER_RADIUS)));
  if (pin) {
    layout.addSymbol(pin);
  }

  // In order of importance.
  const majorLocalities = placeLocalities(candidates.slice(0, MAJOR_LOCALITY_COUNT), projection, layout, {
    gaps: MAJOR_LOCALITY_LABEL_GAPS,
    maxCount: MAJOR_LOCALITY_COUNT,
  });
  const markers = markerPoints.map((point) => ({
    ...point,
    label: layout.placeLabel(USER_MARKER_LABELS[point.kind], point, [USER_MARKER_RADIUS + 3]),
  }));
  const otherLocalities = placeLocalities(candidates.slice(MAJOR_LOCALITY_COUNT), projection, layout, {
    gaps: LOCALITY_LABEL_GAPS,
    maxCount: (size.width * size.height) / POINTS_PER_LABEL - majorLocalities.length,
  });
  const rings = hasCoast
    ? []
    : placeRings(options, projectPoint(projection, (area ?? camera).center), layout);

  return {
    tileLayer: hasCoast ? createTileLayer(geodata, camera, size) : null,
    rings,
    areaPath: area && createAreaPath(area, camera, projection),
    markers,
    localities: [...majorLocalities, ...otherLocalities],
    scaleBar: createDistance(findRoundValue(MAX_SCALE_BAR_LENGTH * camera.kmPerPoint), camera),
  };
}

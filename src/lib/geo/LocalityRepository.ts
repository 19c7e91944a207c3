import { and, between, eq, inArray, lte, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PreparedQuery } from '../db/PreparedQuery';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import { calculateDistanceKm, convertToRadians, KM_PER_DEGREE } from './coordinates';
import type { CircularArea, Coordinates } from './coordinates';
import { encodeDegrees, MAX_LABEL_ZOOM } from './geodataFormat';
import { countries, localities, localityNames, regions } from './geodataSchema';
import { createSearchKey } from './searchKeys';

export interface Locality {
  /** The rank by population: 1 is the largest. */
  id: number;
  name: string;
  center: Coordinates;
}

export interface Town extends Locality {
  regionName: string | null;
  countryName: string;
}

/** A rectangle in degrees. It may cross longitude 180°. */
export interface Bounds {
  south: number;
  north: number;
  centerLon: number;
  halfWidth: number;
}

const MAX_SEARCH_RESULT_COUNT = 20;
/** By prefix length. A short prefix matches tens of thousands of names, too many to sort within a frame. */
const MAX_SEARCHED_RANKS: Record<number, number> = { 1: 5000, 2: 30_000 };
const MAX_LABEL_CANDIDATE_COUNT = 60;
/** SQL ranks by a planar distance; this many of its rows are then measured on the sphere. */
const DISTANCE_CANDIDATE_COUNT = 8;
const HALF_TURN = sql.raw(String(encodeDegrees(180)));

const LOCALITY_FIELDS = {
  id: localities.id,
  name: localities.name,
  center: { lat: localities.lat, lon: localities.lon },
};

const longitudeOffset = sql`((${localities.lon} - ${sql.placeholder('lon')} + 3 * ${HALF_TURN}) % (2 * ${HALF_TURN}) - ${HALF_TURN})`;
const eastOffset = sql`(${longitudeOffset} * ${sql.placeholder('longitudeScale')})`;
const northOffset = sql`(${localities.lat} - ${sql.placeholder('lat')})`;
const squaredDistance = sql`${eastOffset} * ${eastOffset} + ${northOffset} * ${northOffset}`;

// Listing the zoom levels lets SQLite seek to the latitude range of each in the (label_zoom, lat, lon) index.
const LABEL_ZOOMS = sql.raw(Array.from({ length: MAX_LABEL_ZOOM + 1 }, (_, zoom) => `(${zoom})`).join());
const isInBounds = and(
  sql`${localities.labelZoom} in (select column1 from (values ${LABEL_ZOOMS}) where column1 <= ${sql.placeholder('zoom')})`,
  sql`${localities.lat} between ${sql.placeholder('south')} and ${sql.placeholder('north')}`,
  or(
    sql`${localities.lon} between ${sql.placeholder('west')} and ${sql.placeholder('east')}`,
    // Across longitude 180°.
    sql`${localities.lon} >= ${sql.placeholder('wrappedWest')}`,
    sql`${localities.lon} <= ${sql.placeholder('wrappedEast')}`,
  ),
);

function createBoundsParameters(bounds: Bounds, zoom: number): Record<string, number> {
  const west = bounds.centerLon - bounds.halfWidth;
  const east = bounds.centerLon + bounds.halfWidth;
  return {
    south: encodeDegrees(bounds.south),
    north: encodeDegrees(bounds.north),
    west: encodeDegrees(west),
    east: encodeDegrees(east),
    wrappedWest: encodeDegrees(west + 360),
    wrappedEast: encodeDegrees(east - 360),
    zoom,
  };
}

function createAreaParameters({ center, radiusKm }: CircularArea): Record<string, number> {
  const radius = radiusKm / KM_PER_DEGREE;
  const longitudeScale = Math.cos(convertToRadians(center.lat));
  const halfWidth = Math.min(180, radius / longitudeScale);
  const bounds = { south: center.lat - radius, north: center.lat + radius, centerLon: center.lon, halfWidth };
  return {
    ...createBoundsParameters(bounds, MAX_LABEL_ZOOM),
    lat: encodeDegrees(center.lat),
    lon: encodeDegrees(center.lon),
    longitudeScale,
    squaredRadius: encodeDegrees(radius) ** 2,
  };
}

export class LocalityRepository {
  private readonly largestInBoundsQuery: PreparedQuery<Locality>;
  private readonly largestInAreaQuery: PreparedQuery<Locality>;
  private readonly nearestQuery: PreparedQuery<Locality>;
  private readonly searchQuery: PreparedQuery<Town>;
  private readonly qualifiedSearchQuery: PreparedQuery<Town>;

  constructor(private readonly database: SqliteDatabase) {
    const isInArea = and(isInBounds, lte(squaredDistance, sql.placeholder('squaredRadius')));
    // The unary plus keeps SQLite from scanning the whole table in id order to avoid a sort.
    const rank = sql`+${localities.id}`;
    this.largestInBoundsQuery = this.prepareSpatialQuery(isInBounds, rank, MAX_LABEL_CANDIDATE_COUNT);
    this.largestInAreaQuery = this.prepareSpatialQuery(isInArea, rank, DISTANCE_CANDIDATE_COUNT);
    this.nearestQuery = this.prepareSpatialQuery(isInArea, squaredDistance, DISTANCE_CANDIDATE_COUNT);
    this.searchQuery = this.prepareSearchQuery();
    this.qualifiedSearchQuery = this.prepareSearchQuery(
      sql`exists (select 1 from ${localities} join ${regions} on ${regions.id} = ${localities.regionId} where ${localities.id} = ${localityNames.localityId} and instr(${regions.searchKey}, ${sql.placeholder('regionKey')}))`,
    );
  }

  /** Matches the start of a name, largest first. Text after a comma narrows by region or country. */
  search(query: string): Town[] {
    const [key = '', regionKey = ''] = query.split(',').map(createSearchKey);
    if (key === '') {
      return [];
    }
    const searchQuery = regionKey === '' ? this.searchQuery : this.qualifiedSearchQuery;
    const maxRank = MAX_SEARCHED_RANKS[key.length] ?? Number.MAX_SAFE_INTEGER;
    return searchQuery.all({ key, maxRank, lastKey: `${key}\uffff`, regionKey: ` ${regionKey}` });
  }

  findNearest(area: CircularArea): Locality | null {
    const measureDistanceKm = (locality: Locality): number =>
      calculateDistanceKm(area.center, locality.center);
    const candidates = this.nearestQuery.all(createAreaParameters(area));
    return (
      candidates.sort((first, second) => measureDistanceKm(first) - measureDistanceKm(second))[0] ?? null
    );
  }

  findLargest(area: CircularArea): Locality | null {
    const candidates = this.largestInAreaQuery.all(createAreaParameters(area));
    return candidates.find(({ center }) => calculateDistanceKm(area.center, center) <= area.radiusKm) ?? null;
  }

  /** Largest first, thinned out so that they spread over a map at `zoom`. */
  listLabelCandidates(bounds: Bounds, zoom: number): Locality[] {
    return this.largestInBoundsQuery.all(createBoundsParameters(bounds, zoom));
  }

  private prepareSpatialQuery(
    condition: SQL | undefined,
    order: SQL,
    rowCount: number,
  ): PreparedQuery<Locality> {
    return this.database
      .select(LOCALITY_FIELDS)
      .from(localities)
      .where(condition)
      .orderBy(order)
      .limit(rowCount)
      .prepare();
  }

  private prepareSearchQuery(regionCondition?: SQL): PreparedQuery<Town> {
    const isExactMatch = eq(localityNames.searchKey, sql.placeholder('key'));
    const matchingIds = this.database
      .select({ id: localityNames.localityId })
      .from(localityNames)
      .where(
        and(
          between(localityNames.searchKey, sql.placeholder('key'), sql.placeholder('lastKey')),
          // Aliases span every language, so their prefixes would match unrelated input.
          or(
            and(lte(localityNames.localityId, sql.placeholder('maxRank')), eq(localityNames.isAlias, false)),
            isExactMatch,
          ),
          regionCondition,
        ),
      )
      // A village whose whole name was typed stays in the list, however many cities share the prefix.
      .orderBy(sql`${isExactMatch} desc`, localityNames.localityId)
      .limit(MAX_SEARCH_RESULT_COUNT);
    return this.database
      .select({ ...LOCALITY_FIELDS, regionName: regions.name, countryName: countries.name })
      .from(localities)
      .innerJoin(regions, eq(regions.id, localities.regionId))
      .innerJoin(countries, eq(countries.code, regions.countryCode))
      .where(inArray(localities.id, matchingIds))
      .orderBy(localities.id)
      .prepare();
  }
}

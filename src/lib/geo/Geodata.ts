import { and, eq, sql } from 'drizzle-orm';
import type { PreparedQuery } from '../db/PreparedQuery';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import { BoundedCache } from './BoundedCache';
import { calculateDistanceKm } from './coordinates';
import type { CircularArea, Coordinates } from './coordinates';
import { formatCoordinates } from './formatGeography';
import { countries, waterTiles, postalCodes, regions } from './geodataSchema';
import { LocalityRepository } from './LocalityRepository';
import type { Bounds, Locality, Town } from './LocalityRepository';
import { listPostalKeys } from './searchKeys';
import { decodeTile } from './tileCodec';

export interface Country extends Coordinates {
  /** ISO 3166-1 alpha-2, in upper case. */
  code: string;
  name: string;
  /** Null if the asset has no postal codes of this country. */
  postalCodeFormat: 'numeric' | 'alphanumeric' | null;
}

export interface PostalArea {
  /** As the source writes it, which may be only the first part of the typed code. */
  code: string;
  name: string;
  regionName: string | null;
  center: Coordinates;
}

/** Up to this radius, an area takes the name of the nearest locality instead of the largest. */
const MAX_SMALL_RADIUS_KM = 2;
/** A locality is a single point. Up to this distance outside an area, it still lends its plain name. */
const LOCALITY_RADIUS_KM = 5;
/** Up to this distance outside an area, a locality names it as "Near …". */
const MAX_NEARBY_DISTANCE_KM = 40;

/** Synchronous lookups in the bundled asset. docs/geodata.md describes its format. */
export class Geodata {
  private readonly localityRepository: LocalityRepository;
  private readonly postalCodeQuery: PreparedQuery<PostalArea>;
  private readonly waterTileQuery: { values(placeholderValues: { tileId: number }): unknown[][] };
  private readonly areaNames = new BoundedCache<string, string>(1000);
  private readonly waterPaths = new BoundedCache<number, string | null>(64);

  constructor(private readonly database: SqliteDatabase) {
    this.localityRepository = new LocalityRepository(database);
    this.postalCodeQuery = database
      .select({
        code: postalCodes.code,
        name: postalCodes.name,
        regionName: regions.name,
        center: { lat: postalCodes.lat, lon: postalCodes.lon },
      })
      .from(postalCodes)
      .innerJoin(regions, eq(regions.id, postalCodes.regionId))
      .where(
        and(
          eq(postalCodes.countryCode, sql.placeholder('countryCode')),
          eq(postalCodes.searchKey, sql.placeholder('searchKey')),
        ),
      )
      .prepare();
    this.waterTileQuery = database
      .select({ rings: waterTiles.rings })
      .from(waterTiles)
      .where(eq(waterTiles.id, sql.placeholder('tileId')))
      .prepare();
  }

  /** Every country, ordered by name. */
  listCountries(): Country[] {
    return this.database.select().from(countries).orderBy(countries.name).all();
  }

  /** `postalCode` may have any case, spaces and hyphens. */
  findPostalCode(countryCode: string, postalCode: string): PostalArea | null {
    for (const searchKey of listPostalKeys(countryCode, postalCode)) {
      const [postalArea] = this.postalCodeQuery.all({ countryCode, searchKey });
      if (postalArea) {
        return postalArea;
      }
    }
    return null;
  }

  searchTowns(query: string): Town[] {
    return this.localityRepository.search(query);
  }

  /** "San Francisco", "Near Bodega Bay", or coordinates where no locality is near. */
  getAreaName(area: CircularArea): string {
    const cacheKey = `${area.center.lat},${area.center.lon},${area.radiusKm}`;
    return this.areaNames.getOrCreate(cacheKey, () => this.deriveAreaName(area));
  }

  listLabelCandidates(bounds: Bounds, zoom: number): Locality[] {
    return this.localityRepository.listLabelCandidates(bounds, zoom);
  }

  /** The sea and lakes of a tile as SVG path data: empty for a tile of land only, null for the open sea. */
  getWaterPath(tileId: number): string | null {
    return this.waterPaths.getOrCreate(tileId, () => {
      // `values` skips Drizzle's row mapping, which turns a blob into a Node Buffer or into text.
      const [row] = this.waterTileQuery.values({ tileId });
      return row ? decodeTile(row[0] as Uint8Array) : null;
    });
  }

  private deriveAreaName(area: CircularArea): string {
    const { center, radiusKm } = area;
    const locality =
      (radiusKm > MAX_SMALL_RADIUS_KM ? this.localityRepository.findLargest(area) : null) ??
      this.localityRepository.findNearest({ center, radiusKm: radiusKm + MAX_NEARBY_DISTANCE_KM });
    if (!locality) {
      return formatCoordinates(center);
    }
    const isInLocality = calculateDistanceKm(center, locality.center) <= radiusKm + LOCALITY_RADIUS_KM;
    return isInLocality ? locality.name : `Near ${locality.name}`;
  }
}

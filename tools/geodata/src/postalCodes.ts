import { geoCentroid } from 'd3-geo';
import { calculateDistanceKm } from '../../../src/lib/geo/coordinates';
import type { Coordinates } from '../../../src/lib/geo/coordinates';
import { createPostalKey, createSearchKey } from '../../../src/lib/geo/searchKeys';
import { groupBy } from './groupBy';
import { listSearchKeys } from './localities';
import type { Locality } from './localities';
import type { PostalRow } from './postalFile';

/** A row is an outlier beyond both this distance and this multiple of the median distance. */
const MIN_OUTLIER_DISTANCE_KM = 50;
const MIN_OUTLIER_DISTANCE_RATIO = 10;
const MAX_NAME_MATCH_DISTANCE_KM = 40;

function calculateMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

/** The sources geocode some rows to a distant locality of the same name, which would skew the centroid. */
function removeOutliers(rows: PostalRow[]): PostalRow[] {
  const medianPosition = {
    lat: calculateMedian(rows.map(({ lat }) => lat)),
    lon: calculateMedian(rows.map(({ lon }) => lon)),
  };
  const measureDistanceKm = (row: PostalRow): number => calculateDistanceKm(medianPosition, row);
  const maxDistanceKm = Math.max(
    MIN_OUTLIER_DISTANCE_KM,
    MIN_OUTLIER_DISTANCE_RATIO * calculateMedian(rows.map(measureDistanceKm)),
  );
  return rows.filter((row) => measureDistanceKm(row) <= maxDistanceKm);
}

export function calculateCentroid(positions: Coordinates[]): Coordinates {
  const coordinates = positions.map((position) => [position.lon, position.lat]);
  const [lon, lat] = geoCentroid({ type: 'MultiPoint', coordinates });
  return { lat, lon };
}

function createPopulationLookup(localities: Locality[]): (row: PostalRow) => number {
  const entries = localities.flatMap((locality) =>
    [...listSearchKeys(locality).keys()].map((searchKey) => ({ searchKey, locality })),
  );
  const entriesByKey = groupBy(entries, ({ searchKey }) => searchKey);
  return (row) =>
    entriesByKey
      .get(createSearchKey(row.name))
      ?.find(({ locality }) => calculateDistanceKm(row, locality) <= MAX_NAME_MATCH_DISTANCE_KM)?.locality
      .population ?? 0;
}

/** One row per code, at the centroid of its localities. It takes the name of the largest, or the most central. */
export function mergePostalRows(rows: PostalRow[], localities: Locality[]): PostalRow[] {
  const getPopulation = createPopulationLookup(localities);
  const groups = groupBy(rows, (row) => row.countryCode + createPostalKey(row.countryCode, row.code));

  return [...groups.values()].map(removeOutliers).map((group) => {
    const centroid = calculateCentroid(group);
    const mainRow = group.reduce((best, row) => {
      const comparison =
        getPopulation(row) - getPopulation(best) ||
        calculateDistanceKm(centroid, best) - calculateDistanceKm(centroid, row);
      return comparison > 0 ? row : best;
    });
    return { ...mainRow, ...centroid };
  });
}

/** A country in `fileRows` replaces the bundled data of that country. */
export function overridePostalRows(bundledRows: PostalRow[], fileRows: PostalRow[]): PostalRow[] {
  const overriddenCountries = new Set(fileRows.map(({ countryCode }) => countryCode));
  return [...bundledRows.filter(({ countryCode }) => !overriddenCountries.has(countryCode)), ...fileRows];
}

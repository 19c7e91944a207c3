import { TILE_LEVELS } from '../../../src/lib/geo/geodataFormat';
import { createDatabase } from './database';
import { loadLocalities } from './localities';
import { mergePostalRows, overridePostalRows } from './postalCodes';
import type { PostalRow } from './postalFile';
import { loadBundledPostalRows } from './postalSources';
import { loadDetailedWater, loadOverviewWater } from './waterSources';
import { createWaterTiles } from './waterTiles';
import type { WaterTile } from './waterTiles';

const MIN_DETAILED_ZOOM = 6;
/** Of the width of a tile. At zoom 8 this is 100 m on the equator, and less toward the poles. */
const FINEST_TOLERANCE_RATIO = 1 / 1565;
/** The other levels are never magnified much, so one point of error is enough. */
const TOLERANCE_RATIO = 1 / 450;

function createAllWaterTiles(): WaterTile[] {
  const overviewWater = loadOverviewWater();
  const detailedWater = loadDetailedWater();
  return TILE_LEVELS.flatMap((level) => {
    const water = level.zoom < MIN_DETAILED_ZOOM ? overviewWater : detailedWater;
    const toleranceRatio = level === TILE_LEVELS.at(-1) ? FINEST_TOLERANCE_RATIO : TOLERANCE_RATIO;
    return createWaterTiles(water, level, level.extent * toleranceRatio);
  });
}

export function buildAsset(
  fileRows: PostalRow[],
  logProgress: (message: string) => void,
): Promise<Uint8Array> {
  const localities = loadLocalities();
  logProgress(`${localities.length} localities`);

  const postalRows = overridePostalRows(loadBundledPostalRows(localities), fileRows);
  const postalCodes = mergePostalRows(postalRows, localities);
  const countryCodes = [...new Set(postalCodes.map(({ countryCode }) => countryCode))].sort();
  logProgress(`${postalCodes.length} postal codes (${countryCodes.join(', ')})`);

  const waterTiles = createAllWaterTiles();
  logProgress(`${waterTiles.length} map tiles`);

  return createDatabase({ localities, postalCodes, waterTiles });
}

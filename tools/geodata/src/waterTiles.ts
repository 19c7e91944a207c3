import createTileIndex from 'geojson-vt';
import { getTileId } from '../../../src/lib/geo/geodataFormat';
import type { TileLevel } from '../../../src/lib/geo/geodataFormat';
import { encodeTile } from '../../../src/lib/geo/tileCodec';
import type { TilePoint } from '../../../src/lib/geo/tileCodec';
import type { Polygon } from './waterSources';

export interface WaterTile {
  id: number;
  rings: Uint8Array;
}

/** Polygons are cut this far outside a tile, so that the app clips the cut away with its outline. */
const BUFFER_RATIO = 1 / 64;

/** Twice the signed area. */
function calculateRingArea(ring: TilePoint[]): number {
  return ring.reduce((area, [x, y], index) => {
    const [previousX, previousY] = ring.at(index - 1) ?? [x, y];
    return area + previousX * y - x * previousY;
  }, 0);
}

/**
 * Cuts `polygons` into the Web Mercator tiles of `level`, simplified to `tolerance` tile units.
 * A tile of land only has no rings, and a tile of water only is left out.
 */
export function createWaterTiles(polygons: Polygon[], level: TileLevel, tolerance: number): WaterTile[] {
  const { zoom, extent } = level;
  const buffer = extent * BUFFER_RATIO;
  const tileCount = 2 ** zoom;
  const tileIndex = createTileIndex(
    {
      type: 'FeatureCollection',
      features: polygons.map((coordinates) => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'Polygon', coordinates },
      })),
    },
    // geojson-vt does not simplify at maxZoom.
    { maxZoom: zoom + 1, extent, buffer, tolerance },
  );

  function moveIntoBuffer(value: number, tilePosition: number): number {
    if (tilePosition === 0 && value <= 0) {
      return -buffer;
    }
    return tilePosition === tileCount - 1 && value >= extent ? extent + buffer : value;
  }

  /** The sources end at the edge of the world. Extending them into the buffer hides the outline of that edge. */
  function extendWorldEdge(ring: TilePoint[], column: number, row: number): TilePoint[] {
    const points = ring.slice(0, -1).map(([x, y]) => {
      const moved: TilePoint = [moveIntoBuffer(x, column), moveIntoBuffer(y, row)];
      return { original: [x, y] as TilePoint, moved, isInside: moved[0] === x && moved[1] === y };
    });
    // A coast keeps its last point, or its direction would change.
    const extendedRing = points.flatMap(({ original, moved, isInside }, index) => [
      ...(!isInside && points.at(index - 1)?.isInside ? [original] : []),
      moved,
      ...(!isInside && points[(index + 1) % points.length]?.isInside ? [original] : []),
    ]);
    return [...extendedRing, ...extendedRing.slice(0, 1)];
  }

  const tiles: WaterTile[] = [];
  for (let row = 0; row < tileCount; row++) {
    for (let column = 0; column < tileCount; column++) {
      const rings = (tileIndex.getTile(zoom, column, row)?.features ?? [])
        // The typings describe the geometry of a point feature only.
        .flatMap(({ geometry }) => geometry as unknown as TilePoint[][])
        .map((ring) => extendWorldEdge(ring, column, row))
        .filter((ring) => calculateRingArea(ring) !== 0);
      const waterArea = rings.reduce((area, ring) => area + calculateRingArea(ring), 0) / 2;
      const isOpenSea = rings.length === 1 && Math.abs(waterArea) === (extent + 2 * buffer) ** 2;
      if (!isOpenSea) {
        tiles.push({ id: getTileId(zoom, column, row), rings: encodeTile(waterArea === 0 ? [] : rings) });
      }
    }
  }
  return tiles;
}
